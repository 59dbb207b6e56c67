import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_REVIEWER_EMAIL } from '../../dev/testEmail';
import { buildCorrection, resolveTestReport } from '../../dev/testReports';
import {
  pressControl,
  runUntilIdle,
  setConnectivity,
} from '../support/interactions';
import {
  createPhone,
  launchApp,
  launchSignedInApp,
} from '../support/launchApp';
import { fetchPlace, moveToDestination } from '../support/sampleTown';

/** No other acceptance test may rely on this place's text, which is corrected. */
const PLACE_NAME = 'Roman Aqueduct';
const NOTE = 'The plaque on the bank gives 31 arches.';
const CORRECTED_SENTENCE = 'The aqueduct has 31 arches.';

async function signInReviewer() {
  const phone = await createPhone();
  const { killApp } = await launchSignedInApp(phone, TEST_REVIEWER_EMAIL);
  killApp();
  return phone;
}

async function reportOffline(phone) {
  await moveToDestination(phone, PLACE_NAME);
  await pressControl(phone, 'button', 'Start walk');
  await setConnectivity(phone, { isOnline: false });
  await pressControl(phone, 'button', 'Report');
  await pressControl(phone, 'radio', 'A fact is wrong');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), NOTE);
  await pressControl(phone, 'button', 'Send report');
  expect(
    screen.getByText('Thanks, we’ll check it against the sources.'),
  ).toBeOnTheScreen();
  await pressControl(phone, 'button', 'Done');
  await pressControl(phone, 'button', 'End walk');
}

test('acceptance check 10: a report made offline is open on the server after reconnecting', async () => {
  const phone = await createPhone();
  await launchSignedInApp(phone);
  await reportOffline(phone);
  await pressControl(phone, 'tab', 'Library');
  await pressControl(phone, 'radio', 'Reports');
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();

  await setConnectivity(phone, { isOnline: true });

  expect(screen.getByText('Open')).toBeOnTheScreen();
  expect(await phone.api.callFunction('listReports', {})).toMatchObject({
    reports: [{ state: 'open', episodeTitle: PLACE_NAME, note: NOTE }],
  });
});

test('a reviewer’s correction of an offline report reaches the download', async () => {
  const reviewer = await signInReviewer();
  const phone = await createPhone();
  const { rootStore, killApp } = await launchSignedInApp(phone);
  const { downloads, reports } = rootStore.stores;
  await runUntilIdle(phone, async () =>
    downloads.downloadPlace(await fetchPlace(phone, PLACE_NAME), 'light'),
  );
  await reportOffline(phone);
  const reportedAudio = phone.audioPlayer.requests[0].segments.at(-1);
  await setConnectivity(phone, { isOnline: true });

  await runUntilIdle(phone, async () => {
    await resolveTestReport(
      reviewer,
      reports.items[0].id,
      buildCorrection(CORRECTED_SENTENCE),
    );
    phone.appLifecycle.setForeground(false);
    phone.appLifecycle.setForeground(true);
  });
  killApp();
  phone.connectivity.setState({ isOnline: false });
  await launchApp(phone);
  await moveToDestination(phone, PLACE_NAME);
  await pressControl(phone, 'button', 'Start walk');

  expect(screen.getByText(CORRECTED_SENTENCE)).toBeOnTheScreen();
  expect(phone.audioPlayer.requests.at(-1).segments.at(-1).uri).not.toBe(
    reportedAudio.uri,
  );
});
