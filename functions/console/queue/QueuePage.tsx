import type { ReactElement } from 'react';
import { QueryContent } from '../components/QueryContent';
import type { ConsoleRoute } from '../route';
import { useQuery } from '../useQuery';
import { EmptyQueue } from './EmptyQueue';
import { Pagination } from './Pagination';
import { QueueFilters } from './QueueFilters';
import { QueueRow } from './QueueRow';

export function QueuePage({ route }: { route: ConsoleRoute }): ReactElement {
  const query = useQuery('listReportQueue', {
    state: route.state,
    language: route.language,
    cursor: route.cursors.at(-1),
  });
  return (
    <>
      <h1>Reports</h1>
      {query.errorCode !== 'permissionDenied' && <QueueFilters route={route} />}
      <QueryContent query={query}>
        {({ reports, totalCount, nextCursor }) => (
          <>
            {reports.length === 0 ? (
              <EmptyQueue route={route} />
            ) : (
              <ul className="card divided" aria-label="Reports">
                {reports.map((report) => (
                  <QueueRow key={report.id} report={report} route={route} />
                ))}
              </ul>
            )}
            {totalCount > 0 && (
              <Pagination
                route={route}
                totalCount={totalCount}
                nextCursor={nextCursor}
              />
            )}
          </>
        )}
      </QueryContent>
    </>
  );
}
