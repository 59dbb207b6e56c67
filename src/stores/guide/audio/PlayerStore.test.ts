import { autorun } from 'mobx';
import { buildEpisode } from '../../../../tests/support/builders';
import {
  createTownServices,
  launchGuide,
  launchWalk,
  NARRATION_SEC,
} from '../../../../tests/support/guide';
import { buildPlaceAt } from '../../../../tests/support/positions';

const mill = buildPlaceAt('Mill', 0, 30);

function launchNarration() {
  return launchWalk(createTownServices({ places: [mill] }));
}

test('starts an episode with the chime', async () => {
  const { audioPlayer } = (await launchNarration()).services;

  expect(audioPlayer.activeRequest).toMatchObject({
    segments: [audioPlayer.chime, { durationMs: 16_000 }],
    start: { segmentIndex: 0, positionMs: 0 },
  });
});

test('highlights the second of sentences of 2, 11 and 3 s at 12 s', async () => {
  const { player } = await launchNarration();

  player.seekToPosition(12_000);

  expect(player.sentenceIndex).toBe(1);
});

test('plays on from a tapped sentence', async () => {
  const app = await launchNarration();

  app.player.seekToSentence(2);
  await app.advanceSeconds(1);

  expect(app.player.positionMs).toBe(14_000);
});

test('notifies an observer of the sentence index once per sentence', async () => {
  const app = await launchNarration();
  const sentenceIndexes: number[] = [];
  autorun(() => sentenceIndexes.push(app.player.sentenceIndex));

  await app.advanceSeconds(15);

  expect(sentenceIndexes).toEqual([0, 1, 2]);
});

test('resumes where it was paused', async () => {
  const app = await launchNarration();
  await app.advanceSeconds(5.5);
  app.player.pausePlayback();
  await app.advanceSeconds(30);

  app.player.resumePlayback();

  expect(app.services.audioPlayer.activeRequest?.start).toEqual({
    segmentIndex: 1,
    positionMs: 5000,
  });
});

test('replays an ended episode on request, and not by itself', async () => {
  const app = await launchNarration();
  await app.advanceSeconds(NARRATION_SEC);

  app.player.replayNarration();
  await app.advanceSeconds(3 * NARRATION_SEC);

  expect(app.playedTitles).toEqual(['Mill', 'Mill']);
});

test('applies a new rate to the current narration', async () => {
  const app = await launchNarration();
  app.player.seekToPosition(0);

  await app.preferences.updatePreferences({ playbackRate: 1.5 });
  await app.advanceSeconds(4);

  expect(app.player.positionMs).toBe(6000);
});

test.each([
  ['pause', 'paused'],
  ['toggle', 'paused'],
  ['skip', 'idle'],
] as const)(
  'after the headset command %s, is %s',
  async (command, expectedStatus) => {
    const { player, services } = await launchNarration();

    services.audioPlayer.emitEvent({ type: 'remoteCommand', command });

    expect(player.status).toBe(expectedStatus);
  },
);

test('restarts the narration in a new language', async () => {
  const app = await launchNarration();

  await app.preferences.updatePreferences({ language: 'de' });
  await app.advanceSeconds(0);

  expect(app.player.episode?.language).toBe('de');
});

test('plays a given episode outside a walk', async () => {
  const app = await launchGuide();

  app.player.playEpisode(buildEpisode({ title: 'Old version' }), mill);
  await app.advanceSeconds(0);

  expect(app.services.audioPlayer.activeRequest?.title).toBe('Old version');
});

test('plays only the last of two quick requests', async () => {
  const gate = buildPlaceAt('Gate', 0);
  const app = await launchGuide(createTownServices({ places: [mill, gate] }));

  app.player.playPlace(mill);
  app.player.playPlace(gate);
  await app.advanceSeconds(NARRATION_SEC);

  expect(app.playedTitles).toEqual(['Gate']);
});

test('says so when a requested place has no episode', async () => {
  const app = await launchGuide();

  app.player.playPlace(mill);
  await app.advanceSeconds(0);

  expect(app.toasts.toast?.message).toBe('There’s no story about Mill yet.');
});

test('gives the lock screen the thumbnail of a photo that is not on the phone', async () => {
  const thumbnailUrl = 'http://127.0.0.1/mill-thumbnail.jpg';
  const photoUrl = 'http://127.0.0.1/mill.jpg';
  const app = await launchGuide(createTownServices({ places: [mill] }));

  app.player.playPlace({ ...mill, photoUrl, thumbnailUrl });
  await app.advanceSeconds(0);

  expect(app.services.audioPlayer.activeRequest?.artworkUri).toBe(thumbnailUrl);
});

test('loads no audio for a narration that was skipped while it was prepared', async () => {
  const app = await launchGuide(createTownServices({ places: [mill] }));
  app.player.playPlace(mill);

  app.player.skipNarration();
  await app.advanceSeconds(0);

  expect(app.services.fileStorage.files.size).toBe(0);
});
