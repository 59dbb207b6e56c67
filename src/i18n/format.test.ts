import {
  formatClockTime,
  formatDate,
  formatDateTime,
  joinDetails,
} from './format';

const LOCAL_TIME = new Date(2027, 0, 8, 14, 5).toISOString();

test.each([
  [-500, '0:00'],
  [69_900, '1:09'],
])('formats a clock time of %d ms as %s', (durationMs, expected) => {
  expect(formatClockTime(durationMs)).toBe(expected);
});

test('formats a date in the language', () => {
  expect(formatDate(LOCAL_TIME, 'de')).toBe('8. Januar 2027');
});

test('capitalizes the weekday of a date and time', () => {
  expect(formatDateTime(LOCAL_TIME, 'fr')).toBe('Vendredi 8 janvier, 14:05');
});

test('omits absent details', () => {
  expect(joinDetails('Palace', undefined, false, 'Germany')).toBe(
    'Palace · Germany',
  );
});
