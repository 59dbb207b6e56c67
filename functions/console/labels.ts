import type { Episode, QueuedReport } from '@hereabouts/contracts';

export const REPORT_STATE_LABELS: Record<QueuedReport['state'], string> = {
  open: 'Open',
  confirmed: 'Confirmed',
  rejected: 'Rejected',
};

export const CATEGORY_LABELS: Record<QueuedReport['category'], string> = {
  factWrong: 'A fact is wrong',
  wrongPlace: 'Wrong place',
  translation: 'Translation',
  other: 'Other',
};

export const EPISODE_STATUS_LABELS: Record<Episode['status'], string> = {
  draft: 'Draft',
  published: 'Published',
  underReview: 'Under review',
  corrected: 'Corrected',
  withdrawn: 'Withdrawn',
};
