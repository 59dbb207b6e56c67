import type { Language } from '@hereabouts/contracts';
import { findAnswerType } from '../findAnswerType';
import { MATCHERS } from '../languages/matchers';
import { createBm25Scorer } from './bm25';
import { hasAnswerType } from './hasAnswerType';

export interface RankableSentence {
  text: string;
  headings: readonly string[];
  /** Equal for the sentences of one paragraph, which must be adjacent. */
  paragraphId: string;
}

/** Returns the sentences that best match a question, best first. */
export type Ranker<Sentence> = (question: string) => Sentence[];

const GRAM_LENGTH = 4;
/** Below the usual 0.75: a longer sentence states more, it is not wordier. */
const LENGTH_NORMALIZATION = 0.25;
/** The answer type only reorders sentences whose words already match well. */
const RESULT_COUNT = 10;
/** Each signal is scaled to the range from 0 to 1 before it is weighted. */
const WEIGHTS = {
  stems: 1,
  grams: 1,
  paragraph: 1,
  answerType: 0.5,
};

/** Character n-grams match compounds and forms that the stemmer misses. */
function listGrams(words: readonly string[]): string[] {
  return words.flatMap((word) => {
    const paddedWord = ` ${word} `;
    return Array.from(
      { length: Math.max(1, paddedWord.length - GRAM_LENGTH + 1) },
      (_, index) => paddedWord.slice(index, index + GRAM_LENGTH),
    );
  });
}

function scaleScores(scores: readonly number[]): number[] {
  const maxScore = Math.max(...scores);
  return scores.map((score) => (maxScore > 0 ? score / maxScore : 0));
}

export function createRanker<Sentence extends RankableSentence>(
  sentences: readonly Sentence[],
  language: Language,
): Ranker<Sentence> {
  const matcher = MATCHERS[language];
  const listTerms = (text: string): string[] =>
    matcher.listWords(text).filter((word) => !matcher.isStopWord(word));
  const sentenceTerms = sentences.map(({ text }) => listTerms(text));
  const paragraphTerms = new Map<string, string[]>();
  const paragraphIndexes = sentences.map(({ paragraphId, headings }, index) => {
    const terms =
      paragraphTerms.get(paragraphId) ?? listTerms(headings.join(' '));
    paragraphTerms.set(paragraphId, [...terms, ...sentenceTerms[index]]);
    return paragraphTerms.size - 1;
  });
  const [scoreStems, scoreGrams, scoreParagraphs] = [
    sentenceTerms.map((terms) => terms.map(matcher.vocabulary.stemWord)),
    sentenceTerms.map(listGrams),
    [...paragraphTerms.values()].map(listGrams),
  ].map((documents) => createBm25Scorer(documents, LENGTH_NORMALIZATION));

  return (question) => {
    const words = matcher.listWords(question);
    const answerType = findAnswerType(words, matcher) ?? 'any';
    const terms = listTerms(question);
    const stems = terms.flatMap((term) => matcher.listSynonymStems(term));
    const grams = [...new Set(listGrams(terms))];
    const stemScores = scaleScores(scoreStems([...new Set(stems)]));
    const gramScores = scaleScores(scoreGrams(grams));
    const paragraphScores = scaleScores(scoreParagraphs(grams));
    const scoreAnswerType = ({ text }: Sentence): number =>
      Number(
        hasAnswerType(
          { text, words: matcher.listWords(text) },
          answerType,
          words,
          matcher,
        ),
      );
    return sentences
      .map((sentence, index) => ({
        sentence,
        score:
          WEIGHTS.stems * stemScores[index] +
          WEIGHTS.grams * gramScores[index] +
          WEIGHTS.paragraph * paragraphScores[paragraphIndexes[index]],
      }))
      .sort((first, second) => second.score - first.score)
      .slice(0, RESULT_COUNT)
      .map(({ sentence, score }) => ({
        sentence,
        score: score + WEIGHTS.answerType * scoreAnswerType(sentence),
      }))
      .sort((first, second) => second.score - first.score)
      .map(({ sentence }) => sentence);
  };
}
