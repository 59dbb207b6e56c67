import { countWords, getSum } from '@hereabouts/contracts';
import type { Lexicon } from '../languages/lexicon';
import type { ArticleSentence } from '../text/parseArticle';
import { listWords } from '../text/words';
import {
  isInIntroduction,
  ROLES,
  type MaskedSentence,
  type Role,
} from './candidate';
import { findYear } from './findYear';
import { PLACE_TOKEN } from './placeMentions';
import {
  COMFORTABLE_WORD_COUNT,
  LONG_SENTENCE_WORD_COUNT,
} from './shortenSentence';
import { statesLocation } from './subjects';

/** A sentence that mentions the place only later is about something else. */
const SUBJECT_LENGTH = 45;
/** One date in an introduction is only the founding. */
const MIN_SUMMARY_EVENT_COUNT = 2;
/** Above these counts, a sentence is hard to follow by ear. */
const COMFORTABLE_NUMBER_COUNT = 3;
const COMFORTABLE_COMMA_COUNT = 4;
const COMFORTABLE_MEASUREMENT_COUNT = 1;
const MEASUREMENT = /\d (?:[ck]?m|(?:kilo)?m[eè]t[er]\p{L}*)(?!\p{L})/giu;
/** Tone marks and Old Norse vowels, such as `ǎ` and `ǫ`. */
const SCHOLARLY_LETTER = /[\u01cd-\u0217]/;
const GROUPED_NUMBER = /\d[., ]\d{3}\b/;
const DECIMAL_NUMBER = /\d[.,]\d\d?(?!\d)/;

type Weight = [isApplicable: boolean, weight: number];

interface ScoringContext {
  isHistorySummarized: boolean;
  isArea: boolean;
}

export function listTopics(maskedText: string, lexicon: Lexicon): string[] {
  return [
    statesLocation(maskedText, lexicon) ? 'location' : undefined,
    lexicon.heritagePhrase.test(maskedText) ? 'heritage' : undefined,
    lexicon.superlative.exec(maskedText)?.[0].toLowerCase(),
  ].filter((topic) => topic !== undefined);
}

export function listRoles(text: string, lexicon: Lexicon): Role[] {
  const patterns: Record<Role, RegExp[]> = {
    story: [lexicon.storyPhrase],
    sight: [lexicon.sightPhrase],
    surprise: [lexicon.surprisePhrase, lexicon.superlative],
  };
  return ROLES.filter((role) =>
    patterns[role].some((pattern) => pattern.test(text)),
  );
}

/** Whether the introduction tells the story, which sections then only elaborate. */
export function hasHistorySummary(
  sentences: readonly ArticleSentence[],
  lexicon: Lexicon,
): boolean {
  // `As of 2020, it has 50 employees` has a year, but is no event.
  const events = sentences.filter(
    ({ text, section }) =>
      section === '' &&
      findYear(text) &&
      (lexicon.storyPhrase.test(text) || !lexicon.lowInterestPhrase.test(text)),
  );
  return events.length >= MIN_SUMMARY_EVENT_COUNT;
}

/** A word other than a name that has a letter from another alphabet. */
function hasForeignWord(text: string, { accentedLetters }: Lexicon): boolean {
  return listWords(text)
    .filter((word) => /^\p{Ll}+$/u.test(word))
    .flatMap((word) => word.match(/[^a-z]/g) ?? [])
    .some((letter) => !accentedLetters.includes(letter));
}

/** Where the sentence stands in its source. */
function listPositionWeights(
  sentence: MaskedSentence,
  lexicon: Lexicon,
): Weight[] {
  const { text, section, headings, paragraphIndex, sentenceIndex } = sentence;
  return [
    // The introduction is its authors' own choice of what matters.
    [isInIntroduction(sentence), 2.5 - 0.25 * paragraphIndex],
    [lexicon.preferredHeading.test(section), 0.75],
    [headings.some((heading) => lexicon.preferredHeading.test(heading)), 0.25],
    [sentenceIndex === 0, 0.5],
    // A sentence with `but` starts a turn of the story that may not fit.
    [lexicon.connectivePrefix.test(text), -1.25],
  ];
}

/** What the sentence is about. */
function listContentWeights(
  { text, maskedText, section, sentenceIndex, isDigression }: MaskedSentence,
  { isHistorySummarized, isArea }: ScoringContext,
  lexicon: Lexicon,
): Weight[] {
  const roles = listRoles(maskedText, lexicon);
  const hasRole = roles.length > 0;
  const isStory = roles.includes('story');
  const isDated = findYear(text) !== undefined;
  const isHistoricalDetail =
    section !== '' && (isDated || lexicon.pastVerb.test(text));
  const isUndatedDetail = isHistoricalDetail && !isDated;
  const isAboutPlace =
    maskedText.includes(PLACE_TOKEN) || lexicon.pronounSubjectPrefix.test(text);
  return [
    [hasRole, 1],
    [roles.length > 1, 0.5],
    [maskedText.slice(0, SUBJECT_LENGTH).includes(PLACE_TOKEN), 0.5],
    [!isAboutPlace && !hasRole, -0.75],
    [isDigression && !isArea && !isStory, -2],
    [isHistoricalDetail && !isAboutPlace && !isStory, -1],
    [
      isHistoricalDetail && isHistorySummarized,
      roles.includes('sight') ? -1 : -3,
    ],
    [isUndatedDetail && sentenceIndex === 0, -1],
    // The listener is standing there.
    [!isArea && !hasRole && statesLocation(maskedText, lexicon), -3.25],
    [lexicon.lowInterestPhrase.test(text) || /[%€$£]/.test(text), -3.5],
  ];
}

/** How hard the sentence is to follow by ear. */
function listDifficultyWeights(text: string, lexicon: Lexicon): Weight[] {
  const numberCount = text.match(/\d+(?:[., ]\d+)?/g)?.length ?? 0;
  const hasManyMeasurements =
    (text.match(MEASUREMENT)?.length ?? 0) > COMFORTABLE_MEASUREMENT_COUNT;
  return [
    [hasForeignWord(text, lexicon) || SCHOLARLY_LETTER.test(text), -3.5],
    [countWords(text) > COMFORTABLE_WORD_COUNT, -0.5],
    [countWords(text) > LONG_SENTENCE_WORD_COUNT, -4],
    [numberCount > COMFORTABLE_NUMBER_COUNT || hasManyMeasurements, -1.5],
    [
      numberCount >= COMFORTABLE_NUMBER_COUNT && GROUPED_NUMBER.test(text),
      -1.5,
    ],
    [hasManyMeasurements && DECIMAL_NUMBER.test(text), -2],
    [text.split(', ').length - 1 > COMFORTABLE_COMMA_COUNT, -1.5],
  ];
}

/** Estimates how much a visitor wants to hear a sentence. 0 is neutral. */
export function scoreSentence(
  sentence: MaskedSentence,
  context: ScoringContext,
  lexicon: Lexicon,
): number {
  return getSum(
    [
      ...listPositionWeights(sentence, lexicon),
      ...listContentWeights(sentence, context, lexicon),
      ...listDifficultyWeights(sentence.text, lexicon),
    ].map(([isApplicable, weight]) => (isApplicable ? weight : 0)),
  );
}
