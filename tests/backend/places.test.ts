import {
  getBounds,
  getDistanceToPlaceM,
  padBounds,
} from '@hereabouts/contracts';
import type { Position } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { createTestUser } from '../../dev/testUsers';
import { getDestination } from '../../dev/testWalks';
import { getPlace } from '../../functions/src/places/getPlaces';
import { listNearbyPlaces } from '../../functions/src/places/listNearbyPlaces';
import { listSights } from '../../functions/src/places/listSights';
import { searchPlaces } from '../../functions/src/places/searchPlaces';
import { setUpBackend } from '../support/backend';
import { loadPlaceAt } from '../support/placeQueries';

const backend = await setUpBackend();
const { dependencies, providerServer } = backend;
const { api } = await createTestUser(backend);
const palacePosition = getDestination(backend, 'River Palace');

async function listCompletePlaces(position: Position) {
  const response = await listNearbyPlaces(dependencies, {
    position,
    language: 'en',
  });
  expect(response.isPartial).toBe(false);
  return response;
}

test('lists the places within 300 m, nearest first', async () => {
  const { places } = await listCompletePlaces(palacePosition);

  expect(places.map(({ name }) => name)).toEqual([
    'River Palace',
    'Lindenfurt Cathedral',
    'St. Martin’s Church',
    'Ferry Steps',
    'Imperial Baths',
    'Roman Basilica',
    'Linden Park',
  ]);
});

test('describes a place in the requested language', async () => {
  expect(await loadPlaceAt(backend, 'River Palace', 'de')).toMatchObject({
    name: 'Flussschloss',
    category: 'castle',
    localizedType: 'Schloss',
    countryCode: 'DE',
    localizedCountry: 'Deutschland',
  });
});

test('lists a park at distance 0 from its middle', async () => {
  const { lat, lon } = await loadPlaceAt(backend, 'Linden Park');

  const { places } = await listCompletePlaces({ lat, lon });

  expect([
    places[0].name,
    getDistanceToPlaceM({ lat, lon }, places[0]),
  ]).toEqual(['Linden Park', 0]);
});

test('lists the neighbourhood and then the town as containing areas', async () => {
  const { containingAreas } = await listCompletePlaces(
    getDestination(backend, 'Lindenfurt Cathedral'),
  );

  expect(containingAreas).toMatchObject([
    { name: 'Old Town', category: 'area', outline: [] },
    { name: 'Lindenfurt', category: 'area', outline: [] },
  ]);
});

test('names the nearest sight when nothing is within 300 m', async () => {
  expect(
    await listCompletePlaces(getDestination(backend, 'Open fields')),
  ).toMatchObject({
    places: [],
    nearestSight: { name: 'Town Walls' },
  });
});

test('serves a cell to another instance without provider requests', async () => {
  await listCompletePlaces(palacePosition);
  const requestCount = providerServer.requests.length;

  await listNearbyPlaces(
    { ...dependencies },
    { position: palacePosition, language: 'en' },
  );

  expect(providerServer.requests).toHaveLength(requestCount);
});

test('sends no provider the user’s position', async () => {
  await listCompletePlaces(palacePosition);

  expect(JSON.stringify(providerServer.requests)).not.toContain(
    palacePosition.lat.toFixed(5),
  );
});

test('returns a stored place in a language that it was not listed in', async () => {
  const { id } = await loadPlaceAt(backend, 'River Palace');

  expect(await getPlace(dependencies, id, 'nb')).toMatchObject({
    name: 'Elveslottet',
    localizedCountry: 'Tyskland',
  });
});

test('omits unknown ids from getPlaces', async () => {
  const { id } = await loadPlaceAt(backend, 'River Palace');

  const { places } = await api.callFunction('getPlaces', {
    placeIds: ['node/999999999', id],
    language: 'en',
  });

  expect(places).toMatchObject([{ id }]);
});

test('throws notFound for an unknown place', async () => {
  await expect(
    getPlace(dependencies, 'node/999999999', 'en'),
  ).rejects.toMatchObject({ code: 'notFound' });
});

test.each([
  ['en', '  river   PALACE ', 'River Palace'],
  ['en', 'River Pal', 'River Palace'],
  ['en', '-"River Palace"*', 'River Palace'],
  ['nb', 'elveslottet', 'Elveslottet'],
  ['de', 'FLUSSSCHLOSS', 'Flussschloss'],
  ['fr', 'chateau de la riviere', 'Château de la Rivière'],
  ['es', 'palacio del rio', 'Palacio del Río'],
] as const)(
  'finds a place in %s by the query “%s”',
  async (language, query, expectedName) => {
    const { places } = await searchPlaces(dependencies, { query, language });

    expect(places[0].name).toBe(expectedName);
  },
);

test.each(['Great Flood of 1784', 'Old Customs House'])(
  'does not offer the article “%s” as a place',
  async (query) => {
    const { places } = await searchPlaces(dependencies, {
      query,
      language: 'en',
    });

    expect(places.map(({ name }) => name)).not.toContain(query);
  },
);

test('refuses a blank search query', async () => {
  await expect(
    api.callFunction('searchPlaces', { query: '  ', language: 'en' }),
  ).rejects.toMatchObject({ code: 'invalidRequest' });
});

test('lists the sights of a whole town with one map query', async () => {
  const requestCount = providerServer.requests.length;

  const { places } = await listSights(
    dependencies,
    padBounds(getBounds([palacePosition]), 2000),
    'en',
  );

  const mapRequests = providerServer.requests
    .slice(requestCount)
    .filter(({ provider }) => provider === 'overpass');
  expect([places.length, mapRequests.length]).toEqual([12, 1]);
});
