import { setImmediate as flushPromises } from 'node:timers/promises';
import { ApiError, type Place } from '@hereabouts/contracts';
import {
  createTownServices,
  launchGuide,
  launchWalk,
  NARRATION_SEC,
  stallForever,
} from '../../../../tests/support/guide';
import {
  buildPark,
  buildPlaceAt,
  getPosition,
} from '../../../../tests/support/positions';

const mill = buildPlaceAt('Mill', 0, 30);
const church = buildPlaceAt('Church', 400, 10);

describe('trigger', () => {
  test('narrates a place 30 m away when the walk starts', async () => {
    const app = await launchWalk(createTownServices({ places: [mill] }));

    expect(app.services.audioPlayer.activeRequest?.title).toBe('Mill');
  });

  test('narrates nothing before a walk starts', async () => {
    const app = await launchGuide(createTownServices({ places: [mill] }));

    await app.standAt(0, 5);

    expect(app.playedTitles).toEqual([]);
  });

  test('opens with the place that Home shows, not the nearer street', async () => {
    const street = buildPlaceAt('Street', 0, 0, { category: 'street' });

    const app = await launchWalk(
      createTownServices({ places: [street, mill] }),
    );

    expect(app.playedTitles).toEqual(['Mill']);
  });

  test.each([
    [-1, 14, []],
    [0, 14, []],
    [-1, 1.4, ['Gate']],
    [0, 1.4, ['Gate']],
  ])(
    'with reported speed %d and fixes %d m apart, narrates %j',
    async (speedMps, stepM, expectedTitles) => {
      const places = [buildPlaceAt('Gate', 60)];
      const app = await launchGuide(createTownServices({ places }));
      await app.walkLifecycle.startWalk();

      for (let eastM = 0; eastM < 120; eastM += stepM) {
        app.services.location.emitFix({ ...getPosition(eastM), speedMps });
        await app.advanceSeconds(1);
      }

      expect(app.playedTitles).toEqual(expectedTitles);
    },
  );

  test('ignores a fix beside a place with an accuracy of 200 m', async () => {
    const app = await launchGuide(createTownServices({ places: [mill] }));
    await app.walkLifecycle.startWalk();
    app.walker.accuracyM = 200;

    await app.standAt(0, 5);

    expect(app.playedTitles).toEqual([]);
  });

  test('narrates once at distances of 39, 42, 38 and 41 m', async () => {
    const places = [buildPlaceAt('Gate', 39)];
    const app = await launchWalk(createTownServices({ places }));

    for (const distanceM of [39, 42, 38, 41]) {
      await app.standAt(39 - distanceM, NARRATION_SEC);
    }

    expect(app.playedTitles).toEqual(['Gate']);
  });

  test('narrates a park 70 m from its edge', async () => {
    const app = await launchWalk(
      createTownServices({ places: [buildPark(70)] }),
    );

    expect(app.playedTitles).toEqual(['Park']);
  });

  test('stays silent during a 20 s stop between stretches at 40 km/h', async () => {
    const app = await launchWalk(createTownServices({ places: [church] }));

    await app.moveTo(400, 11);
    await app.advanceSeconds(20);
    await app.moveTo(800, 11);

    expect(app.playedTitles).toEqual([]);
  });

  test('narrates within three fixes of a relocation', async () => {
    const app = await launchWalk(createTownServices({ places: [church] }));

    await app.standAt(400, 2);

    expect(app.playedTitles).toEqual(['Church']);
  });

  test('does not replay a place that the user returns to', async () => {
    const app = await launchWalk(createTownServices({ places: [mill] }));

    await app.moveTo(400);
    await app.moveTo(0);

    expect(app.playedTitles).toEqual(['Mill']);
  });

  test('does not replay a place whose id changes between replies', async () => {
    const element = { ...mill, wikidataId: 'Q1' };
    const places = [{ ...element, id: 'wikidata/Q1' }];
    const app = await launchWalk(createTownServices({ places }));

    places[0] = element;
    await app.nearby.refreshPlaces();
    await app.advanceSeconds(NARRATION_SEC);

    expect(app.playedTitles).toEqual(['Mill']);
  });

  test('shows no error for a place without an episode', async () => {
    const app = await launchGuide(
      createTownServices({ placesWithoutEpisode: [mill] }),
    );
    await app.walkLifecycle.startWalk();

    await app.standAt(0, 1);

    expect(app.player).toMatchObject({
      status: 'idle',
      failedNarration: undefined,
    });
  });

  test('narrates after 20 minutes of standing with the phone locked', async () => {
    const app = await launchWalk(createTownServices({ places: [church] }));
    app.services.appLifecycle.setForeground(false);
    app.walker.stopFixes();

    app.services.clock.skipTime(20 * 60_000);
    await app.moveTo(400);

    expect(app.playedTitles).toEqual(['Church']);
  });
});

