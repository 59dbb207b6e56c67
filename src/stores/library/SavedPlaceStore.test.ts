import { buildStops, FakeBackend } from '../../../tests/support/FakeBackend';
import {
  delayReplies,
  failCalls,
  launchStores,
  restartOffline,
  setNetwork,
  waitUntilIdle,
} from '../../../tests/support/stores';

const [place, otherPlace] = buildStops(2);
let backend;
let phone;
let savedPlaces;

beforeEach(async () => {
  backend = new FakeBackend();
  phone = await backend.launchPhone();
  savedPlaces = phone.stores.savedPlaces;
});

async function saveBothPlaces() {
  await savedPlaces.savePlace(place);
  await phone.services.clock.advanceTime(1000);
  await savedPlaces.savePlace(otherPlace);
  await waitUntilIdle(phone);
}

function listSavedIds({ stores }) {
  return stores.savedPlaces.items.map(({ placeId }) => placeId);
}

test('restores a deleted place at its former index', async () => {
  await saveBothPlaces();
  const oldestItem = savedPlaces.items[1];
  await savedPlaces.deleteSavedPlace(place.id);

  await savedPlaces.restoreSavedPlace(oldestItem);

  expect(listSavedIds(phone)).toEqual([otherPlace.id, place.id]);
});

test('saving a saved place sends no second change', async () => {
  await savedPlaces.savePlace(place);
  await savedPlaces.savePlace(place);
  await waitUntilIdle(phone);

  expect(backend.appliedChangeIds.size).toBe(1);
});

test('an offline save appears on a second phone with its place', async () => {
  await setNetwork(phone, { isOnline: false });
  await savedPlaces.savePlace(place);
  await setNetwork(phone, { isOnline: true });

  const secondPhone = await backend.launchPhone();

  expect(
    secondPhone.stores.places.getPlaces(listSavedIds(secondPhone)),
  ).toEqual([place]);
});

test('one corrupt record leaves the other saved places', async () => {
  await saveBothPlaces();
  phone.services.keyValueStorage.items.set(
    'users/user-1/savedPlaces/way/1',
    '{',
  );

  expect(listSavedIds(await restartOffline(phone))).toEqual([otherPlace.id]);
});

describe('a refresh', () => {
  test('removes what another phone has deleted', async () => {
    await saveBothPlaces();
    backend.savedPlaces.delete(place.id);

    await savedPlaces.refreshFromServer();

    expect(listSavedIds(phone)).toEqual([otherPlace.id]);
  });

  test('keeps a save that is still pending', async () => {
    failCalls(phone, 'savePlace', 'internal');
    await savedPlaces.savePlace(place);

    await savedPlaces.refreshFromServer();

    expect(savedPlaces.isSaved(place.id)).toBe(true);
  });

  test('does not restore a place that was deleted during the call', async () => {
    await saveBothPlaces();
    const releaseReplies = delayReplies(phone, 'listSavedPlaces');
    savedPlaces.refreshFromServer();
    await savedPlaces.deleteSavedPlace(place.id);
    await waitUntilIdle(phone);

    await releaseReplies();

    expect(savedPlaces.isSaved(place.id)).toBe(false);
  });

  test('follows a refused save and reverts it', async () => {
    failCalls(phone, 'savePlace', 'limitExceeded');

    await savedPlaces.savePlace(place);
    await waitUntilIdle(phone);

    expect(savedPlaces.isSaved(place.id)).toBe(false);
  });
});

describe('the first load', () => {
  test('is pending until the server replies', async () => {
    const services = backend.createServices();
    delayReplies({ services }, 'listSavedPlaces');

    const { stores } = await launchStores(services);

    expect(stores.savedPlaces.firstLoad).toEqual({ status: 'pending' });
  });

  test('fails with the code of the call', async () => {
    const services = backend.createServices();
    failCalls({ services }, 'listSavedPlaces', 'timeout');

    const { stores } = await launchStores(services);

    expect(stores.savedPlaces.firstLoad).toEqual({
      status: 'failed',
      errorCode: 'timeout',
    });
  });

  test('is ready offline for a list that is known to be empty', async () => {
    const { stores } = await restartOffline(phone);

    expect(stores.savedPlaces.firstLoad).toEqual({ status: 'ready' });
  });
});
