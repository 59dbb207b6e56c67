import type { Route } from 'playwright-core';
import type { AudioSessionState } from '../../../src/services/audio';
import { refuseCall } from '../refuseCall';
import type { ScenePage } from '../ScenePage';

export async function runScene(phone: ScenePage): Promise<void> {
  await phone.signIn();
  await phone.waitForText(phone.t('player.here'));
  await captureOutsideWalk(phone);
  await captureInterruptions(phone);
  await captureJustPassed(phone);
  await captureRoute(phone);
  await captureWarnings(phone);
}

async function setAudioSession(
  phone: ScenePage,
  state: AudioSessionState,
): Promise<void> {
  await phone.page.evaluate((newState) => {
    window.phone.device.audioSession.state = newState;
  }, state);
}

async function captureOutsideWalk(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  const heldRoutes: Route[] = [];
  await page.route('**/getEpisode', (route) => heldRoutes.push(route));
  await page.evaluate(() => {
    const { nearby, player } = window.phone.rootStore.stores!;
    player.playPlace(nearby.candidates[1].place);
  });
  await phone.pressButton(t('player.status.preparing'));
  await phone.captureScreen('player-preparing');

  await Promise.all(heldRoutes.map(refuseCall));
  await phone.waitForText(t('player.failed'));
  await phone.captureScreen('player-failed');

  await page.unrouteAll();
  await phone.pressButton(t('common.retry'));
  await phone.waitForText(t('common.sources'));
  await phone.captureScreen('player-outside-walk');
  await phone.pressExactButton(t('player.hide'));
  await phone.pressExactButton(t('common.pause'));
  await phone.captureScreen('home-mini-player');
  await phone.pressButton(t('player.status.paused'));

  await phone.pressExactButton(t('player.skip'));
  await phone.captureScreen('player-outside-walk-ended');
  await phone.pressExactButton(t('player.stop'));
}

async function captureInterruptions(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await phone.pressButton(t('home.startWalk'));
  await phone.waitForText(t('common.sources'));
  await setAudioSession(phone, { isCallActive: true, hasHeadphones: true });
  await phone.waitForText(t('player.interruption.call'));
  await phone.captureScreen('player-call');

  await setAudioSession(phone, { isCallActive: false, hasHeadphones: false });
  await phone.waitForText(t('player.interruption.headphones'));
  await phone.captureScreen('player-headphones');
  await phone.pressExactButton(t('common.play'));

  await page.evaluate(() => {
    const { nearby, player } = window.phone.rootStore.stores!;
    player.playPlace(nearby.containingAreas[0]);
  });
  await phone.waitForText(t('common.sources'));
  await phone.captureScreen('player-area');
}

async function captureJustPassed(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await phone.pressExactButton(t('common.pause'));
  await phone.jumpToDestination('Lindenfurt Cathedral');
  await page.waitForFunction(
    () => window.phone.rootStore.stores?.guide.pendingPlace,
  );
  await phone.jumpToDestination('River Palace');
  await page.waitForFunction(() => {
    const { guide, nearby } = window.phone.rootStore.stores!;
    return nearby.candidates[0].place.id !== guide.pendingPlace?.id;
  });
  await phone.pressExactButton(t('common.play'));
  await phone.pressExactButton(t('player.skip'));
  await phone.waitForText(t('player.justPassed'));
  await phone.captureScreen('player-just-passed');
}

async function captureRoute(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await page.route('**/getEpisode', refuseCall);
  const lastStop = await page.evaluate(async () => {
    const { nearby, routes, walkLifecycle } = window.phone.rootStore.stores!;
    const stops = [nearby.candidates[0].place, nearby.candidates[2].place];
    const { route } = await routes.createRoute({ name: 'Lindenfurt', stops });
    await walkLifecycle.startWalk(route);
    return stops[1];
  });
  await phone.captureScreen('player-route');

  await page.evaluate(
    (position) => window.phone.walker.jumpToPosition(position),
    lastStop,
  );
  await phone.waitForText(t('player.failed'));
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await phone.captureScreen('player-route-finished');
  await phone.pressButton(t('player.endWalk'));
  await phone.pressButton(t('common.done'));
}

async function captureWarnings(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await page.unrouteAll();
  await phone.setPermission('backgroundLocation', 'blocked');
  await phone.pressButton(t('home.startWalk'));
  await phone.waitForText(t('common.sources'));
  await page.evaluate(() => {
    window.phone.walker.accuracyM = 120;
  });
  await phone.captureScreen('player-pocket-mode');

  await phone.pressExactButton(t('player.skip'));
  await phone.captureScreen('player-between-places-pocket-mode');
  await phone.pressButton(t('player.allowBackground'));
  await phone.captureScreen('permission-settings');
  await phone.pressButton(t('common.openSettings'));
  await phone.setPermission('backgroundLocation', 'granted');

  await phone.waitForText(t('player.warning.weakSignal'));
  await phone.captureScreen('player-weak-signal');
  await phone.setOnline(false);
  await phone.captureScreen('player-offline');

  await phone.setOnline(true);
  await phone.setPermission('location', 'blocked');
  await phone.waitForText(t('player.warning.noLocation'));
  await phone.captureScreen('player-location-revoked');
}
