import {
  createTownServices,
  launchGuide,
  launchWalk,
  NARRATION_SEC,
} from '../../../../tests/support/guide';
import { buildPlaceAt } from '../../../../tests/support/positions';

type App = Awaited<ReturnType<typeof launchWalk>>;

const places = [buildPlaceAt('Mill', 0, 30), buildPlaceAt('Gate', 150)];

function launchNarration() {
  return launchWalk(createTownServices({ places }));
}

async function failPlayback(app: App) {
  app.services.audioPlayer.emitEvent({
    type: 'error',
    error: new Error('injected failure'),
  });
  await app.advanceSeconds(0);
}

test.each<[string, (app: App) => unknown]>([
  ['the end of an episode', (app) => app.advanceSeconds(NARRATION_SEC)],
  ['Skip', (app) => app.player.skipNarration()],
  ['Pause', (app) => app.player.pausePlayback()],
  [
    'a repeated error',
    (app) => failPlayback(app).then(() => failPlayback(app)),
  ],
  ['End walk', (app) => app.walkLifecycle.endWalk()],
  ['Sign out', (app) => app.rootStore.signOut()],
])('releases other apps’ audio after %s', async (_description, runAction) => {
  const app = await launchNarration();

  await runAction(app);

  expect(app.services.audioPlayer.activeRequest).toBeUndefined();
});

describe('a call', () => {
  test('silences the guide, also when a new place arrives', async () => {
    const app = await launchNarration();

    app.services.audioSession.state.isCallActive = true;
    await app.moveTo(120);

    expect(app.services.audioPlayer.activeRequest).toBeUndefined();
  });

  test('silences the guide when it begins between episodes', async () => {
    const app = await launchNarration();
    await app.moveTo(80);

    app.services.audioSession.state.isCallActive = true;
    await app.moveTo(150);

    expect(app.playedTitles).toEqual(['Mill']);
  });

  test('is followed by the interrupted sentence from its start', async () => {
    const app = await launchNarration();
    await app.advanceSeconds(6);
    app.services.audioSession.state.isCallActive = true;
    await app.advanceSeconds(30);

    app.services.audioSession.state.isCallActive = false;
    await app.advanceSeconds(1);

    expect(app.services.audioPlayer.activeRequest?.start).toEqual({
      segmentIndex: 1,
      positionMs: 2000,
    });
  });

  test('is followed by the place that arrived during it', async () => {
    const app = await launchNarration();
    app.services.audioSession.state.isCallActive = true;
    await app.moveTo(150);

    app.services.audioSession.state.isCallActive = false;
    await app.advanceSeconds(NARRATION_SEC);

    expect(app.playedTitles).toEqual(['Mill', 'Gate']);
  });

  test('does not end the user’s pause', async () => {
    const app = await launchNarration();
    app.player.pausePlayback();
    app.services.audioSession.state.isCallActive = true;
    await app.advanceSeconds(5);

    app.services.audioSession.state.isCallActive = false;
    await app.advanceSeconds(5);

    expect(app.player.status).toBe('paused');
  });
});

describe('disconnected headphones', () => {
  async function reachGateWithoutHeadphones() {
    const app = await launchNarration();
    await app.moveTo(80);
    app.services.audioSession.state.hasHeadphones = false;
    await app.moveTo(150);
    return app;
  }

  test('keep the next place off the loudspeaker', async () => {
    const app = await reachGateWithoutHeadphones();

    expect(app.playedTitles).toEqual(['Mill']);
  });

  test('stop holding the guide when they return', async () => {
    const app = await reachGateWithoutHeadphones();

    app.services.audioSession.state.hasHeadphones = true;
    await app.advanceSeconds(1);

    expect(app.services.audioPlayer.activeRequest?.title).toBe('Gate');
  });

  test('stop holding the guide on Play', async () => {
    const app = await reachGateWithoutHeadphones();

    app.player.togglePlayback();
    await app.advanceSeconds(2);

    expect(app.services.audioPlayer.activeRequest?.title).toBe('Gate');
  });
});

test('uses the loudspeaker on a walk that starts without headphones', async () => {
  const services = createTownServices({ places });
  services.audioSession.state.hasHeadphones = false;

  const app = await launchWalk(services);

  expect(app.player.status).toBe('playing');
});

describe('another app that takes the audio', () => {
  test.each([
    [4, 'paused'],
    [5, 'playing'],
  ])(
    'leaves a walk’s narration, %d s later, %s',
    async (durationSec, expectedStatus) => {
      const app = await launchNarration();

      app.services.audioPlayer.emitEvent({ type: 'interrupted' });
      await app.advanceSeconds(durationSec);

      expect(app.player.status).toBe(expectedStatus);
    },
  );

  test('pauses a narration outside a walk until Play', async () => {
    const app = await launchGuide(createTownServices({ places }));
    app.player.playPlace(places[0]);
    await app.advanceSeconds(1);

    app.services.audioPlayer.emitEvent({ type: 'interrupted' });
    await app.advanceSeconds(10);

    expect(app.player.status).toBe('paused');
  });
});
