import { Emitter } from '../utils/Emitter';
import NativeDevice from './specs/NativeDevice';
import { SystemSynthesizer } from './SystemSynthesizer';

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
}));
jest.mock('./specs/NativeDevice', () => ({
  listVoices: jest.fn(),
  synthesizeToFile: jest.fn(),
}));

const VOICE = { id: 'anna', localeTag: 'de-DE', quality: 1, isDefault: false };

function createSynthesizer() {
  NativeDevice.listVoices.mockResolvedValue([VOICE]);
  const lifecycle = new Emitter();
  const synthesizer = new SystemSynthesizer({
    onChange: lifecycle.addListener,
  });
  return { lifecycle, synthesizer };
}

test('writes the sentence below the documents directory', async () => {
  const { synthesizer } = createSynthesizer();

  await synthesizer.synthesizeToFile('Hallo.', 'de', 'voice/1.wav');

  expect(NativeDevice.synthesizeToFile).toHaveBeenLastCalledWith(
    'Hallo.',
    'anna',
    '/documents/voice/1.wav',
  );
});

test('rejects a language without a voice', async () => {
  const { synthesizer } = createSynthesizer();

  await expect(
    synthesizer.synthesizeToFile('Hei.', 'nb', 'voice/1.wav'),
  ).rejects.toThrow('language nb');
});

test('finds a better voice after the user returns from the settings', async () => {
  const { lifecycle, synthesizer } = createSynthesizer();
  await synthesizer.synthesizeToFile('Hallo.', 'de', 'voice/1.wav');
  const premiumVoice = { ...VOICE, id: 'petra', quality: 3 };
  NativeDevice.listVoices.mockResolvedValue([VOICE, premiumVoice]);

  lifecycle.emitEvent(true);
  await synthesizer.synthesizeToFile('Hallo.', 'de', 'voice/2.wav');

  const [, voiceId] = NativeDevice.synthesizeToFile.mock.lastCall;
  expect(voiceId).toBe('petra');
});
