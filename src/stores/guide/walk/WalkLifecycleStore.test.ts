import { DAY_MS, MINUTE_MS } from '@hereabouts/contracts';
import {
  createTownServices,
  launchGuide,
  launchWalk,
} from '../../../../tests/support/guide';
import { buildPlaceAt, getPosition } from '../../../../tests/support/positions';
import { getWalkDurationMinutes } from '../../../walk/walkDuration';

const mill = buildPlaceAt('Mill', 0, 30);
const quarter = buildPlaceAt('Quarter', 0, 0, { category: 'area' });

async function launchShortWalk() {
  const app = await launchWalk(
    createTownServices({ places: [mill], areas: [quarter] }),
  );
  await app.moveTo(63, 1.5);
  return app;
}

async function relaunchAfterKill(closedDurationMs = DAY_MS) {
  const { rootStore, services } = await launchShortWalk();
  rootStore.stop();
  services.clock.skipTime(closedDurationMs);
  return launchGuide(services);
}

test('ends with a summary of the walk', async () => {
  const { walkLifecycle } = await launchShortWalk();

  await walkLifecycle.endWalk();

  expect(walkLifecycle.summary).toMatchObject({
    title: 'Quarter',
    startedAt: '2027-01-01T12:00:00.000Z',
    endedAt: '2027-01-01T12:00:42.000Z',
    playedPlaceIds: [mill.id],
    distanceM: 63,
  });
});

test('sends the ended walk to the server once', async () => {
  const app = await launchShortWalk();
  app.services.api.handlers.saveWalk = () => ({});

  await Promise.all([app.walkLifecycle.endWalk(), app.walkLifecycle.endWalk()]);
  await app.advanceSeconds(0);

  expect(app.services.api.listRequests('saveWalk')).toMatchObject([
    { walk: { playedPlaceIds: [mill.id] } },
  ]);
});

test('excludes a fix 500 m off the line from the path', async () => {
  const app = await launchShortWalk();
  const expectedPath = app.walk.path;

  app.services.location.emitFix(getPosition(63, 500));
  await app.advanceSeconds(5);

  expect(app.walk.path).toEqual(expectedPath);
});

test('keeps one episode per place after a change of language', async () => {
  const app = await launchWalk(createTownServices({ places: [mill] }));

  await app.preferences.updatePreferences({ language: 'de' });
  await app.advanceSeconds(0);

  expect(app.walk.session?.playedEpisodeIds).toEqual([app.player.episode?.id]);
});

test('narrates a place again on the next walk', async () => {
  const app = await launchWalk(createTownServices({ places: [mill] }));
  await app.walkLifecycle.endWalk();

  await app.walkLifecycle.startWalk();
  await app.advanceSeconds(0);

  expect(app.playedTitles).toEqual(['Mill', 'Mill']);
});

test('excludes the time in which the system suspended the app from the duration', async () => {
  const app = await launchWalk();
  await app.advanceSeconds(60);
  app.services.clock.skipTime(DAY_MS);

  await app.walkLifecycle.endWalk();

  expect(getWalkDurationMinutes(app.walkLifecycle.summary!)).toBe(1);
});

describe('after a kill', () => {
  test.each([MINUTE_MS, DAY_MS])(
    'excludes %d ms in which the app was closed from the duration',
    async (closedDurationMs) => {
      const app = await relaunchAfterKill(closedDurationMs);

      await app.walkLifecycle.continueWalk();

      expect(app.walk.durationMs).toBe(42_000);
    },
  );

  test('saves the duration of a continued walk without the interruption', async () => {
    const app = await relaunchAfterKill();
    await app.walkLifecycle.continueWalk();
    await app.advanceSeconds(18);

    await app.walkLifecycle.endWalk();

    expect(app.walkHistory.items.map(getWalkDurationMinutes)).toEqual([1]);
  });

  test('offers the interrupted walk', async () => {
    const { walkLifecycle } = await relaunchAfterKill();

    expect(walkLifecycle.interruptedWalk).toMatchObject({
      playedPlaceIds: [mill.id],
      distanceM: 63,
    });
  });

  test('continues without replaying a place', async () => {
    const app = await relaunchAfterKill();

    await app.walkLifecycle.continueWalk();
    await app.standAt(0, 10);

    expect([app.walk.isActive, app.playedTitles]).toEqual([true, []]);
  });

  test('ends the walk at the time of its last activity', async () => {
    const { walkLifecycle } = await relaunchAfterKill();

    await walkLifecycle.endWalk();

    expect(walkLifecycle.summary?.endedAt).toBe('2027-01-01T12:00:42.000Z');
  });

  test('saves the interrupted walk when a new one starts', async () => {
    const { walkHistory, walkLifecycle } = await relaunchAfterKill();

    await walkLifecycle.startWalk();

    expect(walkHistory.items).toMatchObject([{ distanceM: 63 }]);
  });

  test('offers no walk that was ended', async () => {
    const { rootStore, services, walkLifecycle } = await launchShortWalk();
    await walkLifecycle.endWalk();
    rootStore.stop();

    const app = await launchGuide(services);

    expect(app.walkLifecycle.interruptedWalk).toBeUndefined();
  });
});
