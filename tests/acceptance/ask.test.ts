import { fireEvent, screen } from '@testing-library/react-native';
import { when } from 'mobx';
import {
  pressControl,
  runUntilIdle,
  setConnectivity,
} from '../support/interactions';
import { createPhone, launchSignedInApp } from '../support/launchApp';
import { saveRoute } from '../support/sampleTown';
import { startWalkAt } from '../support/startWalkAt';

test('acceptance check 5: "When was this built?" gets an answer with audio and a source', async () => {
  const phone = await startWalkAt('Lindenfurt Cathedral');
  await pressControl(phone, 'button', 'Ask');
  const narrationAudio = phone.audioPlayer.activeRequest.segments.at(-1);

  fireEvent.changeText(
    screen.getByLabelText('Your question'),
    'When was this built?',
  );
  await pressControl(phone, 'button', 'Send');

  expect(screen.getByText(/1894/)).toBeOnTheScreen();
  expect(phone.audioPlayer.activeRequest.segments).not.toContainEqual(
    narrationAudio,
  );
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Sources · [1-9]/ }),
  ).toBeOnTheScreen();
});

async function startDownloadedRouteOffline() {
  const phone = await createPhone('River Palace');
  const { stores } = (await launchSignedInApp(phone)).rootStore;
  const { downloads, routes, walkLifecycle } = stores;
  await runUntilIdle(phone, async () => {
    await saveRoute(phone, stores, 'Old Town', [
      'River Palace',
      'Lindenfurt Cathedral',
    ]);
    await downloads.downloadRoute(routes.items[0], 'light');
    await when(() => downloads.items[0].state === 'ready');
  });
  await setConnectivity(phone, { isOnline: false });
  await runUntilIdle(phone, () => walkLifecycle.startWalk(routes.items[0]));
  return phone;
}

test('acceptance check 8: Ask needs a connection while a downloaded route plays offline', async () => {
  const phone = await startDownloadedRouteOffline();
  await pressControl(phone, 'button', 'Open player');

  await pressControl(phone, 'button', 'Ask');

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(phone.audioPlayer.activeRequest?.title).toBe('River Palace');
});
