import { act, screen } from '@testing-library/react-native';
import {
  createTownServices,
  downloadPlace,
  stallForever,
} from '../../../tests/support/guide';
import { buildPlaceAt } from '../../../tests/support/positions';
import { renderGuide, renderWalk } from '../../../tests/support/renderGuide';
import { failCalls } from '../../../tests/support/stores';

const mill = buildPlaceAt('Old Mill', 20);
const tower = buildPlaceAt('Tower', 200);
const castle = buildPlaceAt('Castle', 900);

function createServices() {
  return createTownServices({ places: [mill, tower] });
}

test('shows the current place with its type, its country and the places nearby', async () => {
  await renderGuide(createServices());

  expect(screen.getByRole('heading')).toHaveTextContent('Old Mill');
  expect(screen.getByText('Mill · Germany')).toBeOnTheScreen();
  expect(screen.getByText('1 more place nearby')).toBeOnTheScreen();
});

test('offers Start walk while the places are loading', async () => {
  const services = createServices();
  services.api.handlers.listNearbyPlaces = stallForever;

  await renderGuide(services);

  expect(screen.getByText('Finding where you are…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start walk' })).toBeEnabled();
});

test('shows the town and its nearest sight when nothing is within 300 m', async () => {
  const services = createServices();
  const town = buildPlaceAt('Millbrook', 0, 0, { category: 'area' });
  services.api.handlers.listNearbyPlaces = () => ({
    places: [],
    areas: [town],
    containingAreas: [town],
    nearestSight: castle,
    isPartial: false,
  });

  await renderGuide(services);

  expect(screen.getByRole('heading')).toHaveTextContent('Millbrook');
  expect(screen.getByText('Nearest sight · 900 m')).toBeOnTheScreen();
});

test('shows the nearest download offline', async () => {
  const app = await renderGuide(createServices());
  await act(() => downloadPlace(app, castle));

  act(() => app.services.connectivity.setState({ isOnline: false }));

  expect(screen.getByText('Nearest download · 900 m')).toBeOnTheScreen();
});

test('Retry loads the places after the server was unreachable', async () => {
  const services = createServices();
  const { listNearbyPlaces } = services.api.handlers;
  failCalls({ services }, 'listNearbyPlaces', 'offline');
  const app = await renderGuide(services);
  services.api.handlers.listNearbyPlaces = listNearbyPlaces;

  await app.pressButton('Retry');

  expect(screen.getByRole('heading')).toHaveTextContent('Old Mill');
});

describe('location permission', () => {
  test('Continue leads to the current place', async () => {
    const services = createServices();
    services.permissions.statuses.location = 'requestable';
    const app = await renderGuide(services);

    await app.pressButton('Continue');

    expect(screen.getByRole('heading')).toHaveTextContent('Old Mill');
  });

  test.each([
    ['blocked', 'Location needed to guide you'],
    ['approximate', 'Precise location needed'],
  ] as const)(
    'when %s, Home leads to the settings',
    async (status, expectedTitle) => {
      const services = createServices();
      services.permissions.statuses.location = status;
      const app = await renderGuide(services);

      await app.pressButton('Open settings');

      expect(screen.getByRole('heading')).toHaveTextContent(expectedTitle);
      expect(services.permissions.openSettingsCount).toBe(1);
    },
  );
});

describe('after End walk', () => {
  test('shows the distance walked', async () => {
    const app = await renderWalk(createServices());
    await app.moveTo(100);
    await app.advanceSeconds(5);

    await app.pressButton('End walk');

    expect(screen.getByText('Walk finished')).toBeOnTheScreen();
    expect(screen.getByText(/^(9\d|100) m$/)).toBeOnTheScreen();
  });

  test('Done returns to the current place', async () => {
    const app = await renderWalk(createServices());
    await app.pressButton('End walk');

    await app.pressButton('Done');

    expect(screen.getByRole('heading')).toHaveTextContent('Old Mill');
  });
});
