export type PeriodModifier =
  'around' | 'before' | 'after' | 'early' | 'mid' | 'late';

/** A date at the precision that its source states. */
export type Period =
  | { unit: 'range'; startYear: number; endYear: number }
  | {
      unit: 'year' | 'decade' | 'century' | 'millennium';
      /** The year, the decade's first year, or the ordinal number. */
      value: number;
      isBce: boolean;
      modifier?: PeriodModifier;
    };

export type SinglePeriod = Exclude<Period, { unit: 'range' }>;

export function getExactYear(period: Period | undefined): number | undefined {
  return period?.unit === 'year' && !period.isBce && !period.modifier
    ? period.value
    : undefined;
}

export function formatRomanNumeral(value: number): string {
  const units = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];
  const tens = ['', 'X', 'XX', 'XXX', 'XL', 'L', 'LX', 'LXX', 'LXXX', 'XC'];
  return value < 100
    ? tens[Math.floor(value / 10)] + units[value % 10]
    : String(value);
}
