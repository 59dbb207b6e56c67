import {
  decodePath,
  estimateRouteGeometry,
  estimateRouteMinutes,
  getPathLengthM,
  MINUTE_MS,
  type Place,
} from '@hereabouts/contracts';
import { describe, expect, test, vi } from 'vitest';
import type { ProviderName } from '../../dev/providers/providerFaults';
import { createTestUser } from '../../dev/testUsers';
import { overrideTimeouts, setUpBackend } from '../support/backend';
import {
  PROVIDER_FAULTS,
  runWithFault,
  STALL_FAULT,
} from '../support/providerFaults';

const backend = await setUpBackend();
const { providerServer } = backend;
const { api } = await createTestUser(backend);

function suggestRoute(
  durationMinutes: number,
  position = providerServer.tour.path[0],
) {
  return api.callFunction('suggestRoute', {
    position,
    durationMinutes,
    language: 'en',
  });
}

function listIds(places: Place[]) {
  return places.map(({ id }) => id);
}

function measureRoute(places: Place[]) {
  return api.callFunction('measureRoute', { stopPlaceIds: listIds(places) });
}

function countRequests(providerName: ProviderName) {
  return providerServer.requests.filter(
    ({ provider }) => provider === providerName,
  ).length;
}

const { stops, geometry, areaName } = await suggestRoute(48);

describe('suggestRoute', () => {
  test('proposes one stop per 12 minutes', () => {
    expect(stops).toHaveLength(4);
  });

  test('fits walking and listening to the duration', () => {
    const share = estimateRouteMinutes(geometry.distanceM, stops.length) / 48;

    expect(share).toSatisfy((value) => value >= 0.6 && value <= 1.1);
  });

  test('names the town of the route', () => {
    expect(areaName).toBe('Lindenfurt');
  });

  test('sends one map query for the whole area', async () => {
    const previousCount = countRequests('overpass');

    await suggestRoute(120);

    expect(countRequests('overpass') - previousCount).toBe(1);
  });

  test('reports the requested stop count when the town has fewer places', async () => {
    const suggestion = await suggestRoute(240);

    expect(suggestion.requestedStopCount).toBeGreaterThan(
      suggestion.stops.length,
    );
  });

  test('omits a place that has map tags only', async () => {
    const suggestion = await suggestRoute(240);

    expect(suggestion.stops.map(({ name }) => name)).not.toContain(
      'Flood Memorial',
    );
  });

  test('refuses an area without places', async () => {
    await expect(suggestRoute(60, { lat: 10, lon: 10 })).rejects.toMatchObject({
      code: 'tooFewPlaces',
    });
  });

  test('does not report an outage as too few places', async () => {
    providerServer.setFaults({ overpass: { status: 500 } });

    await expect(suggestRoute(60, { lat: 11, lon: 11 })).rejects.toMatchObject({
      code: 'sourcesUnavailable',
    });
  });
});

describe('measureRoute', () => {
  test('returns the length of a line along the streets', async () => {
    const { distanceM, pathPolyline } = await measureRoute([
      stops[0],
      stops[2],
    ]);

    expect(getPathLengthM(decodePath(pathPolyline)) / distanceM).toBeCloseTo(
      1,
      1,
    );
  });

  test('reuses the measurement of the same stops', async () => {
    const previousCount = countRequests('osrm');

    await measureRoute(stops);

    expect(countRequests('osrm')).toBe(previousCount);
  });

  test.each(PROVIDER_FAULTS)(
    'returns the straight-line estimate when the router %s',
    async (_description, fault) => {
      const places = [stops[1], stops[0]];

      const measured = await runWithFault(backend, ['osrm'], fault, () =>
        measureRoute(places),
      );

      expect(measured).toEqual(estimateRouteGeometry(places));
    },
  );

  test('returns the straight-line estimate when the router is late', async () => {
    const places = [stops[3], stops[0]];
    const previousCount = countRequests('osrm');
    providerServer.setFaults({ osrm: STALL_FAULT });
    overrideTimeouts(backend, { routing: 0 });

    expect(await measureRoute(places)).toEqual(estimateRouteGeometry(places));

    // The late request must not arrive while another test counts requests.
    await vi.waitUntil(() => countRequests('osrm') > previousCount, MINUTE_MS);
  });

  test('measures again after routing has recovered', async () => {
    const places = [stops[2], stops[1]];
    providerServer.setFaults({ osrm: { isMalformed: true } });
    await measureRoute(places);
    providerServer.setFaults({});

    expect(await measureRoute(places)).toMatchObject({ isApproximate: false });
  });

  test('refuses an unknown stop', async () => {
    await expect(
      measureRoute([stops[0], { ...stops[1], id: 'way/999999999' }]),
    ).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('listRouteSights', () => {
  const endStopIds = listIds([stops[0], stops[3]]);

  function listRouteSights() {
    return api.callFunction('listRouteSights', {
      stopPlaceIds: endStopIds,
      pathPolyline: geometry.pathPolyline,
      language: 'en',
    });
  }

  test('lists at most as many sights as the route has stops', async () => {
    expect((await listRouteSights()).sights).toHaveLength(2);
  });

  test('does not list a stop as a sight', async () => {
    const { sights } = await listRouteSights();

    expect(listIds(sights).filter((id) => endStopIds.includes(id))).toEqual([]);
  });

  test('lists the areas of the route', async () => {
    const { areas } = await listRouteSights();

    expect(areas.map(({ name }) => name)).toContain('Lindenfurt');
  });
});
