import {
  LANGUAGE_NAMES,
  type QueuedReport,
  type ReportReview,
} from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { Icon } from '../../src/web/Icon';
import { StateBadge } from '../components/StateBadge';
import { formatDateTime } from '../formatDateTime';
import { CATEGORY_LABELS, REPORT_STATE_LABELS } from '../labels';

function describePlayback({
  versions,
  currentEpisodeId,
}: ReportReview): string {
  const current = versions.find(({ id }) => id === currentEpisodeId);
  return current
    ? `Version ${current.version} plays now.`
    : 'The episode no longer plays.';
}

function describeReport({ language, createdAt }: QueuedReport): string {
  return `${LANGUAGE_NAMES[language]} · Reported ${formatDateTime(createdAt)}`;
}

export function ReportSummary({
  review,
}: {
  review: ReportReview;
}): ReactElement {
  const { report, currentEpisodeId } = review;
  return (
    <>
      <div className="toolbar">
        <h1>{report.episodeTitle}</h1>
        <StateBadge state={report.state} />
        <span className="caption trailing">{describeReport(report)}</span>
      </div>
      <div className="card row">
        <span className="icon-tile accent">
          <Icon name="flag" />
        </span>
        <div className="row-text">
          <strong>{CATEGORY_LABELS[report.category]}</strong>
          {report.note ? (
            <blockquote className="multiline">{report.note}</blockquote>
          ) : (
            <p className="muted">The walker left no note.</p>
          )}
        </div>
      </div>
      {report.resolvedAt && (
        <p className="notice secondary" role="status">
          <Icon name="check" />
          {REPORT_STATE_LABELS[report.state]} on{' '}
          {formatDateTime(report.resolvedAt)}.{' '}
          {report.rejectionReason
            ? `Reason: ${report.rejectionReason}`
            : describePlayback(review)}
        </p>
      )}
      {report.state === 'open' && report.episodeId !== currentEpisodeId && (
        <p className="notice accent">
          <Icon name="alert" />
          This report is about version {report.episodeVersion}.{' '}
          {describePlayback(review)}
        </p>
      )}
    </>
  );
}
