import { afterAll, describe, expect, test } from 'vitest';
import type { OsmElement } from '../../dev/providers/dataset';
import { startProviderServer } from '../../dev/providers/providerServer';
import { getLocalProviderUrls } from '../../dev/providers/providerUrls';
import { createSampleTown } from '../../dev/sample/createSampleTown';
import { getDestination } from '../../dev/testWalks';
import { loadPlaceSources } from '../../functions/src/places/loadPlaceSources';
import { suggestRoute } from '../../functions/src/routes/suggestRoute';
import { setUpBackend } from '../support/backend';
import { listPlacesNear, loadPlaceAt } from '../support/placeQueries';

const DESTINATION_NAME = 'Lindenfurt Cathedral';

function isBoundary({ tags }: OsmElement): boolean {
  return tags?.boundary === 'administrative';
}

const town = createSampleTown();
const providerServer = await startProviderServer(0, {
  ...town,
  osmElements: town.osmElements.filter((element) => !isBoundary(element)),
});
afterAll(() => providerServer.close());
const backend = await setUpBackend();
const { dependencies } = backend;
dependencies.config.providerUrls = getLocalProviderUrls(providerServer.url);

describe('in a town that is mapped with label nodes and no boundaries', () => {
  test('the position is in no area', async () => {
    const { containingAreas } = await listPlacesNear(backend, DESTINATION_NAME);

    expect(containingAreas).toEqual([]);
  });

  test('the quarter and the town are topics', async () => {
    const { areas } = await listPlacesNear(backend, DESTINATION_NAME);

    expect(areas).toMatchObject([{ name: 'Old Town' }, { name: 'Lindenfurt' }]);
  });

  test('narration gets no district or town', async () => {
    const { id } = await loadPlaceAt(backend, DESTINATION_NAME);

    const { map } = await loadPlaceSources(dependencies, id, 'en');

    expect(map).toMatchObject({ district: undefined, town: undefined });
  });

  test('a suggested route has no area name', async () => {
    const { areaName } = await suggestRoute(dependencies, {
      position: getDestination(backend, DESTINATION_NAME),
      durationMinutes: 48,
      language: 'en',
    });

    expect(areaName).toBeUndefined();
  });
});
