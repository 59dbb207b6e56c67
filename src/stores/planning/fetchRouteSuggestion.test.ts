import { estimateRouteGeometry } from '@hereabouts/contracts';
import { buildStops } from '../../../tests/support/FakeBackend';
import {
  createTestServices,
  launchStores,
} from '../../../tests/support/stores';
import { fetchRouteSuggestion } from './fetchRouteSuggestion';

async function fetchSuggestion(overrides) {
  const stops = buildStops(3);
  const geometry = estimateRouteGeometry(stops);
  const { stores } = await launchStores(
    createTestServices({
      suggestRoute: () => ({
        stops,
        geometry,
        requestedStopCount: 3,
        ...overrides,
      }),
    }),
  );
  return fetchRouteSuggestion(stores, stops[0], 30);
}

test('names the route after its area', async () => {
  const suggestion = await fetchSuggestion({ areaName: 'Old Town' });

  expect(suggestion.name).toBe('Old Town highlights');
});

test('uses a generic name when the area name exceeds the name limit', async () => {
  const suggestion = await fetchSuggestion({ areaName: 'a'.repeat(60) });

  expect(suggestion.name).toBe('Suggested route');
});

test('marks a suggestion with fewer stops than requested', async () => {
  const suggestion = await fetchSuggestion({ requestedStopCount: 5 });

  expect(suggestion.isShortened).toBe(true);
});

test('names a route that lies in no single area after its first stop', async () => {
  const {
    name,
    stops: [firstStop],
  } = await fetchSuggestion({ areaName: undefined });

  expect(name).toBe(`Route from ${firstStop.name}`);
});
