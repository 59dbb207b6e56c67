import { screen } from '@testing-library/react-native';
import { FakeBackend } from '../../../tests/support/FakeBackend';
import { setConnectivity } from '../../../tests/support/interactions';
import {
  addPastWalk,
  PLAYED_PLACE_ID,
  renderPastWalk,
} from '../../../tests/support/renderPastWalk';
import { launchStores } from '../../../tests/support/stores';

let backend;
let phone;

beforeEach(() => {
  backend = new FakeBackend();
  phone = backend.createServices();
  addPastWalk(backend);
});

test('shows the transcript after a cold start without a connection', async () => {
  const { rootStore } = await launchStores(phone);
  rootStore.stop();
  phone.connectivity.setState({ isOnline: false });

  await renderPastWalk(phone);

  expect(screen.getByText('Its wheel still turns.')).toBeOnTheScreen();
});

test('marks an episode that a reviewer has corrected', async () => {
  backend.correctEpisode(PLAYED_PLACE_ID);

  await renderPastWalk(phone);

  expect(screen.getByText('Corrected since your walk')).toBeOnTheScreen();
});

test('marks an episode that a reviewer has removed', async () => {
  backend.removeEpisode(PLAYED_PLACE_ID);

  await renderPastWalk(phone);

  expect(screen.getByText('Story removed')).toBeOnTheScreen();
});

test('Play plays the episode', async () => {
  const app = await renderPastWalk(phone);

  await app.pressButton('Play: Old Mill');

  expect(phone.audioPlayer.activeRequest.title).toBe('Old Mill');
});

test('Pause silences the episode', async () => {
  const app = await renderPastWalk(phone);
  await app.pressButton('Play: Old Mill');

  await app.pressButton('Pause: Old Mill');

  expect(phone.audioPlayer.activeRequest).toBeUndefined();
});

test.each(['Play: Old Mill', 'Share'])(
  '"%s" says when it lacks a connection',
  async (buttonName) => {
    const app = await renderPastWalk(phone);
    await setConnectivity(phone, { isOnline: false });

    await app.pressButton(buttonName);

    expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
  },
);

test('Delete removes the walk only after a confirmation', async () => {
  const app = await renderPastWalk(phone);
  await app.pressButton('Delete');
  expect(backend.walks.size).toBe(1);

  await app.pressButton('Delete walk');

  expect(backend.walks.size).toBe(0);
  expect(screen.getByText('No walks yet')).toBeOnTheScreen();
});
