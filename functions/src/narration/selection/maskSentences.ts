import type { PlaceSources } from '../../places/placeSources';
import { LEXICONS } from '../languages/lexicons';
import type { ArticleSentence } from '../text/parseArticle';
import { isInIntroduction, type MaskedSentence } from './candidate';
import { createPlaceMasker } from './placeMentions';
import { shortenSentence } from './shortenSentence';
import { hasOtherNamedSubject } from './subjects';

/** The words that are capitalized inside a sentence. */
const INNER_CAPITALIZED_WORD = /(?<=[\p{Ll},] )\p{Lu}\p{L}+/gu;

/** Shortens each sentence that can be, and finds its mentions of the place. */
export function maskSentences(
  sentences: readonly ArticleSentence[],
  definitionText: string,
  { place, language }: PlaceSources,
): MaskedSentence[] {
  const { maskNames, maskMentions, maskParts } = createPlaceMasker(
    place,
    definitionText,
    language,
  );
  const nameWords = new Set(
    sentences.flatMap(({ text }) => text.match(INNER_CAPITALIZED_WORD) ?? []),
  );
  let digressionParagraphIndex: number | undefined;
  return sentences.map((sentence) => {
    const text = shortenSentence(sentence.text, language) ?? sentence.text;
    // Inside a section's paragraph, `the dome` may be that of a side chapel.
    const hasOwnParts =
      isInIntroduction(sentence) || sentence.sentenceIndex === 0;
    const mentionText = hasOwnParts
      ? maskParts(maskMentions(text))
      : maskMentions(text);
    // After `Wendham is a town nearby`, `the town` may not be the place.
    const maskedText =
      sentence.paragraphIndex === digressionParagraphIndex
        ? maskNames(text)
        : mentionText;
    const isDigression = hasOtherNamedSubject(
      maskedText,
      nameWords,
      LEXICONS[language],
    );
    if (isDigression) {
      digressionParagraphIndex = sentence.paragraphIndex;
    }
    return {
      ...sentence,
      fullText: sentence.text,
      text,
      maskedText,
      isDigression,
    };
  });
}
