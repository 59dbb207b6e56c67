import { LOCALE_TAGS, SECOND_MS, type Language } from '@hereabouts/contracts';

/** `1:09`, for a playback position or a countdown. */
export function formatClockTime(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** `8 January 2027`, in the phone's time zone. */
export function formatDate(isoTime: string, language: Language): string {
  return new Date(isoTime).toLocaleDateString(LOCALE_TAGS[language], {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}

/** `Friday 8 January, 14:05`, in the phone's time zone. */
export function formatDateTime(isoTime: string, language: Language): string {
  const date = new Date(isoTime);
  const day = date.toLocaleDateString(LOCALE_TAGS[language], {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
  const time = date.toLocaleTimeString(LOCALE_TAGS[language], {
    hour: '2-digit',
    minute: '2-digit',
  });
  return `${day[0].toUpperCase()}${day.slice(1)}, ${time}`;
}

/** `Palace · Germany`. Omits absent and empty parts. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
