import type { Place } from '@hereabouts/contracts';
import type { Lexicon } from '../languages/lexicon';
import type { ArticleSentence } from '../text/parseArticle';
import { isNextSentence } from './candidate';
import { findYear } from './findYear';
import { PLACE_TOKEN } from './placeMentions';

/** Whether a pronoun stands before the first mention of the place. */
function hasUnresolvedPronoun(maskedText: string, lexicon: Lexicon): boolean {
  return lexicon.pronoun.test(maskedText.split(PLACE_TOKEN)[0]);
}

function hasBackReference(maskedText: string, lexicon: Lexicon): boolean {
  return (
    lexicon.connectivePrefix.test(maskedText) ||
    lexicon.backReference.test(maskedText)
  );
}

/** Whether a listener understands `sentence` without the one before it. */
export function isSelfContained(
  { text, section, sentenceIndex }: ArticleSentence,
  maskedText: string,
  place: Place,
  lexicon: Lexicon,
): boolean {
  // Any other sentence can be about a person, a plan or a detail.
  const isAboutPlace =
    maskedText.includes(PLACE_TOKEN) || (section === '' && sentenceIndex === 0);
  // `The tower was 50 metres high` is true of a time that its paragraph gave.
  // A town's name is in most sentences, so it shows no independence.
  const needsParagraph =
    section !== '' &&
    sentenceIndex > 0 &&
    (lexicon.pastVerb.test(text) || place.category === 'area') &&
    findYear(text) === undefined;
  return (
    isAboutPlace &&
    !needsParagraph &&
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

/** In `X is… It was… It has…`, the third sentence needs only the first. */
export function findAntecedent(
  sentences: readonly ArticleSentence[],
  index: number,
  lexicon: Lexicon,
): ArticleSentence | undefined {
  const { text } = sentences[index];
  const [firstWord] = text.split(' ');
  const isPronounOnly =
    lexicon.subjectPronouns.includes(firstWord.toLowerCase()) &&
    !hasBackReference(text, lexicon);
  let firstIndex = index;
  while (
    isPronounOnly &&
    findPreviousSentence(sentences, firstIndex)?.text.startsWith(
      `${firstWord} `,
    )
  ) {
    firstIndex -= 1;
  }
  return findPreviousSentence(sentences, firstIndex);
}
