import { moveCamera } from '@hereabouts/contracts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { FakeMapView } from '../../../tests/support/fakeViews';
import { createTownServices } from '../../../tests/support/guide';
import { buildPlaceAt, getPosition } from '../../../tests/support/positions';
import { renderWalk } from '../../../tests/support/renderGuide';

const mill = buildPlaceAt('Mill', 20);
const tower = buildPlaceAt('Tower', 2000);

async function openMap() {
  const app = await renderWalk({
    ...createTownServices({ places: [mill, tower] }),
    MapView: FakeMapView,
  });
  await app.pressButton('Map');
  return app;
}

function panMap(eastM: number) {
  fireEvent(screen.getByLabelText('Your position'), 'cameraChange', {
    center: getPosition(eastM),
    zoom: 16,
  });
}

test('marks played and saved places', async () => {
  const app = await openMap();

  await act(() => app.savedPlaces.savePlace(tower));

  expect(screen.getByLabelText('Mill, played')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tower, saved')).toBeOnTheScreen();
});

describe.each([
  ['top', -1],
  ['bottom', 1],
])('a marker under the controls at the %s', (_edge, direction) => {
  const { center } = moveCamera(
    { center: getPosition(0), zoom: 16 },
    { x: 0, y: direction * (Dimensions.get('window').height / 2 - 30) },
  );

  async function openMapWithCoveredPlace() {
    const app = await openMap();
    await act(() => app.savedPlaces.savePlace({ ...tower, ...center }));
  }

  test('is absent when the map opens', async () => {
    await openMapWithCoveredPlace();

    expect(screen.queryByLabelText('Tower, saved')).toBeNull();
  });

  test('appears after a pan', async () => {
    await openMapWithCoveredPlace();

    panMap(100);

    expect(screen.getByLabelText('Tower, saved')).toBeOnTheScreen();
  });
});

test('a marker opens its place', async () => {
  const app = await openMap();

  await app.pressButton('Mill, played');

  expect(screen.getByRole('heading', { name: 'Mill' })).toBeOnTheScreen();
});

test('"Search this area" adds the places around the new centre', async () => {
  const app = await openMap();
  panMap(2000);

  await app.pressButton('Search this area');

  expect(screen.getByLabelText('Tower')).toBeOnTheScreen();
});

test('shows a search result where the search button was', async () => {
  const app = await openMap();
  panMap(2000);
  // The button reaches the centre of the map, where the tower is.
  fireEvent(screen.getByText('Search this area'), 'layout', {
    nativeEvent: { layout: { height: Dimensions.get('window').height / 2 } },
  });

  await app.pressButton('Search this area');

  expect(screen.getByLabelText('Tower')).toBeOnTheScreen();
});

test('says when a searched area has no places', async () => {
  const app = await openMap();
  panMap(1000);

  await app.pressButton('Search this area');

  expect(screen.getByText('No places in this area.')).toBeOnTheScreen();
});
