import type { Route } from 'playwright-core';
import { loadPlace } from '../libraryData';
import type { ScenePage } from '../ScenePage';

/** The server renders every tile of a download on first use. */
const DOWNLOAD_TIMEOUT_MS = 120_000;

export async function runScene(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  page.setDefaultTimeout(DOWNLOAD_TIMEOUT_MS);
  await phone.signIn();
  await phone.openTab('library');
  await phone.selectOption(t('library.sections.downloads'));
  await phone.captureScreen('downloads-empty');

  await downloadPlace(phone, 'Lindenfurt Cathedral');
  await downloadRoute(phone);
  await page.waitForFunction(() =>
    window.phone.rootStore.stores?.downloads.items.every(
      ({ state }) => state === 'ready',
    ),
  );
  await phone.setOnline(false);
  await phone.captureScreen('downloads-offline');

  await phone.pressButton(t('common.delete'));
  await phone.captureScreen('downloads-delete');
  await phone.pressButton(t('common.close'));
  await phone.setOnline(true);

  await captureUnfinishedDownloads(phone);
  await captureDownloadBar(phone);
}

async function downloadPlace(
  phone: ScenePage,
  destinationName: string,
): Promise<void> {
  await phone.page.evaluate(
    ([place, colorScheme]) =>
      window.phone.rootStore.stores?.downloads.downloadPlace(
        place,
        colorScheme,
      ),
    [
      await loadPlace(phone, destinationName),
      phone.variant.colorScheme,
    ] as const,
  );
}

async function downloadRoute(phone: ScenePage): Promise<void> {
  const places = await Promise.all(
    ['Imperial Baths', 'Roman Basilica', 'Roman Amphitheatre'].map((name) =>
      loadPlace(phone, name),
    ),
  );
  await phone.page.evaluate(
    async ([stops, colorScheme]) => {
      const { stores } = window.phone.rootStore;
      await stores?.routes.createRoute({ name: 'Via Romana', stops });
      await stores?.downloads.downloadRoute(
        stores.routes.items[0],
        colorScheme,
      );
    },
    [places, phone.variant.colorScheme] as const,
  );
}

async function setFreeBytes(
  { page }: ScenePage,
  freeBytes: number,
): Promise<void> {
  await page.evaluate((byteCount) => {
    window.phone.device.fileStorage.freeBytes = byteCount;
  }, freeBytes);
}

async function captureUnfinishedDownloads(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await setFreeBytes(phone, 0);
  await downloadPlace(phone, 'Abbey Church');
  await phone.waitForText(t('downloads.status.storageFull'));
  await setFreeBytes(phone, Infinity);

  // The unanswered tiles of the last zoom level keep the download running.
  const stalledRequests: Route[] = [];
  await page.route(/\/17\/\d+\/\d+/, (route) => stalledRequests.push(route));
  await downloadPlace(phone, 'Roman Aqueduct');
  await page.waitForFunction(
    () => window.phone.rootStore.stores?.downloads.items[0].progress,
  );
  await phone.captureScreen('downloads-running');

  await page.evaluate(() =>
    window.phone.device.connectivity.setState({ isWifi: false }),
  );
  await Promise.all(stalledRequests.map((route) => route.continue()));
  await page.unrouteAll();
  await phone.captureScreen('downloads-waiting');
  await phone.pressButton(t('downloads.status.wifi'));
  await phone.captureScreen('downloads-waiting-sheet');
  await phone.pressButton(t('common.close'));
}

async function captureDownloadBar(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await page.getByText('Via Romana').click();
  await page.evaluate(
    async (place) => {
      const routes = window.phone.rootStore.stores?.routes;
      await routes?.addStop(routes.items[0].id, place);
    },
    await loadPlace(phone, 'Roman Aqueduct'),
  );
  await phone.captureScreen('download-bar-outdated');

  await phone.pressButton(t('downloads.update'));
  await phone.captureScreen('download-bar-waiting');

  await setFreeBytes(phone, 0);
  await phone.pressButton(t('downloads.downloadNow'));
  await phone.waitForText(t('downloads.status.storageFull'));
  await phone.captureScreen('download-bar-disk-full');
}
