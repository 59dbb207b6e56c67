import {
  errorReportSchema,
  queuedReportSchema,
  type ApiResponse,
  type ParsedRequest,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { readPage } from '../core/readPage';
import { getReportCollection } from './reportDocuments';

export const QUEUE_PAGE_SIZE = 20;
/** Keeps a user's unpaged list below about 300 kB. */
const MAX_LISTED_REPORT_COUNT = 200;

export async function listReports(
  dependencies: Dependencies,
  _request: ParsedRequest<'listReports'>,
  userId: string,
): Promise<ApiResponse<'listReports'>> {
  const { docs } = await getReportCollection(dependencies)
    .where('userId', '==', userId)
    .orderBy('createdAt', 'desc')
    .limit(MAX_LISTED_REPORT_COUNT)
    .get();
  return {
    reports: docs.map((snapshot) => errorReportSchema.parse(snapshot.data())),
  };
}

export async function listReportQueue(
  dependencies: Dependencies,
  { state, language, cursor }: ParsedRequest<'listReportQueue'>,
): Promise<ApiResponse<'listReportQueue'>> {
  const stateQuery = getReportCollection(dependencies).where(
    'state',
    '==',
    state,
  );
  const query = language
    ? stateQuery.where('language', '==', language)
    : stateQuery;
  const [page, total] = await Promise.all([
    readPage(query, {
      timeField: 'createdAt',
      direction: state === 'open' ? 'asc' : 'desc',
      pageSize: QUEUE_PAGE_SIZE,
      cursor,
    }),
    query.count().get(),
  ]);
  return {
    reports: queuedReportSchema.array().parse(page.documents),
    totalCount: total.data().count,
    nextCursor: page.nextCursor,
  };
}
