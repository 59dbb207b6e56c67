import {
  formatBytes,
  formatDistance,
  formatDuration,
  formatNumber,
  languageSchema,
} from '@hereabouts/contracts';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDateTime } from '../i18n/format';

interface Formatters {
  formatBytes(byteCount: number): string;
  formatDate(isoTime: string): string;
  formatDateTime(isoTime: string): string;
  formatDistance(distanceM: number): string;
  formatDuration(durationMinutes: number): string;
  formatNumber(value: number): string;
}

/** The formatters, bound to the interface language. */
export function useFormat(): Formatters {
  const language = languageSchema.parse(useTranslation().i18n.language);
  return {
    formatBytes: (byteCount) => formatBytes(byteCount, language),
    formatDate: (isoTime) => formatDate(isoTime, language),
    formatDateTime: (isoTime) => formatDateTime(isoTime, language),
    formatDistance: (distanceM) => formatDistance(distanceM, language),
    formatDuration: (minutes) => formatDuration(minutes, language),
    formatNumber: (value) => formatNumber(value, language),
  };
}
