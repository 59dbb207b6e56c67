import { LOCALE_TAGS, type Language } from '@hereabouts/contracts';

/** This year starts on a Monday. */
const REFERENCE_YEAR = 2024;

/** `weekdayIndex` is 0 for Monday. */
export function getWeekdayName(
  weekdayIndex: number,
  language: Language,
): string {
  return new Date(REFERENCE_YEAR, 0, 1 + weekdayIndex).toLocaleDateString(
    LOCALE_TAGS[language],
    { weekday: 'long' },
  );
}

/** `monthIndex` is 0 for January. */
export function getMonthName(monthIndex: number, language: Language): string {
  return new Date(REFERENCE_YEAR, monthIndex).toLocaleDateString(
    LOCALE_TAGS[language],
    { month: 'long' },
  );
}
