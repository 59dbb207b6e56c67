import type { Dependencies } from '../core/dependencies';
import { getReportCollection, restorePublishedStatus } from './reportDocuments';

export async function deleteUserReports(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  const reports = await getReportCollection(dependencies)
    .where('userId', '==', userId)
    .get();
  for (const report of reports.docs) {
    await dependencies.firestore.runTransaction(async (transaction) => {
      await restorePublishedStatus(dependencies, transaction, report.data());
      transaction.delete(report.ref);
    });
  }
}
