import { addOffset, encodePath, getOffset } from '@hereabouts/contracts';
import { buildPlace } from '../../../tests/support/builders';
import { movePlaceTowardsPath } from './movePlaceTowardsPath';

const center = buildPlace();
const path = [addOffset(center, { eastM: 300, northM: 20 })];

function buildStreet(lengthM: number) {
  const ends = [-lengthM / 2, lengthM / 2].map((eastM) =>
    addOffset(center, { eastM, northM: 0 }),
  );
  return buildPlace({ outline: [encodePath(ends)] });
}

test('moves a long street to its point beside the path', () => {
  const place = movePlaceTowardsPath(buildStreet(1000), path);

  expect(getOffset(center, place).eastM).toBeCloseTo(300, -1);
});

test('keeps the centre of a short street', () => {
  const street = buildStreet(100);

  expect(movePlaceTowardsPath(street, path)).toBe(street);
});

test('keeps the centre without a path', () => {
  const street = buildStreet(1000);

  expect(movePlaceTowardsPath(street, [])).toBe(street);
});
