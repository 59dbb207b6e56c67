import { buildFix, buildFixes } from '../../tests/support/positions';
import { getSpeedMps, isAtVehicleSpeed, trimToSpeedWindow } from './speed';

test.each([undefined, -1, 0])(
  'counts a first fix with reported speed %s as standing',
  (speedMps) => {
    expect(getSpeedMps([buildFix(0, 0, { speedMps })])).toBe(0);
  },
);

test('uses a positive reported speed until the window is full', () => {
  expect(getSpeedMps([buildFix(0, 0, { speedMps: 12 })])).toBe(12);
});

test('ignores the reported speed once the window is full', () => {
  const fixes = [buildFix(0, 0), buildFix(15, 21, { speedMps: 12 })];

  expect(getSpeedMps(fixes)).toBeCloseTo(1.4);
});

test('measures only the last 15 s', () => {
  const fixes = buildFixes(
    { speedMps: 10, durationSec: 30 },
    { speedMps: 1, durationSec: 15 },
  );

  expect(getSpeedMps(trimToSpeedWindow(fixes))).toBeCloseTo(1);
});

test('does not take jitter between the first fixes for a vehicle', () => {
  expect(isAtVehicleSpeed([buildFix(0, 0), buildFix(1, 9)])).toBe(false);
});
