import type { Route } from 'playwright-core';
import { warmCameraFunctions } from '../../warmUp';
import { refuseCall } from '../refuseCall';
import type { ScenePage } from '../ScenePage';

export async function runScene(phone: ScenePage): Promise<void> {
  const { t } = phone;
  await warmCameraFunctions('River Palace', phone.language);
  await phone.signIn();
  await phone.waitForText(t('player.here'));
  await phone.pressButton(t('home.startWalk'));
  await phone.waitForText(t('common.sources'));
  await phone.setPermission('camera', 'requestable');
  await phone.pressExactButton(t('player.camera'));
  await captureProblems(phone);
  await captureRecognition(phone);
  await captureUnusablePhotos(phone);
}

async function aimCamera({ page }: ScenePage, subject: string): Promise<void> {
  await page.evaluate((name) => window.phone.camera.setSubject(name), subject);
}

async function captureProblems(phone: ScenePage): Promise<void> {
  await phone.captureScreen('camera-permission');
  await phone.setPermission('camera', 'blocked');
  await phone.captureScreen('camera-denied');
  await phone.setPermission('camera', 'granted');

  await phone.setOnline(false);
  await phone.captureScreen('camera-offline');
  await phone.setOnline(true);

  await phone.setPermission('location', 'blocked');
  await phone.captureScreen('camera-no-position');
  await phone.setPermission('location', 'granted');

  await aimCamera(phone, 'No camera');
  await phone.captureScreen('camera-unavailable');
  await aimCamera(phone, 'Nearest sight');
  await phone.pressButton(phone.t('common.retry'));
}

async function captureRecognition(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await page
    .locator('img[src^="data:image/jpeg"]')
    .waitFor({ state: 'attached' });
  await phone.captureScreen('camera-viewfinder');

  const heldRoutes: Route[] = [];
  await page.route('**/identifyPhoto', (route) => heldRoutes.push(route));
  await phone.pressButton(t('camera.takePhoto'));
  await phone.waitForText(t('camera.identifying.title'));
  await phone.captureScreen('camera-identifying');

  await Promise.all(heldRoutes.map(refuseCall));
  await phone.waitForText(t('camera.failed'));
  await phone.captureScreen('camera-failed');

  await page.unrouteAll();
  await phone.pressButton(t('common.retry'));
  await phone.waitForText(t('camera.veryLikely'));
  await phone.captureScreen('camera-result');
}

async function captureUnusablePhotos(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await aimCamera(phone, 'Blank wall');
  await phone.pressButton(t('camera.retake'));
  await phone.pressButton(t('camera.takePhoto'));
  await phone.waitForText(t('camera.unrecognized.title'));
  await phone.captureScreen('camera-unrecognized');

  await page.evaluate(() =>
    window.phone.camera.setSubject(new File(['Text'], 'notes.txt')),
  );
  await phone.pressButton(t('camera.retake'));
  await phone.pressButton(t('camera.takePhoto'));
  await phone.waitForText(t('errors.invalidPhoto'));
  await phone.captureScreen('camera-refused');
}
