import type { TileCoordinate } from '@hereabouts/contracts';
import { listTileImages } from './listTileImages';

const VIEWPORT = {
  center: { lat: 50.1, lon: 8.1 },
  zoom: 16,
  width: 390,
  height: 300,
};

function getImage(tile: TileCoordinate) {
  return {
    tile,
    uri: `${tile.z}/${tile.x}/${tile.y}`,
    colorScheme: 'light' as const,
  };
}

function getNoImage() {
  return undefined;
}

function listZooms(images: { tile: TileCoordinate }[]) {
  return [...new Set(images.map(({ tile }) => tile.z))];
}

test('keeps the previous zoom beneath tiles that are still loading', () => {
  const images = listTileImages(VIEWPORT, 16, getImage, (tile) =>
    tile.z === 15 ? getImage(tile) : undefined,
  );

  expect(listZooms(images)).toEqual([15, 16]);
});

test('drops the other zooms once all tiles have loaded', () => {
  expect(listZooms(listTileImages(VIEWPORT, 16, getImage, getImage))).toEqual([
    16,
  ]);
});

test('keeps loaded tiles that are no longer available', () => {
  expect(listZooms(listTileImages(VIEWPORT, 16, getNoImage, getImage))).toEqual(
    [16],
  );
});

test('draws a shared lower-zoom download once, enlarged', () => {
  const getDownload = ({ x, y }: TileCoordinate) =>
    getImage({ z: 10, x: x >> 6, y: y >> 6 });

  expect(listTileImages(VIEWPORT, 16, getDownload, getNoImage)).toMatchObject([
    { frame: { width: 256 * 64 } },
  ]);
});
