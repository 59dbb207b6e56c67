import {
  buildFix,
  buildFixes,
  buildTrack,
} from '../../tests/support/positions';
import { getLastFix, isAccurateFix } from './fixFilter';
import { isOnFoot } from './trigger';

const walkingFixes = buildFixes({ speedMps: 1.4, durationSec: 20 });

test.each([
  [50, true],
  [51, false],
])('treats an accuracy of %d m as usable: %s', (accuracyM, isExpected) => {
  expect(isAccurateFix(buildFix(0, 0, { accuracyM }))).toBe(isExpected);
});

test('rejects a single fix 500 m away', () => {
  const track = buildTrack([...walkingFixes, buildFix(21, 530)]);

  expect(getLastFix(track)).toBe(walkingFixes[20]);
});

test('rejects outliers that disagree with each other', () => {
  const outliers = [buildFix(21, 500), buildFix(22, -700), buildFix(23, 900)];

  const track = buildTrack([...walkingFixes, ...outliers]);

  expect(getLastFix(track)).toBe(walkingFixes[20]);
});

describe.each([
  ['a sudden jump', 21],
  ['a metro ride without fixes', 200],
  ['a step back of the system clock', -3600],
])('after %s', (_description, timeSec) => {
  const newFixes = [0, 1, 2].map((index) => buildFix(timeSec + index, 2000));
  const track = buildTrack([...walkingFixes, ...newFixes]);

  test('accepts the third consistent fix', () => {
    expect(getLastFix(track)).toBe(newFixes[2]);
  });

  test('lets places trigger at once', () => {
    expect(isOnFoot(track)).toBe(true);
  });
});

test('follows a vehicle whose first fixes report no speed', () => {
  const fixes = buildFixes({ speedMps: 30, durationSec: 10 });

  expect(getLastFix(buildTrack(fixes))).toBe(fixes[10]);
});
