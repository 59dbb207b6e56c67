import { ApiError, type QueuedReport } from '@hereabouts/contracts';
import type {
  CollectionReference,
  DocumentSnapshot,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import type { Dependencies } from '../core/dependencies';
import {
  getEpisodeCollection,
  type EpisodeDocument,
} from '../episodes/episodeDocuments';

/** `reports/{id}`. */
export interface ReportDocument extends QueuedReport {
  formatVersion: number;
  userId: string;
  /** Shared by all versions of the reported episode. */
  slotId: string;
}

export function getReportCollection({
  firestore,
}: Dependencies): CollectionReference<ReportDocument> {
  return firestore.collection('reports') as CollectionReference<ReportDocument>;
}

/** Throws `notFound` when the report does not exist. */
export function requireReport(
  snapshot: DocumentSnapshot<ReportDocument>,
): ReportDocument {
  const report = snapshot.data();
  if (!report) {
    throw new ApiError('notFound', `report ${snapshot.id} does not exist`);
  }
  return report;
}

/** Selects every version of an episode, newest first. */
export function getVersionQuery(
  dependencies: Dependencies,
  slotId: string,
): Query<EpisodeDocument> {
  return getEpisodeCollection(dependencies)
    .where('slotId', '==', slotId)
    .orderBy('version', 'desc');
}

/**
 * Sets the reported version back to `published` unless another report on it is
 * open. It reads, so it must precede the other writes of `transaction`.
 */
export async function restorePublishedStatus(
  dependencies: Dependencies,
  transaction: Transaction,
  report: ReportDocument,
): Promise<void> {
  const episode = await transaction.get(
    getEpisodeCollection(dependencies).doc(report.episodeId),
  );
  const openReports = await transaction.get(
    getReportCollection(dependencies)
      .where('episodeId', '==', report.episodeId)
      .where('state', '==', 'open')
      .limit(2),
  );
  const hasOtherOpenReport = openReports.docs.some(
    ({ id }) => id !== report.id,
  );
  if (episode.get('status') === 'underReview' && !hasOtherOpenReport) {
    transaction.update(episode.ref, { status: 'published' });
  }
}
