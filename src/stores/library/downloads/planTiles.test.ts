import { addOffset, getBounds, listTiles } from '@hereabouts/contracts';
import { planTiles } from './planTiles';

const START = { lat: 48.85, lon: 2.35 };

function planDiagonalRoute(sideM) {
  const stops = [START, addOffset(START, { eastM: sideM, northM: sideM })];
  return planTiles(stops, stops);
}

function getMaxZoom(tiles, eastM, northM) {
  const bounds = getBounds([addOffset(START, { eastM, northM })]);
  const coveringTiles = tiles.filter(({ z, x, y }) =>
    listTiles(bounds, z).some((tile) => tile.x === x && tile.y === y),
  );
  return Math.max(...coveringTiles.map(({ z }) => z));
}

test('covers the whole bounds of a town route at zoom 17', () => {
  expect(getMaxZoom(planDiagonalRoute(2000), 2000, 0)).toBe(17);
});

test('keeps zoom 17 along the line of a long route', () => {
  expect(getMaxZoom(planDiagonalRoute(10_000), 5000, 5000)).toBe(17);
});

test('lowers the zoom away from the line of a long route', () => {
  expect(getMaxZoom(planDiagonalRoute(10_000), 10_000, 0)).toBe(15);
});

test('keeps zoom 17 at the stops of a route across countries', () => {
  expect(getMaxZoom(planDiagonalRoute(1_000_000), 0, 0)).toBe(17);
});

test('bounds the tile count of a route around the world', () => {
  const stops = Array.from({ length: 25 }, (_, index) => ({
    lat: index % 2 === 0 ? 60 : -50,
    lon: index * 14 - 170,
  }));

  expect(planTiles(stops, stops).length).toBeLessThan(1600);
});
