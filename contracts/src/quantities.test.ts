import { expect, test } from 'vitest';
import { formatBytes, formatDistance, formatDuration } from './quantities';

test.each([
  [33, '35\u00a0m'],
  [617, '620\u00a0m'],
  [997, '1\u00a0km'],
  [2140, '2.1\u00a0km'],
])('formats a distance of %d m as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM, 'en')).toBe(expected);
});

test('uses the decimal separator of the language', () => {
  expect(formatDistance(2140, 'de')).toBe('2,1\u00a0km');
});

test.each([
  [0.2, '1\u00a0min'],
  [59.7, '1\u00a0h'],
  [72, '1\u00a0h\u00a012\u00a0min'],
])('formats a duration of %d minutes as %s', (durationMinutes, expected) => {
  expect(formatDuration(durationMinutes, 'en')).toBe(expected);
});

test.each([
  [0, '0\u00a0Mo'],
  [900, '0,1\u00a0Mo'],
  [2_340_000, '2,3\u00a0Mo'],
])('formats %d bytes in French as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount, 'fr')).toBe(expected);
});
