import type { Language } from '@hereabouts/contracts';
import type { PlaceSources, SourceDocument } from '../../places/placeSources';
import { LEXICONS } from '../languages/lexicons';
import { parseArticle, type ArticleSentence } from '../text/parseArticle';
import { listWords } from '../text/words';
import { findAntecedent, isSelfContained } from './antecedents';
import type { Candidate } from './candidate';
import { findDefinition, findListingDefinition } from './findDefinition';
import { findYear, listSentenceYears } from './findYear';
import { createPlaceMasker } from './placeMentions';
import { hasHistorySummary, listRoles, scoreSentence } from './scoreSentence';
import { shortenSentence } from './shortenSentence';
import { mapSurnameIntroductions } from './surnames';
import { listTerms } from './terms';

/** A longer chain of dependent sentences would fill an episode by itself. */
const MAX_DEPENDENCY_COUNT = 6;
/** Cleaning removes the parenthesis that introduces such an acronym. */
const BRACKETED_ACRONYM =
  /(?<=\()[A-Z]{2,5}(?=[,;])|\b[A-Z]{2,5}(?<!\b[IVX]+)(?=\))/g;

/** Returns undefined for a sentence that no episode should contain. */
function findNarratedText(
  { text, headings }: ArticleSentence,
  unexplainedAcronyms: ReadonlySet<string>,
  language: Language,
): string | undefined {
  const { offTopicHeading, offTopicPhrase } = LEXICONS[language];
  if (headings.some((heading) => offTopicHeading.test(heading))) {
    return undefined;
  }
  const shortText = shortenSentence(text, language);
  return shortText &&
    !offTopicPhrase.test(shortText) &&
    !listWords(shortText).some((word) => unexplainedAcronyms.has(word))
    ? shortText
    : undefined;
}

/** Returns undefined when an antecedent is not a candidate. */
function resolveDependencies(
  antecedents: readonly (Candidate | undefined)[],
): Candidate[] | undefined {
  if (!antecedents.every((antecedent) => antecedent !== undefined)) {
    return undefined;
  }
  const dependencies = new Set(
    antecedents.flatMap((antecedent) => [
      ...antecedent.dependencies,
      antecedent,
    ]),
  );
  return dependencies.size <= MAX_DEPENDENCY_COUNT
    ? [...dependencies]
    : undefined;
}

function listSourceCandidates(
  source: SourceDocument,
  { place, language }: PlaceSources,
): Candidate[] {
  const lexicon = LEXICONS[language];
  const allSentences = parseArticle(source.extract, language);
  const isListing = source.kind === 'travelGuide' && place.category !== 'area';
  const definition = isListing
    ? findListingDefinition(allSentences, place.name)
    : findDefinition(allSentences, source.title, language);
  const sentences = allSentences.slice(
    definition ? allSentences.indexOf(definition) : 0,
  );
  const maskPlace = createPlaceMasker(place, definition?.text ?? '', language);
  const acronyms = new Set(
    source.extract
      .match(BRACKETED_ACRONYM)
      ?.filter((acronym) => !definition?.text.includes(acronym)),
  );
  const introductions = mapSurnameIntroductions(sentences, lexicon);
  // An area has further parts for the details of its history.
  const isHistorySummarized =
    place.category !== 'area' && hasHistorySummary(sentences);
  const years = listSentenceYears(sentences);

  const candidates = new Map<ArticleSentence, Candidate>();
  for (const [index, sentence] of sentences.entries()) {
    const text = findNarratedText(sentence, acronyms, language);
    if (!text) {
      continue;
    }
    const maskedText = maskPlace(text);
    const isIndependent =
      sentence === definition ||
      (isListing && index === 0) ||
      isSelfContained(sentences, index, maskedText, place, lexicon);
    const antecedents = (introductions.get(sentence) ?? []).map((fullName) => {
      const candidate = candidates.get(fullName.sentence);
      // Shortening may have cut the name.
      return candidate?.text.includes(fullName.word) ? candidate : undefined;
    });
    if (!isIndependent) {
      const antecedent = findAntecedent(sentences, index, lexicon);
      antecedents.push(antecedent && candidates.get(antecedent));
    }
    const dependencies = resolveDependencies(antecedents);
    if (dependencies) {
      candidates.set(sentence, {
        ...sentence,
        text,
        source,
        isDefinition: sentence === definition,
        // A description in the present tense is not part of the chronology.
        year:
          findYear(text) || lexicon.pastVerb.test(text)
            ? years[index]
            : undefined,
        roles: listRoles(maskedText, lexicon),
        score: scoreSentence(
          { ...sentence, text },
          maskedText,
          isHistorySummarized,
          lexicon,
        ),
        dependencies,
        terms: new Set(listTerms(maskedText, language)),
      });
    }
  }
  return [...candidates.values()];
}

/** The usable sentences of the article, then those of the travel guide. */
export function listCandidates(sources: PlaceSources): Candidate[] {
  return [sources.article, sources.guide?.source].flatMap((source) =>
    source ? listSourceCandidates(source, sources) : [],
  );
}
