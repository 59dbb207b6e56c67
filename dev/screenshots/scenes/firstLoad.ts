import { MINUTE_MS } from '@hereabouts/contracts';
import type { Route } from 'playwright-core';
import { refuseCallWithCode } from '../refuseCall';
import type { ScenePage } from '../ScenePage';

const TABS = ['saved', 'routes'] as const;
const LIST_CALL_PATTERN = /\/(listSavedPlaces|listRoutes)$/;

function failCall(route: Route): Promise<void> {
  return refuseCallWithCode(route, 'internal');
}

export async function runScene(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  const heldRoutes: Route[] = [];
  await page.route(LIST_CALL_PATTERN, (route) => heldRoutes.push(route));
  await page.clock.install();
  await page.addInitScript(() => {
    window.onPhoneCreated = ({ device }) => {
      device.location.emitFix = () => undefined;
    };
  });
  await phone.signIn();
  for (const tab of TABS) {
    await phone.openTab(tab);
    await phone.captureScreen(`${tab}-loading`);
  }

  await page.route(LIST_CALL_PATTERN, failCall);
  await Promise.all(heldRoutes.map(failCall));
  for (const tab of TABS) {
    await phone.openTab(tab);
    await phone.waitForText(t('common.retry'));
    await phone.captureScreen(`${tab}-error`);
  }

  await phone.openTab('home');
  await page.clock.fastForward(MINUTE_MS);
  await phone.waitForText(t('home.location.noSignal.title'));
  await phone.captureScreen('home-no-signal');
}
