import { expect, test } from 'vitest';
import {
  createInsets,
  fitViewport,
  getAncestorFrame,
  listViewportTiles,
  projectToViewport,
} from './viewport';

const SIZE = { width: 400, height: 300 };
const INSETS = createInsets(20);
const NORTH = { lat: 50.01, lon: 8 };
const SOUTH = { lat: 50, lon: 8 };

test('fits positions exactly between unequal insets', () => {
  const viewport = fitViewport(
    [NORTH, SOUTH],
    SIZE,
    { ...INSETS, top: 90 },
    17,
  );

  const offsets = [NORTH, SOUTH].map((position) =>
    Math.round(projectToViewport(position, viewport).y),
  );

  expect(offsets).toEqual([90, 280]);
});

test('shows a single position at the maximum zoom', () => {
  expect(fitViewport([NORTH], SIZE, INSETS, 17).zoom).toBe(17);
});

test('fits a walk across the antimeridian at street level', () => {
  const positions = [
    { lat: -16.8, lon: 179.999 },
    { lat: -16.8, lon: -179.999 },
  ];

  expect(fitViewport(positions, SIZE, INSETS, 17).zoom).toBe(17);
});

test('wraps tile columns at the antimeridian', () => {
  const tiles = listViewportTiles({
    center: { lat: 0, lon: 180 },
    zoom: 4,
    ...SIZE,
  });

  expect(new Set(tiles.map(({ tile }) => tile.x))).toEqual(new Set([15, 0]));
});

test('leaves no gap between tiles at a fractional zoom', () => {
  const [first, second] = listViewportTiles({
    center: NORTH,
    zoom: 15.37,
    ...SIZE,
  });

  expect(second.frame.left).toBe(first.frame.left + first.frame.width);
});

test('extends the frame of a tile to that of its ancestor', () => {
  const frame = { left: 0, top: 0, width: 100, height: 100 };

  expect(getAncestorFrame({ z: 5, x: 9, y: 11 }, frame, 3)).toEqual({
    left: -100,
    top: -300,
    width: 400,
    height: 400,
  });
});
