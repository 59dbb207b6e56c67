import { getSum } from '@hereabouts/contracts';

const K1 = 1.2;

/** Returns one score per document for the terms of a query. */
export type Scorer = (queryTerms: readonly string[]) => number[];

/** Okapi BM25. `lengthNormalization` is its parameter b, from 0 to 1. */
export function createBm25Scorer(
  documents: readonly (readonly string[])[],
  lengthNormalization: number,
): Scorer {
  const meanLength =
    getSum(documents.map(({ length }) => length)) / documents.length;
  const postings = new Map<string, Map<number, number>>();
  for (const [index, terms] of documents.entries()) {
    for (const term of terms) {
      const counts = postings.get(term) ?? new Map<number, number>();
      postings.set(term, counts.set(index, (counts.get(index) ?? 0) + 1));
    }
  }
  return (queryTerms) => {
    const scores = documents.map(() => 0);
    for (const counts of queryTerms.flatMap(
      (term) => postings.get(term) ?? [],
    )) {
      const idf = Math.log(
        1 + (documents.length - counts.size + 0.5) / (counts.size + 0.5),
      );
      for (const [index, count] of counts) {
        const relativeLength = documents[index].length / meanLength;
        const saturation =
          K1 * (1 - lengthNormalization + lengthNormalization * relativeLength);
        scores[index] += (idf * count * (K1 + 1)) / (count + saturation);
      }
    }
    return scores;
  };
}
