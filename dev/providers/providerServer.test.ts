import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { PHOTOS } from '../sample/photoFiles';
import { getThumbnailLink } from './images';
import { startProviderServer } from './providerServer';

const headers = { 'User-Agent': 'Test/1.0 (operator@example.test)' };
const server = await startProviderServer(0);
afterAll(() => server.close());

test.each([
  ['/wikipedia/en/w/api.php', 403],
  ['/images/Pontdugard.jpg', 403],
  ['/overpass/api/interpreter', 406],
])('refuses a generic User-Agent at %s with %i', async (path, status) => {
  const response = await fetch(server.url + path);

  expect(response.status).toBe(status);
});

test('answers an Overpass syntax error with HTTP 400', async () => {
  const response = await fetch(`${server.url}/overpass/api/interpreter`, {
    method: 'POST',
    headers,
    body: new URLSearchParams({ data: '[out:json];node' }),
  });

  expect(response.status).toBe(400);
});

test('rounds a thumbnail up to a standard width', async () => {
  const { source } = await getThumbnailLink(
    server.url,
    PHOTOS.riverPalace,
    300,
  );

  const response = await fetch(source, { headers });

  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({
    width: 330,
  });
});

test('rejects a thumbnail URL with a nonstandard width', async () => {
  const { source } = await getThumbnailLink(
    server.url,
    PHOTOS.riverPalace,
    330,
  );

  const response = await fetch(source.replace('330px', '300px'), { headers });

  expect(response.status).toBe(400);
});
