import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTownServices } from '../../../tests/support/guide';
import { buildPlaceAt } from '../../../tests/support/positions';
import { renderGuide } from '../../../tests/support/renderGuide';
import { failCalls } from '../../../tests/support/stores';

const mill = buildPlaceAt('Mill', 5000);

function createServices() {
  const services = createTownServices({ places: [mill] });
  services.api.handlers.searchPlaces = () => ({ places: [mill] });
  return services;
}

async function openPlace(services = createServices()) {
  const app = await renderGuide(services);
  await app.pressButton('Search a place');
  fireEvent.changeText(screen.getByLabelText('Sight or town'), 'mill');
  await app.advanceSeconds(1);
  await app.pressButton('Mill');
  return app;
}

function buildOtherStops(stopCount: number) {
  return Array.from({ length: stopCount }, (_, index) =>
    buildPlaceAt('Stop', 6000 + index * 100),
  );
}

async function addToRoute(stops) {
  const app = await openPlace();
  await act(() => app.routes.createRoute({ name: 'Stroll', stops }));
  await app.pressButton('Add to route');
  await app.pressButton('Stroll');
  return app;
}

test('marks the sentence that is playing', async () => {
  const app = await openPlace();

  await app.pressButton(/^Play/);
  await app.advanceSeconds(5);

  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(
    'It ground grain for the whole valley.',
  );
});

test('lists the known facts of a place without an episode, and offers no Play', async () => {
  const services = createServices();
  services.api.handlers.getEpisode = () => ({
    episode: null,
    partCount: 0,
    facts: ['It was built in 1850.'],
  });

  await openPlace(services);

  expect(screen.getByText('It was built in 1850.')).toBeOnTheScreen();
  expect(screen.queryByText(/^Play/)).toBeNull();
});

test('Retry loads the text after a failure', async () => {
  const services = createServices();
  const { getEpisode } = services.api.handlers;
  failCalls({ services }, 'getEpisode', 'sourcesUnavailable');
  const app = await openPlace(services);
  services.api.handlers.getEpisode = getEpisode;

  await app.pressButton('Retry');

  expect(screen.getByText('The mill is old.')).toBeOnTheScreen();
});

test('adds the place as the last stop of a route', async () => {
  const app = await addToRoute(buildOtherStops(2));

  expect(app.routes.items[0].stopPlaceIds.at(-1)).toBe(mill.id);
});

test('refuses to add the place to a route twice', async () => {
  await addToRoute([mill, ...buildOtherStops(1)]);

  expect(
    screen.getByText('This place is already on the route.'),
  ).toBeOnTheScreen();
});

test('refuses to add a 26th stop', async () => {
  await addToRoute(buildOtherStops(25));

  expect(screen.getByText(/^A route has at most 25 stops/)).toBeOnTheScreen();
});
