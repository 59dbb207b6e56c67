import { saveNearbyPlaces } from '../saveNearbyPlaces';
import type { ScenePage } from '../ScenePage';

export async function runScene(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await page.addInitScript(() => {
    window.onPhoneCreated = ({ device }) => {
      device.permissions.statuses.location = 'blocked';
    };
  });
  await phone.signIn();
  await phone.openTab('saved');
  await phone.waitForText(t('saved.emptyTitle'));
  await phone.captureScreen('saved-empty');

  await phone.pressButton(t('saved.openMap'));
  await phone.captureScreen('map-no-position');

  await phone.setPermission('location', 'granted');

  await saveNearbyPlaces(phone);
  await phone.captureScreen('map');

  await phone.setPermission('location', 'blocked');
  await phone.captureScreen('map-location-denied');

  await phone.pressButton(t('common.close'));
  await phone.captureScreen('saved');

  await page
    .getByRole('button', { name: t('common.delete') })
    .first()
    .click();
  await phone.captureScreen('saved-undo');
}
