import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { VoiceRecognizer } from './VoiceRecognizer';

jest.mock('@react-native-voice/voice', () => ({
  destroy: jest.fn(async () => undefined),
  start: jest.fn(async () => undefined),
}));

async function startListening(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const clock = new FakeClock();
  const recognizer = new VoiceRecognizer(clock);
  const events = [];
  await recognizer.startListening('de', {
    onTranscript: (text) => events.push(text),
    onEnd: () => events.push('end'),
    onError: (reason) => events.push(reason),
  });
  return { clock, recognizer, events };
}

test('listens in the locale of the language', async () => {
  await startListening('android');

  expect(Voice.start).toHaveBeenCalledWith('de-DE');
});

test('ends on Android with the final transcript', async () => {
  const { events } = await startListening('android');

  Voice.onSpeechPartialResults({ value: ['wie'] });
  Voice.onSpeechResults({ value: ['wie alt'] });

  expect(events).toEqual(['wie', 'wie alt', 'end']);
});

test('ends on iOS after 2 s without a new word', async () => {
  const { clock, events } = await startListening('ios');

  Voice.onSpeechPartialResults({ value: ['wie alt'] });
  await clock.advanceTime(2000);

  expect(events).toEqual(['wie alt', 'end']);
});

test('reports no speech on iOS after 8 s of silence', async () => {
  const { clock, events } = await startListening('ios');

  await clock.advanceTime(8000);

  expect(events).toEqual(['noSpeech']);
});

test.each([
  ['7/No match', 'noSpeech'],
  ['2/Network error', 'unavailable'],
])('reports the error "%s" as %s', async (message, expectedReason) => {
  const { events } = await startListening('android');

  Voice.onSpeechError({ error: { message } });

  expect(events).toEqual([expectedReason]);
});

test('reports a recognizer that does not start as unavailable', async () => {
  Voice.start.mockRejectedValueOnce(new Error('no recognition service'));

  const { events } = await startListening('android');

  expect(events).toEqual(['unavailable']);
});

test('reports nothing after it is stopped', async () => {
  const { clock, recognizer, events } = await startListening('ios');

  await recognizer.stopListening();
  Voice.onSpeechError({ error: { message: '216/Cancelled' } });
  await clock.advanceTime(8000);

  expect(events).toEqual([]);
});

test('holds playback back until the recording session is released', async () => {
  const { clock, recognizer } = await startListening('ios');
  Voice.destroy.mockReturnValueOnce(new Promise(() => undefined));
  const startPlayback = jest.fn();

  recognizer.stopListening().then(startPlayback);
  await clock.advanceTime(1000);

  expect(startPlayback).not.toHaveBeenCalled();
});
