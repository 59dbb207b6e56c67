import { joinSentences, type ReportReview } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { Icon } from '../../src/web/Icon';
import { StateBadge } from '../components/StateBadge';
import { CATEGORY_LABELS, formatTime, STATUS_LABELS } from '../labels';
import { formatRoute, type ConsoleRoute } from '../route';

interface Props {
  review: ReportReview;
  route: ConsoleRoute;
}

export function EpisodeHistory({ review, route }: Props): ReactElement {
  const { otherReports, versions, currentEpisodeId } = review;
  return (
    <>
      <section className="stack" aria-label="Other reports">
        <h2>Other reports</h2>
        <ul className="card divided">
          {otherReports.length === 0 && (
            <li className="row muted">
              This is the only report on this episode.
            </li>
          )}
          {otherReports.map((report) => (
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
                    {formatTime(report.createdAt)}
                  </span>
                </span>
                <StateBadge state={report.state} />
                <Icon name="chevronRight" />
              </a>
            </li>
          ))}
        </ul>
      </section>
      <section className="stack" aria-label="Version history">
        <h2>Version history</h2>
        <div className="card divided">
          {versions.map((episode) => (
            <details key={episode.id}>
              <summary className="row">
                <span className="row-text">
                  <strong>Version {episode.version}</strong>
                  <span className="caption">
                    {STATUS_LABELS[episode.status]} · Created{' '}
                    {formatTime(episode.createdAt)}
                  </span>
                </span>
                {episode.id === currentEpisodeId && (
                  <span className="badge secondary">Plays now</span>
                )}
                <Icon name="chevronDown" />
              </summary>
              <p className="row" lang={episode.language}>
                {joinSentences(episode.sentences)}
              </p>
            </details>
          ))}
        </div>
      </section>
    </>
  );
}
