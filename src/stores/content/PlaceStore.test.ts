import {
  buildNumberedPlace,
  buildStops,
  FakeBackend,
} from '../../../tests/support/FakeBackend';
import {
  restartOffline,
  setNetwork,
  waitUntilIdle,
} from '../../../tests/support/stores';

const place = buildNumberedPlace('way/1');
let phone;
let places;

beforeEach(async () => {
  phone = await new FakeBackend().launchPhone();
  places = phone.stores.places;
});

function isStored() {
  return phone.services.keyValueStorage.items.has('users/user-1/places/way/1');
}

async function changeLanguage(language) {
  await phone.stores.preferences.updatePreferences({ language });
  await waitUntilIdle(phone);
}

test('requests only the missing places, in batches', async () => {
  const stops = buildStops(160);
  places.rememberPlaces(stops.slice(0, 10));

  await places.loadPlaces(stops.map(({ id }) => id));

  const requests = phone.services.api.listRequests('getPlaces');
  expect(requests.map(({ placeIds }) => placeIds.length)).toEqual([100, 50]);
});

test('rejects offline when a place is unknown', async () => {
  await setNetwork(phone, { isOnline: false });

  await expect(places.loadPlaces([place.id])).rejects.toMatchObject({
    code: 'offline',
  });
});

test('has a saved place after an offline restart', async () => {
  await phone.stores.savedPlaces.savePlace(place);

  const { stores } = await restartOffline(phone);

  expect(stores.places.getPlace(place.id)).toEqual(place);
});

test('does not store a place that nothing refers to', async () => {
  await places.loadPlaces([place.id]);

  expect(isStored()).toBe(false);
});

test('deletes a stored place at the first sync after its last reference', async () => {
  await phone.stores.savedPlaces.savePlace(place);
  await phone.stores.savedPlaces.deleteSavedPlace(place.id);

  await phone.rootStore.refreshFromServer();

  expect(isStored()).toBe(false);
});

test('loads a saved place in a new language', async () => {
  await phone.stores.savedPlaces.savePlace(place);

  await changeLanguage('de');

  expect(places.getPlace(place.id).name).toBe('way/1 in de');
});

test('falls back to the stored language while offline', async () => {
  await phone.stores.savedPlaces.savePlace(place);
  await setNetwork(phone, { isOnline: false });

  await changeLanguage('de');

  expect(await places.loadPlaces([place.id])).toEqual([place]);
});

test('ignores a late reply in the previous language', async () => {
  await changeLanguage('de');
  await places.loadPlaces([place.id]);

  places.rememberPlaces([place], 'en');

  expect(places.getPlace(place.id).name).toBe('way/1 in de');
});

test('a download in the previous language does not replace a stored place', async () => {
  await phone.stores.savedPlaces.savePlace(place);
  await phone.stores.downloads.downloadPlace(place, 'light');
  await waitUntilIdle(phone);
  await changeLanguage('de');

  const { stores } = await restartOffline(phone);

  expect(stores.places.getPlace(place.id).name).toBe('way/1 in de');
});

test('does not request an unknown place again at each save', async () => {
  const { services, stores } = phone;
  services.api.handlers.getPlaces = () => ({ places: [] });
  await stores.savedPlaces.restoreSavedPlace({
    placeId: 'way/404',
    savedAt: '2027-01-01T12:00:00.000Z',
  });
  await waitUntilIdle(phone);

  await stores.savedPlaces.savePlace(place);
  await waitUntilIdle(phone);

  expect(services.api.listRequests('getPlaces')).toHaveLength(1);
});
