import { refuseCall } from '../refuseCall';
import type { ScenePage } from '../ScenePage';

export async function runScene(phone: ScenePage): Promise<void> {
  const { t } = phone;
  await phone.signIn();
  await phone.waitForText(t('player.here'));
  await phone.captureScreen('home');

  await phone.jumpToDestination('St. Martin’s Church');
  await phone.waitForText('Martin');
  await phone.captureScreen('home-no-photo');

  await captureStatesWithoutPlaces(phone);
  await captureLocationProblems(phone);
}

async function captureStatesWithoutPlaces(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await page.route('**/listNearbyPlaces', () => undefined);
  await phone.jumpToDestination('Open fields');
  await phone.waitForText(t('home.locating'));
  await phone.captureScreen('home-locating');

  await phone.setOnline(false);
  await phone.waitForText(t('home.offlineTitle'));
  await phone.captureScreen('home-offline');

  await page.route('**/listNearbyPlaces', refuseCall);
  await phone.setOnline(true);
  await phone.waitForText(t('home.errorTitle'));
  await phone.captureScreen('home-error');

  await page.unrouteAll();
  await phone.waitForText(t('home.nearestSight'));
  await phone.captureScreen('home-nothing-nearby');

  await page.evaluate((colorScheme) => {
    const { downloads, nearby } = window.phone.rootStore.stores!;
    return downloads.downloadPlace(
      nearby.serverResponse!.nearestSight!,
      colorScheme,
    );
  }, phone.variant.colorScheme);
  await page.waitForFunction(
    () => window.phone.rootStore.stores?.downloads.places.length,
  );
  await phone.setOnline(false);
  await phone.waitForText(t('home.nearestDownload'));
  await phone.captureScreen('home-offline-download');
}

async function captureLocationProblems(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await page.evaluate(() => {
    window.phone.walker.stopFixes();
    window.phone.device.location.emitError('servicesOff');
  });
  await phone.waitForText(t('home.location.servicesOff.title'));
  await phone.captureScreen('home-location-off');

  for (const status of ['approximate', 'blocked', 'requestable'] as const) {
    await phone.setPermission('location', status);
    await phone.waitForText(t(`home.location.${status}.title`));
    await phone.captureScreen(`home-location-${status}`);
  }
}
