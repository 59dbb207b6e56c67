import type { Place } from '@hereabouts/contracts';
import type { Lexicon } from '../languages/lexicon';
import { hasMainVerb } from '../text/hasMainVerb';
import { listWords } from '../text/words';
import { isInIntroduction, type MaskedSentence } from './candidate';
import { findYear } from './findYear';
import { PLACE_TOKEN } from './placeMentions';
import { findDeterminer, hasOtherSubject, startsWithPlace } from './subjects';

/** A later pronoun usually stands for the noun that opens the sentence. */
const SUBJECT_WORD_COUNT = 6;
const CLAUSE_SEPARATOR = /[,;:] | (?:and|og|und|et|y) /g;

/** Whether a pronoun precedes both the place and a subject of the sentence's own. */
function hasLeadingPronoun(maskedText: string, lexicon: Lexicon): boolean {
  const words = maskedText.split(PLACE_TOKEN)[0].split(' ');
  const startsWithNoun = lexicon.determiners.includes(words[0].toLowerCase());
  return lexicon.pronoun.test(
    (startsWithNoun ? words.slice(0, SUBJECT_WORD_COUNT) : words).join(' '),
  );
}

/** In `Après avoir acheté le moulin, il partit`, the pronoun is not the mill. */
function hasLatePronounSubject(maskedText: string, lexicon: Lexicon): boolean {
  const [firstWord = '', ...words] = listWords(maskedText.toLowerCase());
  return (
    !maskedText.startsWith(PLACE_TOKEN) &&
    !lexicon.determiners.includes(firstWord) &&
    words.some((word) => lexicon.personalPronouns.includes(word))
  );
}

/**
 * `maskedText` up to the end of its first statement about the place. A later
 * clause refers to that statement: `The mill burned, and was then rebuilt.`
 */
function getMainClause(maskedText: string, lexicon: Lexicon): string {
  const mainClause = [...maskedText.matchAll(CLAUSE_SEPARATOR)]
    .map(({ index }) => maskedText.slice(0, index))
    .find(
      (prefix) =>
        prefix.includes(PLACE_TOKEN) &&
        !lexicon.subordinatorPrefix.test(prefix) &&
        (hasMainVerb(prefix, lexicon) || lexicon.pastVerb.test(prefix)),
    );
  return mainClause ?? maskedText;
}

export function hasBackReference(
  maskedText: string,
  lexicon: Lexicon,
): boolean {
  return (
    lexicon.connectivePrefix.test(maskedText) ||
    lexicon.backReference.test(getMainClause(maskedText, lexicon))
  );
}

/** Inside a section's paragraph, `this building` is the one that was named last. */
function hasDemonstrativeSubject(
  sentence: MaskedSentence,
  lexicon: Lexicon,
): boolean {
  return (
    !isInIntroduction(sentence) &&
    sentence.sentenceIndex > 0 &&
    lexicon.backReference.test(sentence.text.split(lexicon.finiteVerb)[0])
  );
}

/** Whether `sentence` shows by itself what and which time it is about. */
function hasOwnContext(
  sentence: MaskedSentence,
  opensSection: boolean,
  place: Place,
  lexicon: Lexicon,
): boolean {
  const { text, maskedText, section, headings, sentenceIndex } = sentence;
  const mentionsPlace = maskedText.includes(PLACE_TOKEN);
  const opensParagraph = sentenceIndex === 0;
  const isDated = findYear(text) !== undefined;
  // `The tower was 50 metres high` is true of a time that was given before.
  const needsDate = !isDated && lexicon.pastVerb.test(text);
  if (isInIntroduction(sentence)) {
    return opensParagraph
      ? mentionsPlace || !needsDate
      : mentionsPlace && (isDated || !hasOtherSubject(maskedText, lexicon));
  }
  if (opensSection) {
    // A subsection can be about a detail that only its heading names.
    return (
      mentionsPlace ||
      headings.length === 1 ||
      lexicon.preferredHeading.test(section)
    );
  }
  // The listed verbs describe. With another one, the sentence tells an event.
  const isUndatedEvent =
    needsDate || (!isDated && !lexicon.finiteVerb.test(text));
  if (isUndatedEvent) {
    return false;
  }
  const isPlaceSubject = mentionsPlace && !hasOtherSubject(maskedText, lexicon);
  // A town's name is in most sentences, whatever they are about.
  if (place.category === 'area') {
    return opensParagraph
      ? mentionsPlace
      : isPlaceSubject && (isDated || startsWithPlace(maskedText, lexicon));
  }
  const describesSight =
    lexicon.sightPhrase.test(text) &&
    !lexicon.pastVerb.test(text) &&
    lexicon.preferredHeading.test(section);
  const introducesSubject = mentionsPlace && !findDeterminer(text, lexicon);
  return (
    isPlaceSubject || (opensParagraph && (describesSight || introducesSubject))
  );
}

/** Whether a listener understands the sentence at `index` by itself. */
export function isSelfContained(
  sentences: readonly MaskedSentence[],
  index: number,
  place: Place,
  lexicon: Lexicon,
): boolean {
  const sentence = sentences[index];
  const { maskedText } = sentence;
  const opensSection =
    sentence.sentenceIndex === 0 &&
    sentences[index - 1]?.headings !== sentence.headings;
  return (
    hasOwnContext(sentence, opensSection, place, lexicon) &&
    !hasBackReference(maskedText, lexicon) &&
    !hasDemonstrativeSubject(sentence, lexicon) &&
    !hasLeadingPronoun(maskedText, lexicon) &&
    !hasLatePronounSubject(maskedText, lexicon)
  );
}
