import type { Episode, SourceRef } from './episode';

interface SourcePartition {
  citedSources: SourceRef[];
  /** Linked for further reading, such as articles in other languages. */
  uncitedSources: SourceRef[];
}

export function partitionSources({
  sentences,
  sources,
}: Episode): SourcePartition {
  const citedIndexes = new Set(
    sentences.flatMap(({ sourceIndexes }) => sourceIndexes),
  );
  return {
    citedSources: sources.filter((_, index) => citedIndexes.has(index)),
    uncitedSources: sources.filter((_, index) => !citedIndexes.has(index)),
  };
}
