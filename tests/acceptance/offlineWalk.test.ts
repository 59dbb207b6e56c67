import { fireEvent, screen } from '@testing-library/react-native';
import { listAudioTitles } from '../support/guide';
import { pressControl, runUntilIdle } from '../support/interactions';
import {
  createPhone,
  launchApp,
  launchSignedInApp,
} from '../support/launchApp';
import { moveToDestination, saveRoute } from '../support/sampleTown';

const STOP_NAMES = ['River Palace', 'Lindenfurt Cathedral'];

async function openRoute(phone) {
  await pressControl(phone, 'tab', 'Routes');
  await pressControl(phone, 'button', /Old Town/);
}

async function createPhoneWithDownloadedRoute() {
  const phone = await createPhone();
  const { rootStore, killApp } = await launchSignedInApp(phone);
  await runUntilIdle(phone, () =>
    saveRoute(phone, rootStore.stores, 'Old Town', STOP_NAMES),
  );
  await openRoute(phone);
  await pressControl(phone, 'button', 'Download');
  expect(screen.getByText(/^Downloaded ·/)).toBeOnTheScreen();
  killApp();
  return phone;
}

test('acceptance check 8: a downloaded route plays after a cold start in airplane mode', async () => {
  const phone = await createPhoneWithDownloadedRoute();
  phone.connectivity.setState({ isOnline: false });
  await launchApp(phone);

  await openRoute(phone);
  fireEvent.press(screen.getByLabelText('Start'));
  await moveToDestination(phone, STOP_NAMES[0]);
  await pressControl(phone, 'button', 'Skip');
  await moveToDestination(phone, STOP_NAMES[1]);

  expect(listAudioTitles(phone)).toEqual(STOP_NAMES);
  expect(phone.audioPlayer.activeRequest.segments.at(-1).uri).toMatch(/^file:/);
  expect(screen.getByText(/^Lindenfurt Cathedral is the/)).toBeOnTheScreen();
});
