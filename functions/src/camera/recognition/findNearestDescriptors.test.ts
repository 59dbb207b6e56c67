import { expect, test } from 'vitest';
import { DESCRIPTOR_BYTES } from './extractFeatures';
import { findNearestDescriptors } from './findNearestDescriptors';

/** One descriptor per byte value, filled with that value. */
function buildDescriptors(...byteValues) {
  return Buffer.concat(
    byteValues.map((value) => Buffer.alloc(DESCRIPTOR_BYTES, value)),
  );
}

test('finds the nearest target and its ratio to the second nearest', () => {
  const targets = buildDescriptors(
    0b11111111,
    0b10000000,
    0b11111100,
    0b00001111,
  );

  expect(findNearestDescriptors(buildDescriptors(0), targets)).toEqual([
    { sourceIndex: 0, targetIndex: 1, distanceRatio: 1 / 4 },
  ]);
});

test('compares the last byte of a descriptor', () => {
  const targets = buildDescriptors(0, 0);
  targets[DESCRIPTOR_BYTES - 1] = 1;

  expect(findNearestDescriptors(buildDescriptors(0), targets)).toMatchObject([
    { targetIndex: 1 },
  ]);
});

test('finds nothing among fewer than two targets', () => {
  expect(
    findNearestDescriptors(buildDescriptors(0), buildDescriptors(0)),
  ).toEqual([]);
});
