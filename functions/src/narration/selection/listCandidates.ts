import type { PlaceSources, SourceDocument } from '../../places/placeSources';
import type { Lexicon } from '../languages/lexicon';
import { LEXICONS } from '../languages/lexicons';
import { parseArticle, type ArticleSentence } from '../text/parseArticle';
import { isNextSentence, type Candidate } from './candidate';
import { findDefinition } from './findDefinition';
import { findYear } from './findYear';
import { createPlaceMasker, PLACE_TOKEN } from './placeMentions';
import {
  hasBackReference,
  hasUnresolvedPronoun,
  mapSurnameIntroductions,
} from './references';
import { listRoles, scoreSentence } from './scoreSentence';
import { shortenSentence } from './shortenSentence';
import { listTerms } from './terms';

/** A sentence that mentions the place only later is about something else. */
const SUBJECT_LENGTH = 45;
/** A longer chain of dependent sentences would fill an episode by itself. */
const MAX_DEPENDENCY_COUNT = 6;

function isOnTopic(
  { text, headings }: ArticleSentence,
  lexicon: Lexicon,
): boolean {
  return (
    !lexicon.offTopicPhrase.test(text) &&
    !headings.some((heading) => lexicon.offTopicHeading.test(heading))
  );
}

/** Whether a listener understands `sentence` without the one before it. */
function isSelfContained(
  { text, section, sentenceIndex }: ArticleSentence,
  maskedText: string,
  lexicon: Lexicon,
): boolean {
  // Any other sentence can be about a person, a plan or a detail.
  const isAboutPlace =
    maskedText.includes(PLACE_TOKEN) || (section === '' && sentenceIndex === 0);
  // `The tower was 50 metres high` is true of a time that its paragraph gave.
  const needsTimeContext =
    section !== '' &&
    sentenceIndex > 0 &&
    lexicon.pastVerb.test(text) &&
    findYear(text) === undefined;
  return (
    isAboutPlace &&
    !needsTimeContext &&
    (lexicon.finiteVerb.test(text) || lexicon.inflectedVerb.test(text)) &&
    !hasBackReference(maskedText, lexicon) &&
    !hasUnresolvedPronoun(maskedText, lexicon)
  );
}

/** The sentence before the one at `index`, unless cleaning rejected it. */
function findPreviousSentence(
  sentences: readonly ArticleSentence[],
  index: number,
): ArticleSentence | undefined {
  const sentence = sentences[index];
  const previous: ArticleSentence | undefined = sentences[index - 1];
  const isAdjacent =
    previous?.headings === sentence.headings &&
    (isNextSentence(previous, sentence) ||
      (sentence.sentenceIndex === 0 &&
        previous.paragraphIndex + 1 === sentence.paragraphIndex));
  return isAdjacent ? previous : undefined;
}

function getFirstWord({ text }: ArticleSentence): string {
  return text.split(' ')[0];
}

/** In `X is… It was… It has…`, the third sentence needs only the first. */
function findAntecedent(
  sentences: readonly ArticleSentence[],
  index: number,
  lexicon: Lexicon,
): ArticleSentence | undefined {
  const sentence = sentences[index];
  const firstWord = getFirstWord(sentence);
  const isPronounOnly =
    lexicon.subjectPronouns.includes(firstWord.toLowerCase()) &&
    !hasBackReference(sentence.text, lexicon);
  let antecedent = findPreviousSentence(sentences, index);
  for (let distance = 1; distance <= MAX_DEPENDENCY_COUNT; distance++) {
    if (isPronounOnly && antecedent && getFirstWord(antecedent) === firstWord) {
      antecedent = findPreviousSentence(sentences, index - distance);
    }
  }
  return antecedent;
}

function listSourceCandidates(
  source: SourceDocument,
  { place, language }: PlaceSources,
): Candidate[] {
  const lexicon = LEXICONS[language];
  const allSentences = parseArticle(source.extract, language);
  const isListing = source.kind === 'travelGuide' && place.category !== 'area';
  const definition = isListing
    ? undefined
    : findDefinition(allSentences, source.title, language);
  const sentences = allSentences.slice(
    definition ? allSentences.indexOf(definition) : 0,
  );
  const maskPlace = createPlaceMasker(place, definition?.text ?? '', language);
  const introductions = mapSurnameIntroductions(sentences, lexicon);

  const candidates = new Map<ArticleSentence | undefined, Candidate>();
  let year: number | undefined;
  sentences.forEach((sentence, index) => {
    const isSameSection =
      sentence.section !== '' &&
      sentence.section === sentences[index - 1]?.section;
    year = findYear(sentence.text) ?? (isSameSection ? year : undefined);
    const text = shortenSentence(sentence.text, language);
    if (!text || !isOnTopic({ ...sentence, text }, lexicon)) {
      return;
    }
    const maskedText = maskPlace(text);
    const isOpening = sentence === definition || (isListing && index === 0);
    const antecedents = [
      ...(introductions.get(sentence) ?? []),
      ...(isOpening || isSelfContained(sentence, maskedText, lexicon)
        ? []
        : [findAntecedent(sentences, index, lexicon)]),
    ].map((antecedent) => candidates.get(antecedent));
    if (!antecedents.every((antecedent) => antecedent !== undefined)) {
      return;
    }
    const dependencies = new Set(
      antecedents.flatMap((antecedent) => [
        ...antecedent.dependencies,
        antecedent,
      ]),
    );
    if (dependencies.size > MAX_DEPENDENCY_COUNT) {
      return;
    }
    const roles = listRoles(maskedText, lexicon);
    candidates.set(sentence, {
      ...sentence,
      text,
      source,
      isDefinition: sentence === definition,
      year,
      roles,
      score: scoreSentence(
        { ...sentence, text },
        roles,
        maskedText.slice(0, SUBJECT_LENGTH).includes(PLACE_TOKEN),
        lexicon,
      ),
      dependencies: [...dependencies],
      terms: new Set(listTerms(maskedText, language)),
    });
  });
  return [...candidates.values()];
}

/** The usable sentences of the article, then those of the travel guide. */
export function listCandidates(sources: PlaceSources): Candidate[] {
  return [sources.article, sources.guide?.source].flatMap((source) =>
    source ? listSourceCandidates(source, sources) : [],
  );
}
