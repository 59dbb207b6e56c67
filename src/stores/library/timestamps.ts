import type { Clock } from '../../services/system';

export function getTimestamp(clock: Clock): string {
  return new Date(clock.getTimeMs()).toISOString();
}

export function sortNewestFirst<Value>(
  values: readonly Value[],
  getValueTimestamp: (value: Value) => string,
): Value[] {
  return values
    .map((value) => ({ value, timeMs: Date.parse(getValueTimestamp(value)) }))
    .sort((left, right) => right.timeMs - left.timeMs)
    .map(({ value }) => value);
}
