import {
  createTownServices,
  launchGuide,
} from '../../../../tests/support/guide';
import { buildPlaceAt } from '../../../../tests/support/positions';

test('plays a sample of the phone’s voice', async () => {
  const { services, voiceSample } = await launchGuide();
  services.deviceSynthesizer.installedLanguages = ['en'];

  await voiceSample.playSample('device');

  expect(services.audioPlayer.activeRequest?.title).toMatch(/your guide/);
});

test('reports a missing voice', async () => {
  const { voiceSample } = await launchGuide();

  await voiceSample.playSample('device');

  expect(voiceSample.sample).toEqual({
    voice: 'device',
    status: 'unavailable',
  });
});

test('plays only the first sentence of an episode for the server’s voice', async () => {
  const app = await launchGuide(
    createTownServices({ places: [buildPlaceAt('Mill', 30)] }),
  );
  await app.standAt(0);

  await app.voiceSample.playSample('server');
  await app.advanceSeconds(3);

  expect(app.services.audioPlayer).toMatchObject({
    requests: [{ segments: [{}, { uri: expect.stringMatching(/mp3$/) }] }],
    activeRequest: undefined,
  });
});

test('ends the sample when another app takes the audio', async () => {
  const { services, voiceSample } = await launchGuide();
  services.deviceSynthesizer.installedLanguages = ['en'];
  await voiceSample.playSample('device');

  services.audioPlayer.emitEvent({ type: 'interrupted' });

  expect(voiceSample.sample).toBeUndefined();
});
