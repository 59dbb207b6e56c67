import { countWords, type Language } from '@hereabouts/contracts';
import type { Lexicon } from '../languages/lexicon';
import { LEXICONS } from '../languages/lexicons';
import { hasBalancedQuotes } from '../text/isSpeakableSentence';

/** About 15 seconds of speech, beyond which a listener loses the subject. */
const MAX_WORD_COUNT = 40;
/** A shorter remainder is often only the subject of the sentence. */
const MIN_REMAINING_WORD_COUNT = 8;
const CLAUSE_SEPARATOR = / ?[;,] /g;

function isMainClause(text: string, lexicon: Lexicon): boolean {
  const clauses = text.split(', ');
  return (
    hasBalancedQuotes(text) &&
    !lexicon.subordinatorPrefix.test(text) &&
    clauses.some(
      (clause) =>
        lexicon.finiteVerb.test(clause) &&
        !lexicon.optionalClausePrefix.test(clause),
    )
  );
}

/**
 * Drops trailing clauses until `text` is short enough to follow by ear.
 * Returns undefined when no cut leaves a complete sentence.
 */
export function shortenSentence(
  text: string,
  language: Language,
): string | undefined {
  if (countWords(text) <= MAX_WORD_COUNT) {
    return text;
  }
  const lexicon = LEXICONS[language];
  let shortText: string | undefined;
  for (const { 0: separator, index } of text.matchAll(CLAUSE_SEPARATOR)) {
    const prefix = text.slice(0, index);
    const wordCount = countWords(prefix);
    if (wordCount > MAX_WORD_COUNT) {
      break;
    }
    const isSuffixOptional =
      separator.includes(';') ||
      lexicon.optionalClausePrefix.test(text.slice(index + separator.length));
    if (
      isSuffixOptional &&
      wordCount >= MIN_REMAINING_WORD_COUNT &&
      // After a colon, a semicolon separates the items of an enumeration.
      !prefix.includes(':') &&
      isMainClause(prefix, lexicon)
    ) {
      shortText = prefix.endsWith('.') ? prefix : `${prefix}.`;
    }
  }
  return shortText;
}
