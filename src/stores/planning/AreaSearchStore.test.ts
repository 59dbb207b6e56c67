import {
  createTownServices,
  downloadPlace,
  launchGuide,
} from '../../../tests/support/guide';
import { buildPlaceAt } from '../../../tests/support/positions';
import { AreaSearchStore } from './AreaSearchStore';

const mill = buildPlaceAt('Mill', 1000);
const tower = buildPlaceAt('Tower', 2000);

async function launchAreaSearch() {
  const app = await launchGuide(createTownServices({ places: [mill, tower] }));
  return { app, areaSearch: new AreaSearchStore(app) };
}

test('keeps the places of earlier searches', async () => {
  const { areaSearch } = await launchAreaSearch();

  await areaSearch.searchArea(mill);
  await areaSearch.searchArea(tower);

  expect(areaSearch.places).toEqual([mill, tower]);
});

test('covers only the area that was searched', async () => {
  const { areaSearch } = await launchAreaSearch();

  await areaSearch.searchArea(mill);

  expect([mill, tower].filter((place) => areaSearch.isCovered(place))).toEqual([
    mill,
  ]);
});

test('leaves an area uncovered after a partial response', async () => {
  const { app, areaSearch } = await launchAreaSearch();
  app.services.api.handlers.listNearbyPlaces = () => ({
    places: [mill],
    areas: [],
    containingAreas: [],
    isPartial: true,
  });

  await areaSearch.searchArea(mill);

  expect(areaSearch.isCovered(mill)).toBe(false);
});

test('rejects a partial response without places', async () => {
  const { app, areaSearch } = await launchAreaSearch();
  app.services.api.handlers.listNearbyPlaces = () => ({
    places: [],
    areas: [],
    containingAreas: [],
    isPartial: true,
  });

  await expect(areaSearch.searchArea(mill)).rejects.toMatchObject({
    code: 'sourcesUnavailable',
  });
});

test('finds downloaded places offline', async () => {
  const { app, areaSearch } = await launchAreaSearch();
  await downloadPlace(app, mill);
  app.services.connectivity.setState({ isOnline: false });

  await areaSearch.searchArea(mill);

  expect(areaSearch.places).toEqual([mill]);
});
