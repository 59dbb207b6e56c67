import {
  ApiError,
  countWords,
  getMaxWordCount,
  joinSentences,
  type CorrectedSentence,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import {
  readExtracts,
  type EpisodeDocument,
  type RecordedEpisode,
} from '../episodes/episodeDocuments';
import { recordEpisode } from '../episodes/recordEpisode';
import {
  getReportCollection,
  getVersionQuery,
  requireReport,
} from './reportDocuments';

function assertValidCorrection(
  { kind, sources }: EpisodeDocument,
  sentences: CorrectedSentence[],
): void {
  const citedIndexes = sentences.flatMap(({ sourceIndexes }) => sourceIndexes);
  if (citedIndexes.some((index) => index >= sources.length)) {
    throw new ApiError(
      'invalidRequest',
      `sourceIndexes must be less than ${sources.length}`,
    );
  }
  const wordCount = countWords(joinSentences(sentences));
  if (wordCount > getMaxWordCount(kind)) {
    throw new ApiError(
      'invalidRequest',
      `sentences must have at most ${getMaxWordCount(kind)} words, received ${wordCount}`,
    );
  }
}

/** Records the successor of the reported episode's newest version. */
export async function recordCorrection(
  dependencies: Dependencies,
  reportId: string,
  sentences: CorrectedSentence[],
): Promise<RecordedEpisode> {
  const { slotId } = requireReport(
    await getReportCollection(dependencies).doc(reportId).get(),
  );
  const versions = await getVersionQuery(dependencies, slotId).limit(1).get();
  const newest = versions.docs[0].data();
  assertValidCorrection(newest, sentences);
  const extracts = await readExtracts(dependencies, newest.id);
  const sources = newest.sources.map((source, index) => ({
    ...source,
    extract: extracts[index],
  }));
  return recordEpisode(
    dependencies,
    { title: newest.title, sentences, sources },
    { ...newest, version: newest.version + 1, status: 'corrected' },
  );
}
