import {
  ApiError,
  type ApiResponse,
  type ParsedRequest,
  type ReportInput,
} from '@hereabouts/contracts';
import { applyChange } from '../accounts/applyChange';
import type { Dependencies } from '../core/dependencies';
import { DOCUMENT_FORMAT_VERSION } from '../core/firebase';
import {
  getEpisodeCollection,
  type EpisodeDocument,
} from '../episodes/episodeDocuments';
import { getReportCollection } from './reportDocuments';

function assertMatchingEpisode(
  { episodeId, episodeVersion, sentenceIndexes }: ReportInput,
  episode: EpisodeDocument | undefined,
): asserts episode is EpisodeDocument {
  if (episode?.version !== episodeVersion) {
    throw new ApiError(
      'notFound',
      `episode ${episodeId} does not exist with version ${episodeVersion}`,
    );
  }
  if (sentenceIndexes.some((index) => index >= episode.sentences.length)) {
    throw new ApiError(
      'invalidRequest',
      `sentenceIndexes must be less than ${episode.sentences.length}`,
    );
  }
}

export async function submitReport(
  dependencies: Dependencies,
  { changeId, report }: ParsedRequest<'submitReport'>,
  userId: string,
): Promise<ApiResponse<'submitReport'>> {
  const reportReference = getReportCollection(dependencies).doc(report.id);
  const episodeReference = getEpisodeCollection(dependencies).doc(
    report.episodeId,
  );
  await applyChange(dependencies, userId, changeId, async (transaction) => {
    const storedReport = (await transaction.get(reportReference)).data();
    if (storedReport?.userId === userId) {
      return;
    }
    if (storedReport) {
      throw new ApiError(
        'permissionDenied',
        'report.id belongs to another user',
      );
    }
    const episode = (await transaction.get(episodeReference)).data();
    assertMatchingEpisode(report, episode);
    transaction.create(reportReference, {
      ...report,
      formatVersion: DOCUMENT_FORMAT_VERSION,
      userId,
      sentenceIndexes: [...new Set(report.sentenceIndexes)].sort(
        (left, right) => left - right,
      ),
      slotId: episode.slotId,
      episodeTitle: episode.title,
      language: episode.language,
      state: 'open',
      createdAt: new Date().toISOString(),
    });
    // A corrected or withdrawn version keeps the status that a reviewer gave it.
    if (episode.status === 'published') {
      transaction.update(episodeReference, { status: 'underReview' });
    }
  });
  return {};
}
