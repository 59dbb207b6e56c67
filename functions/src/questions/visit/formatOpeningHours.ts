import { LOCALE_TAGS, type Language } from '@hereabouts/contracts';
import { MATCHERS } from '../languages/matchers';
import { getMonthName, getWeekdayName } from './calendarNames';

const WEEKDAYS = 'Mo Tu We Th Fr Sa Su'.split(' ');
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const PUBLIC_HOLIDAYS = 'PH';
const ALL_DAY = '00:00-24:00';

function createListSource(item: string): string {
  return `(?:${item})(?:,(?:${item}))*`;
}

function createRangeSource(names: readonly string[]): string {
  return `(?:${names.join('|')})(?:-(?:${names.join('|')}))?`;
}

const MONTH_LIST = createListSource(createRangeSource(MONTHS));
const DAY_LIST = createListSource(
  `${createRangeSource(WEEKDAYS)}|${PUBLIC_HOLIDAYS}`,
);
const TIME_LIST = createListSource(String.raw`\d\d?:\d\d-\d\d?:\d\d`);
const RULE = new RegExp(
  `^(?:(${MONTH_LIST}):? )?(?:(${DAY_LIST}) )?(?:(${TIME_LIST})|off|closed)$`,
);
/** A comma after a time starts another rule unless a further time follows. */
const RULE_SEPARATOR = /;|(?<=\d),(?=[A-Z])/;

function formatCalendarRange(range: string, language: Language): string {
  const { publicHolidays, formatDayRange } =
    MATCHERS[language].vocabulary.visit;
  if (range === PUBLIC_HOLIDAYS) {
    return publicHolidays;
  }
  const [first, last] = range
    .split('-')
    .map((name) =>
      MONTHS.includes(name)
        ? getMonthName(MONTHS.indexOf(name), language)
        : getWeekdayName(WEEKDAYS.indexOf(name), language),
    );
  return last ? formatDayRange(first, last) : first;
}

function formatTimes(range: string, language: Language): string {
  const { allDay, formatTimeRange } = MATCHERS[language].vocabulary.visit;
  const [start, end] = range
    .split('-')
    .map((time) => time.replace(/^0(?=\d)/, ''));
  return range === ALL_DAY ? allDay : formatTimeRange(start, end);
}

function formatRule(rule: string, language: Language): string | undefined {
  const match = RULE.exec(rule === '24/7' ? ALL_DAY : rule);
  if (!match) {
    return undefined;
  }
  const [, months, days, times] = match;
  const { everyDay, closed } = MATCHERS[language].vocabulary.visit;
  const formatList = (list: string, formatItem: typeof formatTimes): string =>
    new Intl.ListFormat(LOCALE_TAGS[language]).format(
      list.split(',').map((item) => formatItem(item, language)),
    );
  const monthText = months
    ? `${formatList(months, formatCalendarRange)}, `
    : '';
  const dayText = days ? formatList(days, formatCalendarRange) : everyDay;
  const timeText = times ? formatList(times, formatTimes) : closed;
  return `${monthText}${dayText} ${timeText}`;
}

/**
 * Puts an OpenStreetMap `opening_hours` value into words. Returns undefined if
 * any rule has other syntax than months, weekdays and times, because that rule
 * can override the others.
 */
export function formatOpeningHours(
  value: string,
  language: Language,
): string | undefined {
  const rules = value
    .replace(/\s*([,;-])\s*/g, '$1')
    .trim()
    .split(RULE_SEPARATOR)
    .filter((rule) => rule !== '')
    .map((rule) => formatRule(rule, language));
  return rules.length === 0 || rules.includes(undefined)
    ? undefined
    : rules.join('; ');
}