describe('queue', () => {
  const gate = buildPlaceAt('Gate', 0, 35);
  const tower = buildPlaceAt('Tower', 0, 38);

  async function leaveGateBehind() {
    const app = await launchWalk(createTownServices({ places: [mill, gate] }));
    app.player.pausePlayback();
    await app.moveTo(150);
    app.player.resumePlayback();
    await app.advanceSeconds(NARRATION_SEC);
    return app;
  }

  test('holds the nearest waiting place', async () => {
    const app = await launchWalk(
      createTownServices({ places: [tower, gate, mill] }),
    );

    expect(app.guide.pendingPlace).toBe(gate);
  });

  test('plays the pending place after the current one', async () => {
    const app = await launchWalk(createTownServices({ places: [mill, gate] }));

    await app.moveTo(60);

    expect(app.playedTitles).toEqual(['Mill', 'Gate']);
  });

  test('drops a pending place that is over 100 m away at its turn', async () => {
    const app = await leaveGateBehind();

    expect(app.playedTitles).toEqual(['Mill']);
  });

  test('offers a dropped place as just passed', async () => {
    const app = await leaveGateBehind();

    expect(app.guide.justPassedPlace).toBe(gate);
  });

  test('triggers a dropped place again on return', async () => {
    const app = await leaveGateBehind();

    await app.moveTo(0);

    expect(app.playedTitles).toEqual(['Mill', 'Gate']);
  });

  test('starts no place while paused between places', async () => {
    const app = await launchWalk(createTownServices({ places: [church] }));
    app.player.pausePlayback();

    await app.moveTo(400);

    expect(app.playedTitles).toEqual([]);
  });

  test('names the next place with its distance and side', async () => {
    const app = await launchWalk(createTownServices({ places: [church] }));

    await app.moveTo(260);

    expect(app.guide.nextPlace).toMatchObject({
      place: church,
      distanceM: expect.closeTo(140, 0),
      side: 'ahead',
    });
  });

  test('does not trigger a place that the user played in advance', async () => {
    const app = await launchWalk(createTownServices({ places: [church] }));

    app.player.playPlace(church);
    await app.moveTo(400);

    expect(app.playedTitles).toEqual(['Church']);
  });
});

describe('failure', () => {
  async function launchWithFailure(getEpisode: () => Promise<never>) {
    const services = createTownServices({ places: [mill] });
    const workingHandlers = services.api.handlers;
    services.api.handlers = { ...workingHandlers, getEpisode };
    const app = await launchWalk(services);
    services.api.handlers = workingHandlers;
    return app;
  }

  function rejectCall(): Promise<never> {
    return Promise.reject(
      new ApiError('sourcesUnavailable', 'injected failure'),
    );
  }

  test('shows the place that could not be prepared', async () => {
    const app = await launchWithFailure(rejectCall);

    expect(app.player.failedNarration?.place).toBe(mill);
  });

  test('skips a failed place instead of requesting it on every fix', async () => {
    const app = await launchWithFailure(rejectCall);

    await app.advanceSeconds(30);

    expect(app.playedTitles).toEqual([]);
  });

  test('plays a failed place on retry', async () => {
    const app = await launchWithFailure(rejectCall);

    app.player.retryNarration();
    await app.advanceSeconds(0);

    expect(app.playedTitles).toEqual(['Mill']);
  });

  test('handles every fix while generation stalls', async () => {
    const app = await launchWithFailure(stallForever);

    await app.moveTo(16);

    expect(app.location.position?.lon).toBeCloseTo(getPosition(16).lon, 6);
  });

  test('times out on a fix when timers stall', async () => {
    const app = await launchWithFailure(stallForever);
    app.walker.stopFixes();

    app.services.clock.skipTime(20_000);
    app.services.location.emitFix(getPosition(0));
    await flushPromises();

    expect(app.player.failedNarration?.place).toBe(mill);
  });

  test('drops a place that is left behind while its generation stalls', async () => {
    const app = await launchWithFailure(stallForever);

    await app.standAt(150, 8);

    expect([app.player.status, app.guide.justPassedPlace]).toEqual([
      'idle',
      mill,
    ]);
  });
});

describe('subject of a question', () => {
  const town = buildPlaceAt('Town', 0, 0, { category: 'area' });

  test.each([
    [60, 'Mill'],
    [110, 'Town'],
  ])('%d m after the last place, is the %s', async (eastM, expectedName) => {
    const app = await launchWalk(
      createTownServices({ places: [mill], areas: [town] }),
    );

    await app.moveTo(eastM);

    expect(app.guide.subjectPlace?.name).toBe(expectedName);
  });

  describe('near a town that does not contain the user', () => {
    function launchNearTown(places: Place[] = []) {
      return launchWalk(
        createTownServices({ places, areas: [town], containingAreas: [] }),
      );
    }

    test('is the last place', async () => {
      const app = await launchNearTown([mill]);

      await app.moveTo(110);

      expect(app.guide.subjectPlace?.name).toBe('Mill');
    });

    test('is the nearest place before any has played', async () => {
      const app = await launchNearTown([buildPlaceAt('Chapel', 200)]);

      expect(app.guide.subjectPlace?.name).toBe('Chapel');
    });

    test('is the town when the user plays it', async () => {
      const app = await launchNearTown();

      app.player.playPlace(town);

      expect(app.guide.subjectPlace?.name).toBe('Town');
    });

    test.each([
      ['during', 61, 'playing'],
      ['after', 60 + NARRATION_SEC, 'idle'],
    ])(
      "is not the town %s the town's episode",
      async (_, durationSec, status) => {
        const app = await launchNearTown();

        await app.advanceSeconds(durationSec);

        expect([
          app.playedTitles,
          app.player.status,
          app.guide.subjectPlace,
        ]).toEqual([['Town 0'], status, undefined]);
      },
    );
  });
});
