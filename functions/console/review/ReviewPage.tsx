import type { ReactElement } from 'react';
import { Icon } from '../../src/web/Icon';
import { QueryContent } from '../components/QueryContent';
import { formatRoute, type ConsoleRoute } from '../route';
import { useQuery } from '../useQuery';
import { ReviewWorkspace } from './ReviewWorkspace';

interface Props {
  route: ConsoleRoute;
  reportId: string;
}

export function ReviewPage({ route, reportId }: Props): ReactElement {
  const query = useQuery('getReportReview', { reportId });
  return (
    <>
      <a
        className="text-button back-link"
        href={formatRoute({ ...route, reportId: undefined })}
      >
        <Icon name="chevronLeft" />
        Reports
      </a>
      <QueryContent query={query}>
        {(review) => (
          <ReviewWorkspace
            review={review}
            route={route}
            onReload={query.refetchQuery}
          />
        )}
      </QueryContent>
    </>
  );
}
