import {
  createTownServices,
  launchWalk,
  NARRATION_SEC,
} from '../../../../tests/support/guide';
import { buildPlaceAt } from '../../../../tests/support/positions';

const areas = ['Quarter', 'Town'].map((name) =>
  buildPlaceAt(name, 0, 0, { category: 'area' }),
);

test.each([
  [59, []],
  [60, ['Quarter 0']],
])(
  'after %d s with nothing in range, has played %j',
  async (durationSec, expectedTitles) => {
    const app = await launchWalk(createTownServices({ areas }));

    await app.advanceSeconds(durationSec);

    expect(app.playedTitles).toEqual(expectedTitles);
  },
);

describe('an area that is only nearby', () => {
  function launchNearbyWalk() {
    return launchWalk(createTownServices({ areas, containingAreas: [] }));
  }

  test('plays', async () => {
    const app = await launchNearbyWalk();

    await app.advanceSeconds(60);

    expect(app.playedTitles).toEqual(['Quarter 0']);
  });

  test('does not name the walk', async () => {
    const app = await launchNearbyWalk();

    await app.advanceSeconds(60);

    expect(app.walk.record.title).toBeUndefined();
  });
});

test('prefetches the part before it is due', async () => {
  const app = await launchWalk(createTownServices({ areas }));

  await app.advanceSeconds(50);

  expect(app.episodes.getLookup(areas[0].id, 'en')).toBeDefined();
});

test('plays each part once, the neighbourhood before the town', async () => {
  const app = await launchWalk(createTownServices({ areas }));

  await app.advanceSeconds(600);

  expect(app.playedTitles).toEqual([
    'Quarter 0',
    'Quarter 1',
    'Town 0',
    'Town 1',
  ]);
});

test('plays unheard parts first on the next walk, also after a restart', async () => {
  const services = createTownServices({ areas });
  const firstApp = await launchWalk(services);
  await firstApp.advanceSeconds(60 + NARRATION_SEC);
  await firstApp.walkLifecycle.endWalk();
  firstApp.rootStore.stop();

  const app = await launchWalk(services);
  await app.advanceSeconds(400);

  expect(app.playedTitles).toEqual([
    'Quarter 1',
    'Town 0',
    'Town 1',
    'Quarter 0',
  ]);
});

test('plays nothing between places in music mode', async () => {
  const app = await launchWalk(createTownServices({ areas }));

  await app.preferences.updatePreferences({ betweenMode: 'music' });
  await app.advanceSeconds(180);

  expect(app.services.audioPlayer.requests).toEqual([]);
});

test('plays nothing during a ride', async () => {
  const app = await launchWalk(createTownServices({ areas }));

  await app.moveTo(3000, 25);

  expect(app.playedTitles).toEqual([]);
});

test.each([
  ['lets the area episode finish its sentence', 72, 'Quarter 0'],
  ['takes over before the next sentence', 74, 'Gate'],
])(
  'a place that triggers %s',
  async (_description, durationSec, expectedTitle) => {
    // The gate triggers at 65 s, and the second sentence ends at 73.5 s.
    const places = [buildPlaceAt('Gate', 169)];
    const app = await launchWalk(createTownServices({ areas, places }));

    await app.moveTo(2 * durationSec);

    expect(app.player.episode?.title).toBe(expectedTitle);
  },
);

test('does not request a failing part over and over', async () => {
  const app = await launchWalk(createTownServices({ areas }));
  app.services.api.handlers.getEpisode = () =>
    Promise.reject(new Error('injected failure'));
  await app.advanceSeconds(180);
  const callCount = app.services.api.calls.length;

  await app.advanceSeconds(300);

  expect(app.services.api.calls).toHaveLength(callCount);
});
