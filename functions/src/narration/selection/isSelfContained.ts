import { countWords, type Place } from '@hereabouts/contracts';
import type { Lexicon } from '../languages/lexicon';
import type { ArticleSentence } from '../text/parseArticle';
import { isInIntroduction, isNextSentence } from './candidate';
import { findYear } from './findYear';
import { PLACE_TOKEN } from './placeMentions';

/** A later pronoun usually stands for the noun that opens the sentence. */
const SUBJECT_WORD_COUNT = 6;
/** Further back, a pronoun may have changed its referent. */
const MAX_SKIPPED_SENTENCE_COUNT = 4;
/** A longer text probably has a verb that the lexicon lacks. */
const MAX_FRAGMENT_WORD_COUNT = 12;

/** Whether a pronoun precedes both the place and a subject of the sentence's own. */
function hasUnresolvedPronoun(maskedText: string, lexicon: Lexicon): boolean {
  const words = maskedText.split(PLACE_TOKEN)[0].split(' ');
  const startsWithNoun = lexicon.determiners.includes(words[0].toLowerCase());
  return lexicon.pronoun.test(
    (startsWithNoun ? words.slice(0, SUBJECT_WORD_COUNT) : words).join(' '),
  );
}

function hasBackReference(maskedText: string, lexicon: Lexicon): boolean {
  return (
    lexicon.connectivePrefix.test(maskedText) ||
    lexicon.backReference.test(maskedText)
  );
}

/** In `The hall is behind the mill`, an earlier sentence introduced the hall. */
function hasOtherSubject(maskedText: string, lexicon: Lexicon): boolean {
  const [subject] = maskedText.split(lexicon.finiteVerb);
  return (
    lexicon.determiners.includes(subject.split(/[ '’]/)[0].toLowerCase()) &&
    !subject.includes(PLACE_TOKEN)
  );
}

/** Whether `sentence` shows by itself what and which time it is about. */
function hasOwnContext(
  sentence: ArticleSentence,
  opensSection: boolean,
  maskedText: string,
  place: Place,
  lexicon: Lexicon,
): boolean {
  const { text, section, headings, sentenceIndex } = sentence;
  const mentionsPlace = maskedText.includes(PLACE_TOKEN);
  const opensParagraph = sentenceIndex === 0;
  const isDated = findYear(text) !== undefined;
  // `The tower was 50 metres high` is true of a time that was given before.
  const needsDate = !isDated && lexicon.pastVerb.test(text);
  if (isInIntroduction(sentence)) {
    return mentionsPlace || (opensParagraph && !needsDate);
  }
  if (opensSection) {
    // A subsection can be about a detail that only its heading names.
    return (
      mentionsPlace ||
      headings.length === 1 ||
      lexicon.preferredHeading.test(section)
    );
  }
  if (needsDate) {
    return false;
  }
  // A town's name is in most sentences, whatever they are about.
  return place.category === 'area'
    ? (opensParagraph && headings.length === 1) ||
        (mentionsPlace && (opensParagraph || isDated))
    : mentionsPlace && !hasOtherSubject(maskedText, lexicon);
}

function isFragment(text: string, lexicon: Lexicon): boolean {
  return (
    countWords(text) <= MAX_FRAGMENT_WORD_COUNT &&
    !lexicon.finiteVerb.test(text) &&
    !lexicon.inflectedVerb.test(text)
  );
}

/** Whether a listener understands the sentence at `index` by itself. */
export function isSelfContained(
  sentences: readonly ArticleSentence[],
  index: number,
  maskedText: string,
  place: Place,
  lexicon: Lexicon,
): boolean {
  const sentence = sentences[index];
  const opensSection =
    sentence.sentenceIndex === 0 &&
    sentences[index - 1]?.headings !== sentence.headings;
  return (
    hasOwnContext(sentence, opensSection, maskedText, place, lexicon) &&
    !isFragment(sentence.text, lexicon) &&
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

/** In `X is… It was… It has…`, the third sentence needs only the first. */
export function findAntecedent(
  sentences: readonly ArticleSentence[],
  index: number,
  lexicon: Lexicon,
): ArticleSentence | undefined {
  const { text } = sentences[index];
  const [firstWord] = text.split(' ');
  const hasSameSubject = (otherText = ''): boolean =>
    otherText.startsWith(`${firstWord} `) &&
    lexicon.pronounSubjectPrefix.test(otherText);
  const isPronounOnly =
    hasSameSubject(text) && !hasBackReference(text, lexicon);
  let firstIndex = index;
  while (
    isPronounOnly &&
    index - firstIndex < MAX_SKIPPED_SENTENCE_COUNT &&
    hasSameSubject(findPreviousSentence(sentences, firstIndex)?.text)
  ) {
    firstIndex -= 1;
  }
  return (
    findPreviousSentence(sentences, firstIndex) ??
    findPreviousSentence(sentences, index)
  );
}
