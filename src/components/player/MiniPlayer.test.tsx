import { screen } from '@testing-library/react-native';
import {
  createTownServices,
  NARRATION_SEC,
} from '../../../tests/support/guide';
import { buildPlaceAt } from '../../../tests/support/positions';
import { renderWalk } from '../../../tests/support/renderGuide';

async function hidePlayer() {
  const places = [buildPlaceAt('Mill', 20), buildPlaceAt('Tower', 200)];
  const app = await renderWalk(createTownServices({ places }));
  await app.pressButton('Hide');
  return app;
}

test('counts down the remaining time', async () => {
  const app = await hidePlayer();

  await app.advanceSeconds(6);

  expect(screen.getByText('Playing · 0:10 left')).toBeOnTheScreen();
});

test('pauses the narration', async () => {
  const app = await hidePlayer();

  await app.pressButton('Pause');

  expect(screen.getByText('Paused · 0:16 left')).toBeOnTheScreen();
});

test('names the next place between places', async () => {
  const app = await hidePlayer();

  await app.advanceSeconds(NARRATION_SEC);

  expect(screen.getByText('Next: Tower')).toBeOnTheScreen();
});

test('opens the player', async () => {
  const app = await hidePlayer();

  await app.pressButton('Mill');

  expect(screen.getByText('The mill is old.')).toBeOnTheScreen();
});

test('disappears when the walk ends', async () => {
  const app = await hidePlayer();

  await app.pressButton('End walk');

  expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
});
