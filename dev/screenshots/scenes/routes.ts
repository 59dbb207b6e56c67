import { refuseCallWithCode } from '../refuseCall';
import { saveNearbyPlaces } from '../saveNearbyPlaces';
import type { ScenePage } from '../ScenePage';

const STOP_COUNT = 4;

export async function runScene(phone: ScenePage): Promise<void> {
  await phone.signIn();
  await phone.openTab('routes');
  await phone.waitForText(phone.t('routes.emptyTitle'));
  await phone.captureScreen('routes-empty');

  await captureEditor(phone);
  await captureRoute(phone);
  await captureSuggestion(phone);
  await captureWalk(phone);
}

async function captureEditor(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await phone.pressButton(t('routes.new'));
  await phone.waitForText(t('routes.editor.noPlacesTitle'));
  await phone.captureScreen('route-editor-no-places');

  await saveNearbyPlaces(phone);
  for (let index = 0; index < STOP_COUNT; index += 1) {
    await page.getByRole('checkbox', { checked: false }).first().click();
  }
  await phone.captureScreen('route-editor-stops');

  await phone.pressButton(t('common.continue'));
  await phone.pressButton(t('routes.editor.save'));
  await phone.captureScreen('route-editor-blank-name');

  await page
    .getByLabel(t('routes.editor.name'))
    .fill(phone.language === 'de' ? 'Sonntagsrunde' : 'Sunday stroll');
  const handle = page
    .getByText(t('routes.editor.move'), { exact: true })
    .nth(1);
  await handle.evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
  const { x, y } = (await handle.boundingBox())!;
  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(x, y - 56, { steps: 8 });
  await phone.captureScreen('route-editor-drag');
  await page.mouse.up();

  await phone.pressButton('2. ');
  await phone.captureScreen('route-editor-move');
  await phone.pressButton(t('routes.editor.moveUp'));

  await phone.pressButton(t('common.cancel'));
  await phone.captureScreen('route-editor-discard');
  await phone.pressButton(t('common.keepEditing'));
}

async function captureRoute(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await phone.setOnline(false);
  await phone.pressButton(t('routes.editor.save'));
  await phone.waitForText(t('routes.approximateHint'));
  await phone.captureScreen('route-approximate');

  await phone.setOnline(true);
  await page
    .getByText(t('routes.approximateHint'))
    .waitFor({ state: 'hidden' });
  await phone.captureScreen('route');

  await phone.pressButton(t('routes.delete'));
  await phone.captureScreen('route-delete');
  await phone.pressButton(t('common.cancel'));

  await phone.pressButton(t('downloads.download'));
  await phone.pressButton('1. ');
  await phone.pressButton(t('place.addToRoute'));
  await phone.pressButton(t('routes.stopCount', { count: STOP_COUNT }));
  await phone.captureScreen('place-add-to-route');
  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('common.back'));
}

async function captureSuggestion(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await phone.pressButton(t('routes.suggest.title'));
  await phone.captureScreen('suggest');

  await phone.setPermission('location', 'blocked');
  await phone.captureScreen('suggest-no-position');
  await phone.setPermission('location', 'granted');

  await phone.setOnline(false);
  await phone.captureScreen('suggest-offline');
  await phone.setOnline(true);

  await page.route('**/suggestRoute', (route) =>
    refuseCallWithCode(route, 'tooFewPlaces'),
  );
  await page.getByRole('radio').last().click();
  await phone.pressButton(t('routes.suggest.submit'));
  await phone.waitForText(t('errors.tooFewPlaces'));
  await phone.captureScreen('suggest-too-few-places');
  await page.unrouteAll();

  await phone.pressButton(t('routes.suggest.submit'));
  await phone.waitForText(t('routes.suggest.accept'));
  await phone.captureScreen('suggest-result');
  await phone.pressButton(t('routes.suggest.accept'));
}

async function captureWalk(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await phone.pressExactButton(t('routes.start'));
  await page.waitForFunction(
    () => window.phone.rootStore.stores?.player.episode,
  );
  await page.getByText(t('routes.saved')).waitFor({ state: 'hidden' });
  await phone.pressExactButton(t('map.label'));
  await phone.captureScreen('map-route');

  await phone.pressButton(t('common.close'));
  await phone.pressExactButton(t('player.hide'));
  await phone.captureScreen('route-in-progress');

  await phone.pressButton(t('common.back'));
  await phone.waitForText(t('routes.downloaded'));
  await phone.captureScreen('routes');

  await phone.pressButton(t('routes.downloaded'));
  await phone.pressExactButton(t('routes.start'));
  await phone.captureScreen('route-switch');
}
