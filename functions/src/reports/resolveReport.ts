import {
  ApiError,
  type ApiResponse,
  type ParsedRequest,
} from '@hereabouts/contracts';
import type { Transaction } from 'firebase-admin/firestore';
import { applyChange } from '../accounts/applyChange';
import type { Dependencies } from '../core/dependencies';
import {
  createEpisodeDocuments,
  getSlotCollection,
  type RecordedEpisode,
} from '../episodes/episodeDocuments';
import { readEpisodeDocuments } from '../episodes/readEpisodeDocuments';
import { recordCorrection } from './recordCorrection';
import {
  getReportCollection,
  getVersionQuery,
  requireReport,
  restorePublishedStatus,
  type ReportDocument,
} from './reportDocuments';

type ResolveRequest = ParsedRequest<'resolveReport'>;

/** Returns the version that plays after a confirmation, or `null` for none. */
function selectReplacementId(
  report: ReportDocument,
  { currentEpisodeId, resolution }: ResolveRequest,
  correction: RecordedEpisode | undefined,
): string | null {
  if (resolution.action !== 'confirmFixed') {
    return correction?.document.id ?? null;
  }
  if (currentEpisodeId === report.episodeId) {
    throw new ApiError(
      'invalidRequest',
      'confirmFixed requires that the reported version no longer plays',
    );
  }
  return currentEpisodeId;
}

/** Withdraws superseded versions too, because past walks still show them. */
async function replaceVersions(
  dependencies: Dependencies,
  transaction: Transaction,
  report: ReportDocument,
  request: ResolveRequest,
  correction: RecordedEpisode | undefined,
): Promise<void> {
  const slot = await transaction.get(
    getSlotCollection(dependencies).doc(report.slotId),
  );
  if (slot.get('episodeId') !== request.currentEpisodeId) {
    throw new ApiError('conflict', 'currentEpisodeId is no longer current');
  }
  const versions = await transaction.get(
    getVersionQuery(dependencies, report.slotId),
  );
  const replacementId = selectReplacementId(report, request, correction);
  for (const { ref } of versions.docs.filter(
    ({ id }) => id !== replacementId,
  )) {
    transaction.update(ref, {
      status: 'withdrawn',
      replacedByEpisodeId: replacementId ?? undefined,
    });
  }
  if (correction) {
    createEpisodeDocuments(dependencies, transaction, correction);
  }
  transaction.update(slot.ref, {
    episodeId: replacementId,
    latestVersion: correction?.document.version ?? slot.get('latestVersion'),
    // A version that its sources fixed keeps following those sources.
    isReviewed:
      slot.get('isReviewed') || request.resolution.action !== 'confirmFixed',
  });
}

async function applyResolution(
  dependencies: Dependencies,
  transaction: Transaction,
  request: ResolveRequest,
  correction: RecordedEpisode | undefined,
): Promise<void> {
  const { reportId, resolution } = request;
  const reference = getReportCollection(dependencies).doc(reportId);
  const report = requireReport(await transaction.get(reference));
  if (report.state !== 'open') {
    throw new ApiError(
      'conflict',
      `report ${reportId} is already ${report.state}`,
    );
  }
  const resolvedAt = new Date().toISOString();
  if (resolution.action === 'reject') {
    await restorePublishedStatus(dependencies, transaction, report);
    transaction.update(reference, {
      state: 'rejected',
      rejectionReason: resolution.reason,
      resolvedAt,
    });
  } else {
    await replaceVersions(
      dependencies,
      transaction,
      report,
      request,
      correction,
    );
    transaction.update(reference, { state: 'confirmed', resolvedAt });
  }
}

async function deleteUnpublishedAudio(
  dependencies: Dependencies,
  { document }: RecordedEpisode,
): Promise<void> {
  const [published] = await readEpisodeDocuments(dependencies, [document.id]);
  if (!published) {
    await dependencies.mediaStore.delete(document.audioKey);
  }
}

export async function resolveReport(
  dependencies: Dependencies,
  request: ResolveRequest,
  reviewerId: string,
): Promise<ApiResponse<'resolveReport'>> {
  const { changeId, reportId, resolution } = request;
  // Synthesis takes seconds, which is too long to hold a transaction's locks.
  const correction =
    resolution.action === 'correct'
      ? await recordCorrection(dependencies, reportId, resolution.sentences)
      : undefined;
  try {
    await applyChange(dependencies, reviewerId, changeId, (transaction) =>
      applyResolution(dependencies, transaction, request, correction),
    );
  } finally {
    if (correction) {
      await deleteUnpublishedAudio(dependencies, correction);
    }
  }
  return {};
}
