import type { PlaceSources, SourceDocument } from '../../places/placeSources';
import { LEXICONS } from '../languages/lexicons';
import { isFragment } from '../text/isFragment';
import { parseArticle, type ArticleSentence } from '../text/parseArticle';
import type { Candidate } from './candidate';
import { createDependencyFinder } from './createDependencyFinder';
import { findDefinition, findListingDefinition } from './findDefinition';
import { findYear, listSentenceYears } from './findYear';
import { isLeadIn } from './isLeadIn';
import { isNarratable, listUnexplainedAcronyms } from './isNarratable';
import { maskSentences } from './maskSentences';
import {
  hasHistorySummary,
  listRoles,
  listTopics,
  scoreSentence,
} from './scoreSentence';
import { listTermPairs, listTerms } from './terms';

function listSourceCandidates(
  source: SourceDocument,
  sources: PlaceSources,
): Candidate[] {
  const { place, language } = sources;
  const lexicon = LEXICONS[language];
  const isArea = place.category === 'area';
  const isListing = source.kind === 'travelGuide' && !isArea;
  const allSentences = parseArticle(source.extract, language);
  const definition = isListing
    ? findListingDefinition(allSentences, place.name)
    : findDefinition(allSentences, source.title, language);
  const definitionText = definition?.text ?? '';
  const sentences = maskSentences(
    allSentences.slice(definition ? allSentences.indexOf(definition) : 0),
    definitionText,
    sources,
  );
  const acronyms = listUnexplainedAcronyms(source.extract, definitionText);
  const years = listSentenceYears(sentences);
  // An area has further parts for the details of its history.
  const isHistorySummarized = !isArea && hasHistorySummary(sentences, lexicon);

  const candidates = new Map<ArticleSentence, Candidate>();
  const findDependencies = createDependencyFinder(sentences, sources);
  for (const [index, sentence] of sentences.entries()) {
    const { text, maskedText } = sentence;
    const isDefinition = index === 0 && definition !== undefined;
    // A listing is written in notes, which need no verb.
    if (
      !isNarratable(sentence, acronyms, lexicon) ||
      (!isListing && isFragment(text, lexicon))
    ) {
      continue;
    }
    const dependencies =
      isDefinition || (isListing && index === 0)
        ? []
        : findDependencies(index, candidates);
    if (dependencies) {
      candidates.set(sentence, {
        ...sentence,
        source,
        isDefinition,
        isLeadIn: isLeadIn(sentences, index, lexicon),
        // A description in the present tense is not part of the chronology.
        year:
          findYear(text) || lexicon.pastVerb.test(text)
            ? years[index]
            : undefined,
        topics: listTopics(maskedText, lexicon),
        roles: listRoles(maskedText, lexicon),
        score: scoreSentence(
          sentence,
          { isHistorySummarized, isArea },
          lexicon,
        ),
        dependencies,
        terms: new Set(listTerms(maskedText, language)),
        termPairs: listTermPairs(
          maskedText,
          `${place.name} ${source.title}`,
          language,
        ),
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
