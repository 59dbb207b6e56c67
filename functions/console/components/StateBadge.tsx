import type { QueuedReport } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { REPORT_STATE_LABELS } from '../labels';

const TONES = { open: 'accent', confirmed: 'secondary', rejected: 'danger' };

export function StateBadge({
  state,
}: Pick<QueuedReport, 'state'>): ReactElement {
  return (
    <span className={`badge ${TONES[state]}`}>
      {REPORT_STATE_LABELS[state]}
    </span>
  );
}
