import { ANSWER_TYPES, type AnswerType } from './intents';
import type { Matcher } from './languages/matchers';

/**
 * The first question word decides, since a later one starts a subclause.
 * Returns undefined if `words` has none.
 */
export function findAnswerType(
  words: readonly string[],
  matcher: Matcher,
): AnswerType | undefined {
  const matches = ANSWER_TYPES.flatMap((type) => {
    const { question } = matcher.vocabulary.answerTypes[type];
    const match = matcher.findPhrase(words, question);
    return match ? [{ type, index: match.index, length: match[0].length }] : [];
  }).sort(
    (first, second) =>
      first.index - second.index || second.length - first.length,
  );
  return matches.at(0)?.type;
}
