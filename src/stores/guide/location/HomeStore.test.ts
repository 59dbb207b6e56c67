import {
  createTownServices,
  downloadPlace,
  launchGuide,
} from '../../../../tests/support/guide';
import { buildPlaceAt } from '../../../../tests/support/positions';

const mill = buildPlaceAt('Mill', 30);
const gate = buildPlaceAt('Gate', 200);
const castle = buildPlaceAt('Castle', 2000);

test('is locating until the first fix', async () => {
  const app = await launchGuide();

  expect(app.home.state).toEqual({ kind: 'locating' });
});

test.each(['requestable', 'blocked', 'approximate'] as const)(
  'needs location while its status is %s',
  async (problem) => {
    const services = createTownServices();
    services.permissions.statuses.location = problem;

    const app = await launchGuide(services);

    expect(app.home.state).toEqual({ kind: 'locationNeeded', problem });
  },
);

test('shows the nearest place and the others', async () => {
  const app = await launchGuide(createTownServices({ places: [gate, mill] }));

  await app.standAt(0);

  expect(app.home.state).toMatchObject({
    place: mill,
    isHere: true,
    otherPlaces: [gate],
  });
});

test('shows a place from a coarse indoor fix', async () => {
  const app = await launchGuide(createTownServices({ places: [mill] }));
  app.walker.accuracyM = 65;

  await app.standAt(0);

  expect(app.home.state).toMatchObject({ place: mill });
});

test('prefetches its place only', async () => {
  const app = await launchGuide(createTownServices({ places: [gate, mill] }));

  await app.standAt(0, 5);

  expect(app.services.api.listRequests('getEpisode')).toMatchObject([
    { placeId: mill.id },
  ]);
});

test('shows the town and its nearest sight when nothing is within 300 m', async () => {
  const town = buildPlaceAt('Town', 0, 0, { category: 'area' });
  const app = await launchGuide();
  app.services.api.handlers.listNearbyPlaces = () => ({
    places: [],
    areas: [town],
    containingAreas: [town],
    nearestSight: castle,
    isPartial: false,
  });

  await app.standAt(0);

  expect(app.home.state).toMatchObject({
    kind: 'nothingNearby',
    town,
    nearestSight: { place: castle },
  });
});

test.each([
  [1, 'locating'],
  [2, 'error'],
])(
  'after %d s of empty partial replies, has the state %s',
  async (durationSec, expectedKind) => {
    const app = await launchGuide();
    app.services.api.handlers.listNearbyPlaces = () => ({
      places: [],
      areas: [],
      containingAreas: [],
      isPartial: true,
    });

    await app.standAt(0, durationSec);

    expect(app.home.state.kind).toBe(expectedKind);
  },
);

test('shows the nearest download offline', async () => {
  const app = await launchGuide();
  await downloadPlace(app, castle);
  app.services.connectivity.setState({ isOnline: false });

  await app.standAt(0);

  expect(app.home.state).toMatchObject({
    kind: 'offline',
    nearestDownload: { place: castle },
  });
});

test('does not prefetch the photo that the screen loads itself', async () => {
  const photoUrl = 'http://127.0.0.1/mill.jpg';
  const app = await launchGuide(
    createTownServices({ places: [{ ...mill, photoUrl }] }),
  );

  await app.standAt(0, 5);

  expect(app.media.hasFile(photoUrl)).toBe(false);
});
