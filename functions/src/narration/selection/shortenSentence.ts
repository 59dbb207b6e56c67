import { countWords, type Language } from '@hereabouts/contracts';
import type { Lexicon } from '../languages/lexicon';
import { LEXICONS } from '../languages/lexicons';
import { hasMainVerb } from '../text/hasMainVerb';
import { hasBalancedQuotes } from '../text/isSpeakableSentence';

/** A longer sentence is hard to follow by ear. */
export const COMFORTABLE_WORD_COUNT = 28;
/** About 15 seconds of speech, beyond which a listener loses the subject. */
export const LONG_SENTENCE_WORD_COUNT = 38;
/** A sentence that cannot be cut below this length is never spoken. */
export const MAX_SENTENCE_WORD_COUNT = 48;
/** A shorter remainder has lost what the sentence was meant to say. */
const MIN_REMAINING_WORD_COUNT = 8;
const CLAUSE_SEPARATOR = / ?[;,] | [–—] /g;
/** In `from the mill, with its wheel, to the weir`, the sentence needs its end. */
const RANGE_END = /, (?:to|til|bis|jusqu\S+|hasta) /;
/** A contrast inside such a clause is about the person. */
const PERSON_CLAUSE = /^(?:who|quien|quienes) /;
const DASHED_ASIDE = / ?—[^—]{1,200}— ?| – [^–]{1,200} – ?/;

/** Removes other names and similar asides between the subject and its verb. */
function removeApposition(text: string, lexicon: Lexicon): string {
  const [subject, ...clauses] = text.split(', ');
  const verbIndex = clauses.findIndex((clause) =>
    lexicon.finiteVerb.test(clause),
  );
  const isApposition =
    verbIndex > 0 &&
    clauses[verbIndex].search(lexicon.finiteVerb) === 0 &&
    lexicon.determiners.includes(subject.split(/[ '’]/)[0].toLowerCase()) &&
    !lexicon.finiteVerb.test(subject);
  return isApposition
    ? `${subject} ${clauses.slice(verbIndex).join(', ')}`
    : text;
}

function isCompleteStatement(text: string, lexicon: Lexicon): boolean {
  const clauses = text.split(', ');
  const lastClause = clauses[clauses.length - 1];
  // In `the dome, which, according to legend, fell`, a clause is left open.
  const isClauseOpen =
    lexicon.functionWords.includes(
      lastClause.slice(lastClause.lastIndexOf(' ') + 1),
    ) ||
    ([lexicon.optionalClausePrefix, lexicon.contrastPhrase].some((pattern) =>
      pattern.test(lastClause),
    ) &&
      countWords(lastClause) < 4);
  return (
    countWords(text) >= MIN_REMAINING_WORD_COUNT &&
    hasBalancedQuotes(text) &&
    // What follows a colon or a semicolon needs a verb of its own.
    !/[:;]/.test(text) &&
    !isClauseOpen &&
    !lexicon.subordinatorPrefix.test(text) &&
    hasMainVerb(text, lexicon)
  );
}

function removeTrailingClauses(text: string, lexicon: Lexicon): string {
  const aside = / [–—] .+ [–—]/.exec(text);
  const asideStartIndex = aside?.index ?? 0;
  const asideEndIndex = asideStartIndex + (aside?.[0].length ?? 0);
  let shortText = text;
  for (const { 0: separator, index } of text.matchAll(CLAUSE_SEPARATOR)) {
    const prefix = text.slice(0, index);
    const maxWordCount =
      shortText === text ? MAX_SENTENCE_WORD_COUNT : LONG_SENTENCE_WORD_COUNT;
    if (countWords(prefix) > maxWordCount) {
      break;
    }
    const suffix = text.slice(index + separator.length);
    // The sentence continues after the second dash of an aside.
    const isInAside = index >= asideStartIndex && index < asideEndIndex;
    // `It is the royal seat` misleads without `but no king lives there`.
    const isCorrection =
      lexicon.contrastPhrase.test(suffix) && !PERSON_CLAUSE.test(suffix);
    const isSuffixOptional =
      !isInAside &&
      !isCorrection &&
      (!separator.includes(',') ||
        (lexicon.optionalClausePrefix.test(suffix) && !RANGE_END.test(suffix)));
    if (isSuffixOptional && isCompleteStatement(prefix, lexicon)) {
      shortText = prefix.endsWith('.') ? prefix : `${prefix}.`;
    }
  }
  return shortText;
}

function removeDashedAside(text: string, lexicon: Lexicon): string {
  // In `X—once Y—named after a saint`, the end describes the aside.
  const isDescribed = lexicon.optionalClausePrefix.test(
    text.split(DASHED_ASIDE)[1] ?? '',
  );
  // With a third dash, it is unclear which two enclose the aside.
  return text.match(/—| –/g)?.length === 2 && !isDescribed
    ? text.replace(DASHED_ASIDE, ' ').replace(/ (?=[,.])/, '')
    : text;
}

/**
 * Removes house numbers, and from a long sentence its asides and trailing
 * clauses. Returns undefined when the result is still too long.
 */
export function shortenSentence(
  text: string,
  language: Language,
): string | undefined {
  const lexicon = LEXICONS[language];
  let shortText = lexicon.omissions.reduce(
    (result, pattern) => result.replace(pattern, ''),
    text,
  );
  if (countWords(shortText) > COMFORTABLE_WORD_COUNT) {
    shortText = removeDashedAside(shortText, lexicon);
  }
  for (const removePart of [removeApposition, removeTrailingClauses]) {
    if (countWords(shortText) > LONG_SENTENCE_WORD_COUNT) {
      shortText = removePart(shortText, lexicon);
    }
  }
  return countWords(shortText) <= MAX_SENTENCE_WORD_COUNT
    ? shortText
    : undefined;
}
