import type { Lexicon } from '../languages/lexicon';
import type { MaskedSentence } from './candidate';

interface NameOccurrence {
  sentence: MaskedSentence;
  word: string;
  previousWord: string;
}

const CAPITALIZED_WORD = /^\p{Lu}\p{Ll}[\p{L}-]+$/u;

function listNameOccurrences(sentence: MaskedSentence): NameOccurrence[] {
  const tokens = sentence.fullText.match(/[\p{L}-]+|[,;:]|\d+/gu) ?? [];
  return tokens
    .map((word, index) => ({
      sentence,
      word,
      previousWord: tokens[index - 1] ?? '',
    }))
    .filter(({ word }) => CAPITALIZED_WORD.test(word));
}

/** `Emil Hart built it` does not say who he was, as `Emil Hart, a miller,` does. */
function isBareSubject({
  sentence,
  word,
  previousWord,
}: NameOccurrence): boolean {
  return sentence.maskedText.startsWith(`${previousWord} ${word} `);
}

/**
 * Maps each sentence that calls people by their surnames to the occurrences of
 * their full names. A surname is a capitalized word that first occurs
 * after another one and never follows an article.
 */
export function mapSurnameIntroductions(
  sentences: readonly MaskedSentence[],
  lexicon: Lexicon,
): Map<MaskedSentence, NameOccurrence[]> {
  const occurrences = sentences.flatMap(listNameOccurrences);
  const commonNouns = new Set(
    occurrences
      .filter(({ previousWord }) =>
        lexicon.determiners.includes(previousWord.toLowerCase()),
      )
      .map(({ word }) => word),
  );
  const isFullName = ({ previousWord }: NameOccurrence): boolean =>
    CAPITALIZED_WORD.test(previousWord) &&
    !lexicon.functionWords.includes(previousWord.toLowerCase());

  const firstOccurrences = new Map<string, NameOccurrence>();
  const introductions = new Map<MaskedSentence, NameOccurrence[]>();
  for (const occurrence of occurrences) {
    const { sentence, word } = occurrence;
    const first =
      firstOccurrences.get(word) ??
      firstOccurrences.get(word.replace(/s$/, ''));
    if (!first) {
      firstOccurrences.set(word, occurrence);
    } else if (
      first.sentence !== sentence &&
      isFullName(first) &&
      (!isFullName(occurrence) || isBareSubject(occurrence)) &&
      !commonNouns.has(first.word)
    ) {
      introductions.set(sentence, [
        ...(introductions.get(sentence) ?? []),
        first,
      ]);
    }
  }
  return introductions;
}
