import { buildEpisode } from '../../../../tests/support/builders';
import {
  createTownServices,
  launchWalk,
  listAudioTitles,
  NARRATION_SEC,
} from '../../../../tests/support/guide';
import { buildPlaceAt } from '../../../../tests/support/positions';

const places = [buildPlaceAt('Mill', 0, 30), buildPlaceAt('Gate', 150)];
const answer = buildEpisode({ kind: 'answer', title: 'Answer' });

function launchNarration() {
  return launchWalk(createTownServices({ places }));
}

test('frees the audio session for the microphone', async () => {
  const { answerPlayer, services } = await launchNarration();

  answerPlayer.holdGuide();
  await answerPlayer.waitForSilence();

  expect(services.audioPlayer.activeRequest).toBeUndefined();
});

test('starts no place during a hold', async () => {
  const app = await launchNarration();
  await app.moveTo(80);

  app.answerPlayer.holdGuide();
  await app.moveTo(150);

  expect(app.playedTitles).toEqual(['Mill']);
});

test('holds the guide until every hold is released', async () => {
  const { answerPlayer, player } = await launchNarration();
  const releaseHold = answerPlayer.holdGuide();
  answerPlayer.holdGuide();

  releaseHold();
  releaseHold();

  expect(player.status).toBe('paused');
});

test('resumes the narration only after the answer', async () => {
  const app = await launchNarration();
  const releaseHold = app.answerPlayer.holdGuide();

  app.answerPlayer.playAnswer(answer);
  releaseHold();
  await app.advanceSeconds(NARRATION_SEC);

  expect(listAudioTitles(app.services)).toEqual(['Mill', 'Answer', 'Mill']);
});

test('plays an answer during a pause, and stays paused', async () => {
  const app = await launchNarration();
  app.player.pausePlayback();

  app.answerPlayer.playAnswer(answer);
  await app.advanceSeconds(NARRATION_SEC);

  expect(listAudioTitles(app.services)).toEqual(['Mill', 'Answer']);
});

test('resumes the narration when the answer’s audio fails', async () => {
  const app = await launchNarration();
  app.services.connectivity.setState({ isOnline: false });

  app.answerPlayer.playAnswer(answer);
  await app.advanceSeconds(0);

  expect([app.answerPlayer.failedEpisodeId, app.player.status]).toEqual([
    answer.id,
    'playing',
  ]);
});

test('stops an answer when the headphones disconnect', async () => {
  const app = await launchNarration();
  app.answerPlayer.playAnswer(answer);
  await app.advanceSeconds(1);

  app.services.audioSession.state.hasHeadphones = false;
  await app.advanceSeconds(1);

  expect(app.services.audioPlayer.activeRequest).toBeUndefined();
});

test('stops an answer on the headset’s Pause', async () => {
  const app = await launchNarration();
  app.answerPlayer.playAnswer(answer);
  await app.advanceSeconds(1);

  app.services.audioPlayer.emitEvent({
    type: 'remoteCommand',
    command: 'pause',
  });

  expect(app.services.audioPlayer.activeRequest).toBeUndefined();
});

describe('a paused answer', () => {
  async function launchPausedAnswer() {
    const app = await launchNarration();
    app.answerPlayer.playAnswer(answer);
    await app.advanceSeconds(5);
    app.answerPlayer.pauseAnswer();
    return app;
  }

  test('keeps the narration silent', async () => {
    const { services } = await launchPausedAnswer();

    expect(services.audioPlayer.activeRequest).toBeUndefined();
  });

  test('continues at its sentence', async () => {
    const app = await launchPausedAnswer();

    app.answerPlayer.playAnswer(answer);
    await app.advanceSeconds(0);

    expect(app.answerPlayer.sentenceIndex).toBe(1);
  });

  test('releases the guide in the background', async () => {
    const { player, services } = await launchPausedAnswer();

    services.appLifecycle.setForeground(false);

    expect(player.status).toBe('playing');
  });
});
