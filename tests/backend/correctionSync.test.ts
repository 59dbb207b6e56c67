import { expect, onTestFinished, test } from 'vitest';
import { findLoginCode } from '../../dev/controlClient';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { createTestEmail } from '../../dev/testEmail';
import { buildCorrection, resolveTestReport } from '../../dev/testReports';
import { createTestReviewer } from '../../dev/testReviewer';
import { createTestUser } from '../../dev/testUsers';
import { loadDestinationEpisode } from '../../dev/testWalks';
import { getPlace } from '../../functions/src/places/getPlaces';
import { createApiClient } from '../../src/services/apiClient';
import { RootStore } from '../../src/stores/RootStore';
import { setUpBackend } from '../support/backend';
import { blockClockOnNetwork } from '../support/blockClockOnNetwork';
import { createTestServices } from '../support/stores';

const backend = await setUpBackend();
const user = await createTestUser(backend);
const reviewer = await createTestReviewer(backend, createTestEmail());
const episode = await loadDestinationEpisode(backend, user, 'River Palace');

/** Runs the app's stores against the backend, with the episode's place downloaded. */
async function launchPhone() {
  const clock = new FakeClock(Date.now());
  const device = createFakeDevice(clock);
  const api = createApiClient(
    user.api.callFunction,
    device.connectivity,
    clock,
  );
  const services = { ...createTestServices(), ...device, api };
  blockClockOnNetwork(services);
  const rootStore = new RootStore(services);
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
  await clock.advanceTime(0);
  expect(stores.downloads.items[0].state).toBe('ready');
  return { ...stores, rootStore, clock, connectivity: device.connectivity };
}

test('a report made offline leads to a corrected download', async () => {
  const {
    clock,
    connectivity,
    downloads,
    episodes,
    media,
    reports,
    rootStore,
  } = await launchPhone();
  connectivity.setState({ isOnline: false });
  await reports.submitReport(episode, {
    sentenceIndexes: [0],
    category: 'factWrong',
    note: '',
  });
  connectivity.setState({ isOnline: true });
  await clock.advanceTime(0);
  expect(reports.items[0].state).toBe('open');

  await resolveTestReport(
    reviewer,
    reports.items[0].id,
    buildCorrection('It was built in 1903.'),
  );
  await rootStore.refreshFromServer();
  await clock.advanceTime(0);
  expect(downloads.items[0].state).toBe('ready');

  connectivity.setState({ isOnline: false });
  const downloaded = (await episodes.loadEpisode(episode.placeId, 'en'))
    .episode!;
  expect(downloaded.sentences).toMatchObject([
    { text: 'It was built in 1903.' },
  ]);
  expect(media.hasFile(downloaded.audioUrl)).toBe(true);
});
