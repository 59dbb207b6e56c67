import {
  buildFix,
  buildFixes,
  getPosition,
} from '../../tests/support/positions';
import { getHeadingDeg, getSide } from './heading';

test('finds the heading of a straight walk', () => {
  const fixes = buildFixes({ speedMps: 1.4, durationSec: 15 });

  expect(getHeadingDeg(fixes)).toBeCloseTo(90);
});

test('has no heading while the position only drifts', () => {
  const fixes = buildFixes({ speedMps: 0.3, durationSec: 15 });

  expect(getHeadingDeg(fixes)).toBeUndefined();
});

test('has no heading just after a corner', () => {
  const fixes = [
    buildFix(0, 0),
    buildFix(8, 11),
    buildFix(15, 11, getPosition(11, 10)),
  ];

  expect(getHeadingDeg(fixes)).toBeUndefined();
});

test.each([
  [30, 5, 'ahead'],
  [10, 25, 'left'],
  [10, -25, 'right'],
  [-30, 5, undefined],
  [0, 4, undefined],
])(
  'heading east, %d m east and %d m north is on side %s',
  (eastM, northM, expectedSide) => {
    expect(getSide(buildFix(0, 0), 90, getPosition(eastM, northM))).toBe(
      expectedSide,
    );
  },
);
