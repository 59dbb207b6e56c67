import { LOCALE_TAGS, type Language } from './language';

const NO_BREAK_SPACE = '\u00a0';

/** Hermes formats `Intl` units differently on Android and iOS. */
const UNIT_SYMBOLS: Record<
  Language,
  { hour: string; minute: string; megabyte: string }
> = {
  en: { hour: 'h', minute: 'min', megabyte: 'MB' },
  nb: { hour: 't', minute: 'min', megabyte: 'MB' },
  de: { hour: 'Std.', minute: 'Min.', megabyte: 'MB' },
  fr: { hour: 'h', minute: 'min', megabyte: 'Mo' },
  es: { hour: 'h', minute: 'min', megabyte: 'MB' },
};

export function formatNumber(
  value: number,
  language: Language,
  maximumFractionDigits = 2,
): string {
  return value.toLocaleString(LOCALE_TAGS[language], { maximumFractionDigits });
}

function formatQuantity(
  value: number,
  unit: string,
  language: Language,
): string {
  return formatNumber(value, language, 1) + NO_BREAK_SPACE + unit;
}

/** `35 m`, `620 m` or `2.1 km`. Finer steps would only show GPS noise. */
export function formatDistance(distanceM: number, language: Language): string {
  const stepM = distanceM < 100 ? 5 : 10;
  const roundedM = Math.round(distanceM / stepM) * stepM;
  return roundedM < 1000
    ? formatQuantity(roundedM, 'm', language)
    : formatQuantity(roundedM / 1000, 'km', language);
}

/** `48 min`, `2 h` or `1 h 12 min`; at least one minute. */
export function formatDuration(
  durationMinutes: number,
  language: Language,
): string {
  const { hour, minute } = UNIT_SYMBOLS[language];
  const totalMinutes = Math.max(1, Math.round(durationMinutes));
  return [
    { value: Math.floor(totalMinutes / 60), unit: hour },
    { value: totalMinutes % 60, unit: minute },
  ]
    .filter(({ value }) => value > 0)
    .map(({ value, unit }) => formatQuantity(value, unit, language))
    .join(NO_BREAK_SPACE);
}

/** Rounded to one decimal; at least 0.1 unless `byteCount` is 0. */
export function getMegabytes(byteCount: number): number {
  return byteCount > 0 ? Math.max(1, Math.round(byteCount / 100_000)) / 10 : 0;
}

/** `2.3 MB`. */
export function formatBytes(byteCount: number, language: Language): string {
  const megabytes = getMegabytes(byteCount);
  return formatQuantity(megabytes, UNIT_SYMBOLS[language].megabyte, language);
}
