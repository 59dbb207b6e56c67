import { buildPlace } from '../../tests/support/builders';
import { buildFixes, buildTrack } from '../../tests/support/positions';
import { getTriggerRadiusM, isOnFoot } from './trigger';

test.each([
  [10_000, 40],
  [10_001, 80],
])('gives a place of %d m² a radius of %d m', (areaM2, expectedRadiusM) => {
  expect(getTriggerRadiusM(buildPlace({ areaM2 }))).toBe(expectedRadiusM);
});

test.each([
  [9.9, true],
  [10.1, false],
])('treats %d km/h as on foot: %s', (speedKmh, isExpected) => {
  const fixes = buildFixes({ speedMps: speedKmh / 3.6, durationSec: 20 });

  expect(isOnFoot(buildTrack(fixes))).toBe(isExpected);
});

test.each([
  [30, false],
  [40, true],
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
