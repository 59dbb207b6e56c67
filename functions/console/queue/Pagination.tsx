import type { ReactElement } from 'react';
import { Icon } from '../../src/web/Icon';
import { formatRoute, type ConsoleRoute } from '../route';

interface Props {
  route: ConsoleRoute;
  totalCount: number;
  nextCursor?: string;
}

export function Pagination({
  route,
  totalCount,
  nextCursor,
}: Props): ReactElement {
  const { cursors } = route;
  return (
    <nav className="toolbar" aria-label="Pages">
      <span className="caption">
        Page {cursors.length + 1} · {totalCount}{' '}
        {totalCount === 1 ? 'report' : 'reports'} in all
      </span>
      <span className="toolbar trailing">
        {cursors.length > 0 && (
          <a
            className="button"
            href={formatRoute({ ...route, cursors: cursors.slice(0, -1) })}
          >
            <Icon name="chevronLeft" />
            Previous page
          </a>
        )}
        {nextCursor && (
          <a
            className="button"
            href={formatRoute({ ...route, cursors: [...cursors, nextCursor] })}
          >
            Next page
            <Icon name="chevronRight" />
          </a>
        )}
      </span>
    </nav>
  );
}
