import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTownServices, launchGuide } from './guide';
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

  /** Also waits for the work that the press starts and that needs no timer. */
  async function pressButton(name: string | RegExp) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceSeconds(0);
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
