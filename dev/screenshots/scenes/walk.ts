import { getPathLengthM } from '@hereabouts/contracts';
import { fetchTour } from '../../controlClient';
import type { ScenePage } from '../ScenePage';

/** Ends before the next place triggers. */
const WALK_LENGTH_M = 90;

export async function runScene(phone: ScenePage): Promise<void> {
  await phone.signIn();
  await captureNarration(phone);
  await captureBetweenPlaces(phone);
  await captureWalkEnd(phone);
}

async function captureNarration(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await phone.waitForText(t('player.here'));
  await phone.setPermission('backgroundLocation', 'requestable');
  await phone.setPermission('notifications', 'requestable');
  await phone.pressButton(t('home.startWalk'));
  await phone.waitForText(t('permissions.backgroundLocation.title'));
  await phone.captureScreen('permission-background-location');
  await phone.pressButton(t('common.continue'));
  await phone.waitForText(t('permissions.notifications.title'));
  await phone.captureScreen('permission-notifications');
  await phone.pressButton(t('common.continue'));

  const { path } = await fetchTour();
  await page.evaluate(
    (positions) => window.phone.walker.walkPath(positions),
    path.filter(
      (_, index) => getPathLengthM(path.slice(0, index + 1)) < WALK_LENGTH_M,
    ),
  );
  await phone.pressButton(t('common.sources'));
  await phone.captureScreen('player-sources');
  await phone.pressButton(t('common.close'));
  await page
    .getByTestId('transcript')
    .locator('[aria-selected]')
    .nth(1)
    .click();
  await phone.captureScreen('player');

  await phone.pressExactButton(t('common.pause'));
  await phone.pressButton(t('player.speed', { rate: '' }));
  await phone.captureScreen('player-speed');
  await page.getByRole('radio').nth(2).click();
  await phone.pressButton(t('player.savePlace'));
  await phone.captureScreen('player-paused');
}

async function captureBetweenPlaces(phone: ScenePage): Promise<void> {
  const { t } = phone;
  await phone.pressExactButton(t('common.play'));
  await phone.pressExactButton(t('player.hide'));
  await phone.captureScreen('home-walk');

  await phone.pressButton(t('player.open'));
  await phone.pressExactButton(t('player.skip'));
  await phone.waitForText(t('player.playNow'));
  await phone.captureScreen('player-between-places');

  await phone.pressExactButton(t('common.pause'));
  await phone.captureScreen('player-between-places-paused');
  await phone.pressExactButton(t('player.hide'));
  await phone.captureScreen('home-walk-paused');
}

async function captureWalkEnd(phone: ScenePage): Promise<void> {
  const { t } = phone;
  await phone.openApp();
  await phone.waitForText(t('home.walk.interrupted'));
  await phone.captureScreen('home-walk-interrupted');

  await phone.setPermission('location', 'requestable');
  await phone.pressButton(t('home.walk.continue'));
  await phone.waitForText(t('permissions.location.title'));
  await phone.captureScreen('permission-location');
  await phone.pressExactButton(t('common.continue'));
  await phone.waitForText(t('player.hide'));
  await phone.pressButton(t('player.endWalk'));
  await phone.waitForText(t('home.walk.finished'));
  await phone.captureScreen('home-walk-summary');
}
