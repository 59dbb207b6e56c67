import type { QueuedReport } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { Icon } from '../../src/web/Icon';
import { formatDateTime } from '../formatDateTime';
import { CATEGORY_LABELS } from '../labels';
import { formatRoute, type ConsoleRoute } from '../route';

interface Props {
  report: QueuedReport;
  route: ConsoleRoute;
}

export function QueueRow({ report, route }: Props): ReactElement {
  return (
    <li>
      <a
        className="row queue-row"
        href={formatRoute({ ...route, reportId: report.id })}
      >
        <span className="row-text">
          <span className="item-title">{report.episodeTitle}</span>
          <span className="muted single-line">{report.note || 'No note'}</span>
        </span>
        <span className="badge">{CATEGORY_LABELS[report.category]}</span>
        <span className="badge secondary">{report.language.toUpperCase()}</span>
        <time className="caption" dateTime={report.createdAt}>
          {formatDateTime(report.createdAt)}
        </time>
        <Icon name="chevronRight" />
      </a>
    </li>
  );
}
