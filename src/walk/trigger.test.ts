import {
  buildFix,
  buildFixes,
  buildTrack,
} from '../../tests/support/positions';
import { isOnFoot } from './trigger';

test.each([
  [9.9, true],
  [10.1, false],
])('treats %d km/h as on foot: %s', (speedKmh, isExpected) => {
  const fixes = buildFixes({ speedMps: speedKmh / 3.6, durationSec: 20 });

  expect(isOnFoot(buildTrack(fixes))).toBe(isExpected);
});

test.each([
  [30, false],
  [45, true],
])(
  'treats a stop of %d s after 40 km/h as on foot: %s',
  (durationSec, isExpected) => {
    const fixes = buildFixes(
      { speedMps: 11, durationSec: 30 },
      { speedMps: 0, durationSec },
    );

    expect(isOnFoot(buildTrack(fixes))).toBe(isExpected);
  },
);

test('treats a stop after slow traffic as part of the ride', () => {
  const fixes = buildFixes(
    { speedMps: 11, durationSec: 30 },
    { speedMps: 4, durationSec: 60 },
    { speedMps: 0, durationSec: 20 },
  );

  expect(isOnFoot(buildTrack(fixes))).toBe(false);
});

test.each([
  [40, false],
  [300, true],
])(
  'treats a ride followed by %d s without fixes as over: %s',
  (gapSec, isExpected) => {
    const fixes = buildFixes({ speedMps: 10, durationSec: 30 });

    const track = buildTrack([...fixes, buildFix(30 + gapSec, 310)]);

    expect(isOnFoot(track)).toBe(isExpected);
  },
);
