import type { StatementValue } from '../../places/placeSources';
import {
  getExactYear,
  type Period,
  type PeriodModifier,
  type SinglePeriod,
} from './period';

const MODIFIER_PREFIXES: [RegExp, PeriodModifier][] = [
  [/^(~|ca?\.|circa) ?/, 'around'],
  [/^before /, 'before'],
  [/^after /, 'after'],
  [/^early /, 'early'],
  [/^mid[ -]/, 'mid'],
  [/^late /, 'late'],
];
const BCE_SUFFIX = / ?b\.?c\.?e?$/;

/** The first group of each pattern is the value. */
const UNIT_PATTERNS: [RegExp, SinglePeriod['unit']][] = [
  [/^c([1-9]\d?)$/, 'century'],
  [/^(\d{2,3}0)s$/, 'decade'],
  [/^(\d{3,4})(?:-(?:0[1-9]|1[0-2])(?:-\d\d)?)?$/, 'year'],
  [/^\d\d?[-./]\d\d?[-./](\d{4})$/, 'year'],
];

function parseSinglePeriod(text: string): SinglePeriod | undefined {
  const [prefix = '', modifier] =
    MODIFIER_PREFIXES.find(([pattern]) => pattern.test(text)) ?? [];
  const signedDate = text.replace(prefix, '');
  const date = signedDate.replace(BCE_SUFFIX, '').replace(/^-/, '');
  const isBce = date !== signedDate;
  // Without an era, a two-digit year such as `85` is probably abbreviated.
  const paddedDate = isBce && /^\d+$/.test(date) ? date.padStart(4, '0') : date;
  for (const [pattern, unit] of UNIT_PATTERNS) {
    const value = Number(pattern.exec(paddedDate)?.[1]);
    if (value > 0) {
      return { unit, value, isBce, modifier };
    }
  }
  return undefined;
}

function parseRange(text: string): Period | undefined {
  const separator = text.includes('..') ? '..' : /[-–]/;
  const [start, end = ''] = text.split(separator).map((part) => part.trim());
  const startYear = getExactYear(parseSinglePeriod(start));
  const fullEnd = end.length === 2 ? start.slice(0, 2) + end : end;
  const endYear = getExactYear(parseSinglePeriod(fullEnd));
  return startYear && endYear && startYear < endYear
    ? { unit: 'range', startYear, endYear }
    : undefined;
}

/** Parses one value of an OpenStreetMap date tag such as `start_date`. */
export function parseDateTag(value: string): Period | undefined {
  const text = value.trim().toLowerCase();
  return parseSinglePeriod(text) ?? parseRange(text);
}

export function convertTimeToPeriod({
  year,
  precision,
  isApproximate,
}: Extract<StatementValue, { type: 'time' }>): Period {
  const absoluteYear = Math.abs(year);
  const values = {
    year: absoluteYear,
    decade: Math.floor(absoluteYear / 10) * 10,
    century: Math.ceil(absoluteYear / 100),
    millennium: Math.ceil(absoluteYear / 1000),
  };
  return {
    unit: precision,
    value: values[precision],
    isBce: year < 0,
    modifier: isApproximate ? 'around' : undefined,
  };
}
