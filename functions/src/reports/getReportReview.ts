import {
  queuedReportSchema,
  type ParsedRequest,
  type ReportReview,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import {
  convertToEpisode,
  getSlotCollection,
  readExtracts,
} from '../episodes/episodeDocuments';
import {
  getReportCollection,
  getVersionQuery,
  requireReport,
} from './reportDocuments';

/** More reports than this on one episode add nothing to a decision. */
const MAX_RELATED_REPORT_COUNT = 50;

export async function getReportReview(
  dependencies: Dependencies,
  { reportId }: ParsedRequest<'getReportReview'>,
): Promise<ReportReview> {
  const reports = getReportCollection(dependencies);
  const report = requireReport(await reports.doc(reportId).get());
  // The slot is read before the versions. A correction in between then causes
  // a conflict, instead of being overwritten by an edit of the older text.
  const slot = await getSlotCollection(dependencies).doc(report.slotId).get();
  const [versions, relatedReports] = await Promise.all([
    getVersionQuery(dependencies, report.slotId).get(),
    reports
      .where('slotId', '==', report.slotId)
      .orderBy('createdAt', 'desc')
      .limit(MAX_RELATED_REPORT_COUNT)
      .get(),
  ]);
  const extractsByEpisodeId: Record<string, string[]> = {};
  for (const episodeId of new Set([report.episodeId, versions.docs[0].id])) {
    extractsByEpisodeId[episodeId] = await readExtracts(
      dependencies,
      episodeId,
    );
  }
  return {
    report: queuedReportSchema.parse(report),
    otherReports: relatedReports.docs
      .filter(({ id }) => id !== reportId)
      .map((snapshot) => queuedReportSchema.parse(snapshot.data())),
    versions: versions.docs.map((snapshot) =>
      convertToEpisode(dependencies, snapshot.data()),
    ),
    currentEpisodeId: slot.get('episodeId'),
    extractsByEpisodeId,
  };
}
