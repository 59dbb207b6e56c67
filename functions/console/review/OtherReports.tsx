import type { QueuedReport } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { Icon } from '../../src/web/Icon';
import { StateBadge } from '../components/StateBadge';
import { formatDateTime } from '../formatDateTime';
import { CATEGORY_LABELS } from '../labels';
import { formatRoute, type ConsoleRoute } from '../route';

interface Props {
  reports: QueuedReport[];
  route: ConsoleRoute;
}

export function OtherReports({ reports, route }: Props): ReactElement {
  return (
    <section className="stack" aria-label="Other reports">
      <h2>Other reports</h2>
      <ul className="card divided">
        {reports.length === 0 && (
          <li className="row muted">
            This is the only report on this episode.
          </li>
        )}
        {reports.map((report) => (
          <li key={report.id}>
            <a
              className="row"
              href={formatRoute({ ...route, reportId: report.id })}
            >
              <span className="row-text">
                <strong>{CATEGORY_LABELS[report.category]}</strong>
                {report.note}
                <span className="caption">
                  Version {report.episodeVersion} ·{' '}
                  {formatDateTime(report.createdAt)}
                </span>
              </span>
              <StateBadge state={report.state} />
              <Icon name="chevronRight" />
            </a>
          </li>
        ))}
      </ul>
    </section>
  );
}
