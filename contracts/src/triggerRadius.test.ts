import { expect, test } from 'vitest';
import { buildPlace } from '../../tests/support/builders';
import { getTriggerRadiusM } from './triggerRadius';

test.each([
  [10_000, 40],
  [10_001, 80],
])('gives a place of %d m² a radius of %d m', (areaM2, expectedRadiusM) => {
  expect(getTriggerRadiusM(buildPlace({ areaM2 }))).toBe(expectedRadiusM);
});
