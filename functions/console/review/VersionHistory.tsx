import { joinSentences, type ReportReview } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { Icon } from '../../src/web/Icon';
import { formatDateTime } from '../formatDateTime';
import { EPISODE_STATUS_LABELS } from '../labels';

export function VersionHistory({
  review,
}: {
  review: ReportReview;
}): ReactElement {
  const { versions, currentEpisodeId } = review;
  return (
    <section className="stack" aria-label="Version history">
      <h2>Version history</h2>
      <div className="card divided">
        {versions.map((episode) => (
          <details key={episode.id}>
            <summary className="row">
              <span className="row-text">
                <strong>Version {episode.version}</strong>
                <span className="caption">
                  {EPISODE_STATUS_LABELS[episode.status]} · Created{' '}
                  {formatDateTime(episode.createdAt)}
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
  );
}
