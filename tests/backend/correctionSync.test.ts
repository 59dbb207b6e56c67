import { when } from 'mobx';
import { expect, onTestFinished, test } from 'vitest';
import { findLoginCode } from '../../dev/controlClient';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createTestEmail } from '../../dev/testEmail';
import { buildCorrection, resolveTestReport } from '../../dev/testReports';
import { createTestReviewer } from '../../dev/testReviewer';
import { createTestUser } from '../../dev/testUsers';
import { loadDestinationEpisode } from '../../dev/testWalks';
import { getPlace } from '../../functions/src/places/getPlaces';
import { createApiClient } from '../../src/services/apiClient';
import { systemClock } from '../../src/services/systemClock';
import { RootStore } from '../../src/stores/RootStore';
import { setUpBackend } from '../support/backend';
import { createTestServices } from '../support/stores';

const backend = await setUpBackend();
const user = await createTestUser(backend);
const reviewer = await createTestReviewer(backend, createTestEmail());
const episode = await loadDestinationEpisode(backend, user, 'River Palace');

/** Runs the app's stores against the backend, with the episode's place downloaded. */
async function launchPhone() {
  const device = createFakeDevice(systemClock);
  const api = createApiClient(
    user.api.callFunction,
    device.connectivity,
    systemClock,
  );
  const rootStore = new RootStore({ ...createTestServices(), ...device, api });
  onTestFinished(() => rootStore.stop());
  await rootStore.start();
  await rootStore.session.requestLoginCode(user.email);
  await rootStore.signIn(
    user.email,
    findLoginCode(backend.mailServer.messages, user.email),
  );
  const stores = rootStore.stores!;
  await stores.downloads.downloadPlace(
    await getPlace(backend.dependencies, episode.placeId, 'en'),
    'light',
  );
  await when(() => stores.downloads.items[0].state === 'ready');
  return { ...stores, rootStore, connectivity: device.connectivity };
}

test('a report made offline leads to a corrected download', async () => {
  const { connectivity, downloads, episodes, media, reports, rootStore } =
    await launchPhone();
  connectivity.setState({ isOnline: false });
  await reports.submitReport(episode, {
    sentenceIndexes: [0],
    category: 'factWrong',
    note: '',
  });
  connectivity.setState({ isOnline: true });
  await when(() => reports.items[0].state === 'open');

  await resolveTestReport(
    reviewer,
    reports.items[0].id,
    buildCorrection('It was built in 1903.'),
  );
  await rootStore.refreshFromServer();
  await when(() => downloads.items[0].state === 'ready');

  connectivity.setState({ isOnline: false });
  const downloaded = (await episodes.loadEpisode(episode.placeId, 'en'))
    .episode!;
  expect(downloaded.sentences).toMatchObject([
    { text: 'It was built in 1903.' },
  ]);
  expect(media.hasFile(downloaded.audioUrl)).toBe(true);
});
