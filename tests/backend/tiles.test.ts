import {
  DAY_MS,
  formatTileUrl,
  getBounds,
  listTiles,
  PALETTES,
  type TileCoordinate,
} from '@hereabouts/contracts';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createTestUser } from '../../dev/testUsers';
import { renderStaticMap } from '../../functions/src/maps/renderStaticMap';
import { createTileToken } from '../../functions/src/maps/tileToken';
import { setUpBackend } from '../support/backend';
import { PROVIDER_FAULTS, runWithFault } from '../support/providerFaults';

const backend = await setUpBackend();
const { dependencies, providerServer } = backend;
const { api } = await createTestUser(backend);
const { urlTemplates } = await api.callFunction('getTileAccess', {});
const { path } = providerServer.tour;
const [riverTile] = listTiles(getBounds([path[0]]), 15);

function fetchTile(tile: TileCoordinate, urlTemplate = urlTemplates.light) {
  return fetch(formatTileUrl(urlTemplate, tile));
}

async function listColors(png: Buffer | ArrayBuffer) {
  const pixels = await sharp(png).removeAlpha().raw().toBuffer();
  const colors = new Set(pixels.toString('hex').toUpperCase().match(/.{6}/g));
  return [...colors].map((color) => `#${color}`);
}

test('serves a tile as a 512 px PNG', async () => {
  const response = await fetchTile(riverTile);

  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({
    format: 'png',
    width: 512,
    height: 512,
  });
});

test.each(['light', 'dark'] as const)(
  'draws water, streets and buildings in the %s style',
  async (colorScheme) => {
    const { mapWater, mapStreet, mapBuilding } = PALETTES[colorScheme];

    const response = await fetchTile(riverTile, urlTemplates[colorScheme]);

    expect(await listColors(await response.arrayBuffer())).toEqual(
      expect.arrayContaining([mapWater, mapStreet, mapBuilding]),
    );
  },
);

test('draws plain land where the provider has no data', async () => {
  const response = await fetchTile({ z: 14, x: 1, y: 1 });

  expect(await listColors(await response.arrayBuffer())).toEqual([
    PALETTES.light.mapLand,
  ]);
});

test('lets any cache keep a tile for a week', async () => {
  const { headers } = await fetchTile(riverTile);

  expect(headers.get('Cache-Control')).toBe(
    'public, max-age=604800, immutable',
  );
});

test('fetches a vector tile once for all raster tiles inside it', async () => {
  await Promise.all([8, 9, 10].map((x) => fetchTile({ z: 16, x, y: 8 })));

  expect(
    providerServer.requests.filter(({ url }) => url.endsWith('/14/2/2.pbf')),
  ).toHaveLength(1);
});

test.each([
  { z: 19, x: 0, y: 0 },
  { z: 1, x: 0, y: 0 },
  { z: 3, x: 8, y: 0 },
  { z: 3, x: 0, y: -1 },
  { z: 3, x: 0.5, y: 0 },
])('refuses the coordinate $z/$x/$y', async (tile) => {
  expect((await fetchTile(tile)).status).toBe(400);
});

test('refuses a request without a token', async () => {
  const [urlTemplate] = urlTemplates.light.split('?');

  expect((await fetchTile(riverTile, urlTemplate)).status).toBe(403);
});

test('refuses an expired token and says how to renew it', async () => {
  const { token } = createTileToken(
    dependencies.config,
    Date.now() - 15 * DAY_MS,
  );

  const response = await fetchTile(
    riverTile,
    urlTemplates.light.replace(/token=.*/, `token=${token}`),
  );

  expect([response.status, await response.text()]).toEqual([
    403,
    expect.stringMatching(/expired.*getTileAccess/),
  ]);
});

test.each(PROVIDER_FAULTS)(
  'refuses a tile only while the provider %s',
  async (description, fault) => {
    const x = PROVIDER_FAULTS.findIndex(([name]) => name === description);
    const tile = { z: 14, x, y: 3 };
    const failedResponse = await runWithFault(
      backend,
      ['vectorTiles'],
      fault,
      () => fetchTile(tile),
    );

    const response = await fetchTile(tile);

    expect([failedResponse.status, response.status]).toEqual([503, 200]);
  },
);

test('draws a line on a static map', async () => {
  const png = await renderStaticMap(dependencies, {
    size: { width: 300, height: 200 },
    colorScheme: 'light',
    lines: [[path[0], path[20]]],
    markers: [],
  });

  const centerPixel = await sharp(png)
    .extract({ left: 300, top: 200, width: 1, height: 1 })
    .toBuffer();
  expect(await listColors(centerPixel)).toEqual([PALETTES.light.routeLine]);
});
