import {
  createTownServices,
  launchGuide,
  launchWalk,
  stallForever,
} from '../../../../tests/support/guide';
import { buildPlaceAt } from '../../../../tests/support/positions';

type Services = ReturnType<typeof createTownServices>;

const mill = buildPlaceAt('Mill', 0, 30);

function createServicesWithVoice(places = [mill]) {
  const services = createTownServices({ places });
  services.deviceSynthesizer.installedLanguages = ['en'];
  return services;
}

/** Without the chime. */
function listPlayingExtensions({ audioPlayer }: Services) {
  return audioPlayer.activeRequest?.segments
    .filter(({ uri }) => uri !== audioPlayer.chime.uri)
    .map(({ uri }) => uri.slice(-3));
}

function listStoredExtensions({ fileStorage }: Services) {
  return [...fileStorage.files.keys()].map((path) => path.slice(-3));
}

test('plays one file per sentence in the phone’s voice', async () => {
  const { services } = await launchWalk(createServicesWithVoice());

  expect(listPlayingExtensions(services)).toEqual(['wav', 'wav', 'wav']);
});

test('writes each sentence once and skips the MP3 while the voice works', async () => {
  const { services } = await launchWalk(createServicesWithVoice());

  expect(listStoredExtensions(services)).toEqual(['wav', 'wav', 'wav']);
});

test('plays the MP3 when the language has no voice', async () => {
  const { services } = await launchWalk(createTownServices({ places: [mill] }));

  expect(listPlayingExtensions(services)).toEqual(['mp3']);
});

test('plays the MP3 when the user prefers the server’s voice', async () => {
  const app = await launchGuide(createServicesWithVoice());
  await app.preferences.updatePreferences({ voice: 'server' });

  app.player.playPlace(mill);
  await app.advanceSeconds(0);

  expect(listPlayingExtensions(app.services)).toEqual(['mp3']);
});

test('plays the MP3 when the voice stalls for 5 s', async () => {
  const services = createServicesWithVoice();
  services.deviceSynthesizer.synthesizeToFile = stallForever;
  const app = await launchWalk(services);

  await app.advanceSeconds(5);

  expect(listPlayingExtensions(services)).toEqual(['mp3']);
});

test('continues the sentence from the MP3 when a voice file fails to play', async () => {
  const app = await launchWalk(createServicesWithVoice());
  app.player.seekToSentence(2);

  app.services.audioPlayer.emitEvent({
    type: 'error',
    error: new Error('injected failure'),
  });
  await app.advanceSeconds(0);

  expect(app.services.audioPlayer.activeRequest).toMatchObject({
    segments: [{ uri: expect.stringMatching(/mp3$/) }],
    start: { positionMs: 13_000 },
  });
});

test('speaks the side after the chime while the user walks straight', async () => {
  const services = createServicesWithVoice([buildPlaceAt('Gate', 100, 30)]);
  const app = await launchWalk(services);

  await app.moveTo(76);

  const [sideSegment] = (await app.deviceVoice.synthesizeTexts(
    ['On your left.'],
    'en',
  ))!;
  expect(services.audioPlayer.activeRequest?.segments[1]).toEqual(sideSegment);
});

test('keeps at most 100 voice files', async () => {
  const { deviceVoice, services } = await launchGuide(
    createServicesWithVoice(),
  );

  await deviceVoice.synthesizeTexts([...Array(120).keys()].map(String), 'en');

  expect(services.fileStorage.files.size).toBe(100);
});

test('deletes the voice files at the next launch', async () => {
  const { deviceVoice, rootStore, services } = await launchGuide(
    createServicesWithVoice(),
  );
  await deviceVoice.synthesizeTexts(['The mill is old.'], 'en');
  rootStore.stop();

  await launchGuide(services);

  expect(services.fileStorage.files.size).toBe(0);
});

test('leaves no voice file that was being written at sign-out', async () => {
  const services = createServicesWithVoice();
  const { clock, deviceSynthesizer, fileStorage } = services;
  deviceSynthesizer.synthesizeToFile = async (text, _language, path) => {
    await new Promise<void>((resolve) => clock.startTimer(resolve, 1000));
    await fileStorage.writeFile(path, new Blob([text]));
    return 2000;
  };
  const app = await launchGuide(services);
  app.deviceVoice.synthesizeTexts(['The mill is old.'], 'en');
  await app.advanceSeconds(0);

  await app.rootStore.signOut();
  await app.advanceSeconds(1);

  expect(fileStorage.files.size).toBe(0);
});
