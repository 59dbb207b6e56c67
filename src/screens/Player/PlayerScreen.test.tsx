import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createTownServices,
  NARRATION_SEC,
  stallForever,
} from '../../../tests/support/guide';
import { buildPlaceAt } from '../../../tests/support/positions';
import { renderGuide, renderWalk } from '../../../tests/support/renderGuide';
import { failCalls } from '../../../tests/support/stores';

const mill = buildPlaceAt('Mill', 0, 20);
const gate = buildPlaceAt('Gate', 0, -30);
const tower = buildPlaceAt('Tower', 200);

function createServices() {
  return createTownServices({ places: [mill, tower] });
}

describe('during a narration', () => {
  test('names the place that is being prepared', async () => {
    const services = createServices();
    services.api.handlers.getEpisode = stallForever;

    await renderWalk(services);

    expect(screen.getByRole('heading', { name: 'Mill' })).toBeOnTheScreen();
    expect(screen.getByText('Preparing the story…')).toBeOnTheScreen();
  });

  test('Pause silences the audio and offers Play', async () => {
    const app = await renderWalk(createServices());

    await app.pressButton('Pause');

    expect(app.services.audioPlayer.activeRequest).toBeUndefined();
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test.each([
    [{ isCallActive: true }, /continues after your call/],
    [{ hasHeadphones: false }, /until your headphones are back/],
  ])('explains the silence after %j', async (state, expectedMessage) => {
    const app = await renderWalk(createServices());

    Object.assign(app.services.audioSession.state, state);
    await app.advanceSeconds(1);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('shows the side of the place once the user is moving', async () => {
    const app = await renderWalk(
      createTownServices({ places: [buildPlaceAt('Well', 50, 30)] }),
    );

    await app.moveTo(50);

    expect(screen.getByText('On your left · 30 m')).toBeOnTheScreen();
  });

  test('Save place saves the narrated place', async () => {
    const app = await renderWalk(createServices());

    await app.pressButton('Save place');

    expect(app.savedPlaces.isSaved(mill.id)).toBe(true);
  });

  test('Speed sets the playback rate', async () => {
    const app = await renderWalk(createServices());

    await app.pressButton('Speed 1×');
    fireEvent.press(screen.getByRole('radio', { name: 'Fast · 1.25×' }));
    await app.advanceSeconds(0);

    expect(app.preferences.values.playbackRate).toBe(1.25);
  });

  test('Share opens the share sheet with one tap', async () => {
    const app = await renderWalk(createServices());
    const url = 'http://127.0.0.1/sharedWalk/slug';
    app.services.api.handlers.shareWalk = () => ({ shareSlug: 'slug', url });

    await app.pressButton('Share');

    expect(app.services.shareSheet.sharedUrls).toEqual([url]);
  });

  test('Share says why it failed', async () => {
    const app = await renderWalk(createServices());
    failCalls(app, 'shareWalk', 'offline');

    await app.pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
  });
});

describe('between places', () => {
  test('Play now plays the next place', async () => {
    const app = await renderWalk(createServices());
    await app.pressButton('Skip');

    await app.pressButton('Play now: Tower');

    expect(app.playedTitles).toEqual(['Mill', 'Tower']);
  });

  test('Replay plays an episode that has ended once more', async () => {
    const app = await renderWalk(createServices());
    await app.advanceSeconds(NARRATION_SEC);

    await app.pressButton('Replay Mill');
    await app.advanceSeconds(2 * NARRATION_SEC);

    expect(app.playedTitles).toEqual(['Mill', 'Mill']);
  });

  test('says that Pause holds the guide', async () => {
    const app = await renderWalk();

    await app.pressButton('Pause');

    expect(
      screen.getByRole('heading', { name: 'Guide paused' }),
    ).toBeOnTheScreen();
  });

  test('offers a place that was left behind before its turn', async () => {
    const app = await renderWalk(createTownServices({ places: [mill, gate] }));
    await app.pressButton('Pause');
    await app.moveTo(120);
    await app.pressButton('Play');

    await app.pressButton('Skip');

    expect(
      screen.getByRole('button', { name: 'Just passed' }),
    ).toHaveTextContent(/Gate/);
  });

  test('Retry plays a place that could not be prepared', async () => {
    const services = createServices();
    const { getEpisode } = services.api.handlers;
    failCalls({ services }, 'getEpisode', 'sourcesUnavailable');
    const app = await renderWalk(services);
    expect(screen.getByText('Couldn’t prepare this place')).toBeOnTheScreen();
    services.api.handlers.getEpisode = getEpisode;

    await app.pressButton('Retry: Mill');

    expect(app.playedTitles).toEqual(['Mill']);
  });

  test.each([
    [0, '1 of 2 stops'],
    [200, 'Route finished'],
  ])('%d m along a route, shows "%s"', async (eastM, expectedText) => {
    const app = await renderWalk(createServices());
    await act(async () => {
      const { route } = await app.routes.createRoute({
        name: 'Old town',
        stops: [mill, tower],
      });
      await app.walkLifecycle.startWalk(route);
    });

    await app.moveTo(eastM);
    await app.advanceSeconds(NARRATION_SEC);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('warnings', () => {
  test('warns of a weak signal', async () => {
    const app = await renderWalk();

    app.walker.accuracyM = 120;
    await app.advanceSeconds(20);

    expect(screen.getByRole('alert')).toHaveTextContent(/Weak location signal/);
  });

  test('says what still plays offline', async () => {
    const services = createServices();
    const app = await renderWalk(services);

    act(() => services.connectivity.setState({ isOnline: false }));
    await app.advanceSeconds(0);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Only downloaded places/,
    );
  });

  test('warns that pocket mode needs the screen without background location', async () => {
    const services = createServices();
    services.permissions.statuses.backgroundLocation = 'blocked';

    await renderWalk(services);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Pocket mode needs the screen on.',
    );
  });
});

describe('outside a walk', () => {
  async function openPlayer() {
    const app = await renderGuide(createServices());
    act(() => app.player.playPlace(tower));
    await app.advanceSeconds(0);
    await app.pressButton('Tower');
    return app;
  }

  test('keeps the transcript after the episode has ended', async () => {
    const app = await openPlayer();

    await app.advanceSeconds(NARRATION_SEC);

    expect(app.player.status).toBe('idle');
    expect(screen.getByText('Its wheel still turns.')).toBeOnTheScreen();
  });

  test('Stop ends the audio and closes the player', async () => {
    const app = await openPlayer();

    await app.pressButton('Stop');

    expect(app.services.audioPlayer.activeRequest).toBeUndefined();
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

test('returns to Home when the walk is ended from its notification', async () => {
  const app = await renderWalk(createServices());

  act(() => app.services.foregroundService.pressAction('endWalk'));
  await app.advanceSeconds(0);

  expect(screen.getByText('Walk finished')).toBeOnTheScreen();
});
