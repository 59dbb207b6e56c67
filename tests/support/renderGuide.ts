import { act } from '@testing-library/react-native';
import { createTownServices, launchGuide } from './guide';
import { pressControl } from './interactions';
import { renderApp } from './renderApp';

/** The whole app on simulated time and a scripted API, at the origin. */
export async function renderGuide(services = createTownServices()) {
  const app = await launchGuide(services);
  await app.standAt(0);
  await renderApp(app.rootStore);

  async function advanceSeconds(durationSec: number) {
    await act(() => app.advanceSeconds(durationSec));
  }

  async function moveTo(eastM: number) {
    await act(() => app.moveTo(eastM));
  }

  function pressButton(name: string | RegExp) {
    return pressControl(services, 'button', name);
  }

  await advanceSeconds(0);
  return { ...app, advanceSeconds, moveTo, pressButton };
}

/** Starts a walk from Home, which opens the player. */
export async function renderWalk(services = createTownServices()) {
  const app = await renderGuide(services);
  await app.pressButton('Start walk');
  return app;
}
