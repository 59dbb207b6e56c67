import {
  createTownServices,
  launchWalk,
  listAudioTitles,
  NARRATION_SEC,
} from '../../../../tests/support/guide';
import { buildPlaceAt } from '../../../../tests/support/positions';

const placesWithoutEpisode = [
  buildPlaceAt('Plaque', 0, 10),
  buildPlaceAt('Stone', 50, 10),
  buildPlaceAt('Well', 200, 10),
];

function launchWalkWithVoice(services = createTownServices()) {
  services.deviceSynthesizer.installedLanguages = ['en'];
  return launchWalk(services);
}

test('announces a lost signal once', async () => {
  const app = await launchWalkWithVoice();

  app.walker.stopFixes();
  await app.advanceSeconds(300);

  expect(listAudioTitles(app.services)).toEqual([
    expect.stringContaining('signal lost'),
  ]);
});

test('announces a lost connection after the current narration', async () => {
  const app = await launchWalkWithVoice(
    createTownServices({ places: [buildPlaceAt('Mill', 10)] }),
  );

  app.services.connectivity.setState({ isOnline: false });
  await app.advanceSeconds(2 * NARRATION_SEC);

  expect(listAudioTitles(app.services)).toEqual([
    'Mill',
    expect.stringContaining('No connection'),
  ]);
});

test('does not announce a brief loss of the connection', async () => {
  const app = await launchWalkWithVoice();

  app.services.connectivity.setState({ isOnline: false });
  await app.advanceSeconds(5);
  app.services.connectivity.setState({ isOnline: true });
  await app.advanceSeconds(30);

  expect(listAudioTitles(app.services)).toEqual([]);
});

test('names passed places without an episode at most once a minute', async () => {
  const app = await launchWalkWithVoice(
    createTownServices({ placesWithoutEpisode }),
  );

  await app.moveTo(200);

  expect(listAudioTitles(app.services)).toEqual([
    'Nearby: Plaque.',
    'Nearby: Well.',
  ]);
});

test('names no passed place in music mode', async () => {
  const app = await launchWalkWithVoice(
    createTownServices({ placesWithoutEpisode: placesWithoutEpisode.slice(2) }),
  );
  await app.preferences.updatePreferences({ betweenMode: 'music' });

  await app.moveTo(200);

  expect(listAudioTitles(app.services)).toEqual([]);
});

test('shows a notice as a toast when the phone has no voice', async () => {
  const app = await launchWalk(createTownServices({ placesWithoutEpisode }));

  expect(app.toasts.toast?.message).toBe('Nearby: Plaque.');
});
