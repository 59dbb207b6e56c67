import { Platform } from 'react-native';
import TrackPlayer, { Event } from 'react-native-track-player';
import chimeAssetId from '../../assets/chime.wav';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { TrackAudioPlayer } from './TrackAudioPlayer';

jest.mock('react-native-track-player', () => {
  const enumeration = new Proxy({}, { get: (_target, name) => name });
  const methodNames = [
    'add',
    'addEventListener',
    'getPlayWhenReady',
    'play',
    'reset',
    'setRate',
    'setupPlayer',
    'skip',
    'updateOptions',
  ];
  return {
    __esModule: true,
    default: Object.fromEntries(methodNames.map((name) => [name, jest.fn()])),
    AndroidAudioContentType: enumeration,
    AppKilledPlaybackBehavior: enumeration,
    Capability: enumeration,
    Event: enumeration,
    IOSCategory: enumeration,
    IOSCategoryMode: enumeration,
    IOSCategoryOptions: enumeration,
  };
});

const SEGMENT = { uri: 'file:///episode.mp3', durationMs: 30_000 };

let clock;
let player;
let events;

beforeEach(() => {
  jest.resetAllMocks();
  clock = new FakeClock();
  player = new TrackAudioPlayer(clock);
  events = [];
  player.onEvent((event) => events.push(event));
});

function startPlayback(overrides = {}) {
  return player.startPlayback({
    segments: [SEGMENT],
    start: { segmentIndex: 0, positionMs: 0 },
    rate: 1,
    title: 'Cathedral',
    ...overrides,
  });
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function emitLibraryEvent(name, payload) {
  const [, listener] = TrackPlayer.addEventListener.mock.calls.find(
    ([eventName]) => eventName === name,
  );
  listener(payload);
  await flushPromises();
}

function stallOnce(method) {
  method.mockReturnValueOnce(new Promise(() => undefined));
}

test('queues the chime as a bundled asset before the first word', async () => {
  await startPlayback({ segments: [player.chime, SEGMENT] });

  const [[tracks]] = TrackPlayer.add.mock.calls;
  expect(tracks.map(({ url }) => url)).toEqual([chimeAssetId, SEGMENT.uri]);
});

test('resumes from the stored position', async () => {
  await startPlayback({ start: { segmentIndex: 0, positionMs: 12_500 } });

  expect(TrackPlayer.skip).toHaveBeenCalledWith(0, 12.5);
});

test('empties the queue on stop, which ends the ducking', async () => {
  await startPlayback();

  await player.stopPlayback();

  expect(TrackPlayer.reset).toHaveBeenCalledTimes(1);
});

test('empties the queue on stop after a failed start too', async () => {
  TrackPlayer.play.mockRejectedValueOnce(new Error('play failed'));
  await expect(startPlayback()).rejects.toThrow('play failed');

  await player.stopPlayback();

  expect(TrackPlayer.reset).toHaveBeenCalledTimes(1);
});

test('adds no track while a reset is running', async () => {
  await startPlayback();
  stallOnce(TrackPlayer.reset);

  player.stopPlayback();
  startPlayback();
  await flushPromises();

  expect(TrackPlayer.add).toHaveBeenCalledTimes(1);
});

test('never plays a request that was stopped before its turn', async () => {
  await Promise.all([startPlayback(), player.stopPlayback()]);

  expect(TrackPlayer.play).not.toHaveBeenCalled();
});

test('ignores a seek while nothing is loaded', async () => {
  await player.seekTo({ segmentIndex: 3, positionMs: 0 });

  expect(TrackPlayer.skip).not.toHaveBeenCalled();
});

test('reports progress in milliseconds', async () => {
  await startPlayback();

  await emitLibraryEvent(Event.PlaybackProgressUpdated, {
    track: 0,
    position: 1.5,
  });

  expect(events).toEqual([
    { type: 'progress', segmentIndex: 0, positionMs: 1500 },
  ]);
});

test('drops progress while a seek is running', async () => {
  await startPlayback();
  stallOnce(TrackPlayer.skip);
  player.seekTo({ segmentIndex: 0, positionMs: 20_000 });

  await emitLibraryEvent(Event.PlaybackProgressUpdated, {
    track: 0,
    position: 1.5,
  });

  expect(events).toEqual([]);
});

test.each([
  [Event.PlaybackQueueEnded, 'ended'],
  [Event.PlaybackError, 'error'],
])('reports %s as %s', async (name, type) => {
  await startPlayback();

  await emitLibraryEvent(name, {});

  expect(events).toMatchObject([{ type }]);
});

test('does not take the end of a replaced playback for the new one', async () => {
  await startPlayback();
  startPlayback();

  await emitLibraryEvent(Event.PlaybackQueueEnded);

  expect(events).toEqual([]);
});

test('reports a call as an interruption', async () => {
  await startPlayback();

  await emitLibraryEvent(Event.RemoteDuck, { paused: true });

  expect(events).toEqual([{ type: 'interrupted' }]);
});

test('does not take the end of a call on iOS for a new interruption', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await startPlayback();

  await emitLibraryEvent(Event.RemoteDuck, { paused: true, permanent: true });

  expect(events).toEqual([]);
});

test('reports a permanent loss of focus on Android as an interruption', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await startPlayback();

  await emitLibraryEvent(Event.RemoteDuck, { paused: true, permanent: true });

  expect(events).toEqual([{ type: 'interrupted' }]);
});

test('reports an interruption when disconnected headphones pause the player', async () => {
  await startPlayback();
  TrackPlayer.getPlayWhenReady.mockResolvedValue(false);

  await emitLibraryEvent(Event.PlaybackPlayWhenReadyChanged, {
    playWhenReady: false,
  });

  expect(events).toEqual([{ type: 'interrupted' }]);
});

test('ignores a pause event once the player is playing again', async () => {
  await startPlayback();
  TrackPlayer.getPlayWhenReady.mockResolvedValue(true);

  await emitLibraryEvent(Event.PlaybackPlayWhenReadyChanged, {
    playWhenReady: false,
  });

  expect(events).toEqual([]);
});

test('reports 5 s without progress as an interruption', async () => {
  await startPlayback();

  await clock.advanceTime(5000);

  expect(events).toEqual([{ type: 'interrupted' }]);
});

test('counts the stall timeout from the last progress', async () => {
  await startPlayback();
  await clock.advanceTime(4000);
  await emitLibraryEvent(Event.PlaybackProgressUpdated, {
    track: 0,
    position: 4,
  });

  await clock.advanceTime(4000);

  expect(events).toMatchObject([{ type: 'progress' }]);
});

test('reports no stall after a stop', async () => {
  await startPlayback();
  await player.stopPlayback();

  await clock.advanceTime(5000);

  expect(events).toEqual([]);
});

test('reports the headset button between episodes too', async () => {
  await emitLibraryEvent(Event.RemotePlayPause);

  expect(events).toEqual([{ type: 'remoteCommand', command: 'toggle' }]);
});
