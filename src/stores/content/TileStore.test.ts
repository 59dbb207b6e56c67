import { DAY_MS, getBounds, HOUR_MS, listTiles } from '@hereabouts/contracts';
import {
  buildNumberedPlace,
  FakeBackend,
} from '../../../tests/support/FakeBackend';
import {
  failCalls,
  restartOffline,
  restartStores,
  waitUntilIdle,
} from '../../../tests/support/stores';

const place = buildNumberedPlace('way/1');
let phone;

beforeEach(async () => {
  phone = await new FakeBackend().launchPhone();
});

function getTile(zoom) {
  return listTiles(getBounds([place]), zoom)[0];
}

async function downloadPlace(downloadedPlace, colorScheme) {
  await phone.stores.downloads.downloadPlace(downloadedPlace, colorScheme);
  await waitUntilIdle(phone);
}

function countAccessCalls() {
  return phone.services.api.listRequests('getTileAccess').length;
}

test('uses the server for a tile that is not downloaded', () => {
  const image = phone.stores.tiles.getTileImage({ z: 3, x: 4, y: 2 }, 'dark');

  expect(image.uri).toBe('http://127.0.0.1/tiles/dark/3/4/2');
});

test('prefers a downloaded tile to the server', async () => {
  await downloadPlace(place, 'light');
  const { x, y } = getTile(17);

  const image = phone.stores.tiles.getTileImage(getTile(17), 'light');

  expect(image.uri).toBe(
    `file:///documents/users/user-1/tiles/light/17/${x}/${y}`,
  );
});

test('shows the downloaded style while offline', async () => {
  await downloadPlace(place, 'light');

  const { stores } = await restartOffline(phone);

  expect(stores.tiles.getTileImage(getTile(17), 'dark').uri).toMatch('/light/');
});

test('shows the nearest lower zoom while offline', async () => {
  await downloadPlace(place, 'light');

  const { stores } = await restartOffline(phone);

  expect(stores.tiles.getTileImage(getTile(18), 'light').tile).toEqual(
    getTile(17),
  );
});

test('gives an offline map the style that was downloaded at its centre', async () => {
  await downloadPlace(place, 'light');
  await downloadPlace(buildNumberedPlace('way/9000'), 'dark');

  const { stores } = await restartOffline(phone);

  expect(stores.tiles.getTileSource('dark', place)).toEqual({
    directory: 'users/user-1/tiles/light',
  });
});

test('reuses the tile access after a restart', async () => {
  await restartStores(phone);

  expect(countAccessCalls()).toBe(1);
});

test('renews the tile access after 12 hours', async () => {
  await phone.services.clock.advanceTime(DAY_MS / 2);

  expect(countAccessCalls()).toBe(2);
});

test('backs off while the renewal of the tile access fails', async () => {
  failCalls(phone, 'getTileAccess', 'internal');

  await phone.services.clock.advanceTime(DAY_MS / 2 + HOUR_MS);

  expect(countAccessCalls()).toBe(20);
});

describe('in the background', () => {
  const tile = { z: 3, x: 4, y: 2 };

  test('does not renew the tile access', async () => {
    phone.services.appLifecycle.setForeground(false);

    await phone.services.clock.advanceTime(DAY_MS);

    expect(countAccessCalls()).toBe(1);
  });

  test('offers no new tile from the server', () => {
    phone.services.appLifecycle.setForeground(false);

    expect(phone.stores.tiles.getTileImage(tile, 'dark')).toBeUndefined();
  });

  test('keeps a tile that is showing', () => {
    const expectedImage = phone.stores.tiles.getTileImage(tile, 'dark');

    phone.services.appLifecycle.setForeground(false);

    expect(phone.stores.tiles.getTileImage(tile, 'dark')).toEqual(
      expectedImage,
    );
  });
});

test('offers no URL with an expired token', async () => {
  failCalls(phone, 'getTileAccess', 'timeout');

  phone.services.clock.skipTime(DAY_MS);

  expect(phone.stores.tiles.getTileSource('light').urlTemplate).toBeUndefined();
});

test('deletes the tiles that the map view cached at the next start', async () => {
  const { files } = phone.services.fileStorage;
  await downloadPlace(place, 'light');
  const downloadedPaths = [...files.keys()];
  files.set('users/user-1/tiles/light/3/4/2', new Blob(['tile']));

  await restartStores(phone);

  expect([...files.keys()]).toEqual(downloadedPaths);
});
