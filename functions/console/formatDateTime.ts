import { LOCALE_TAGS } from '@hereabouts/contracts';

export function formatDateTime(isoTime: string): string {
  return new Date(isoTime).toLocaleString(LOCALE_TAGS.en, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
}
