import { addOffset } from '@hereabouts/contracts';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { buildPlace } from '../../../tests/support/builders';
import { createWrapper } from '../../../tests/support/createWrapper';
import {
  createTestServices,
  launchStores,
} from '../../../tests/support/stores';
import { InteractiveMap } from './InteractiveMap';
import { PannableTileMap } from './PannableTileMap';
import { getPlaceMarkerDiameterPt } from './placeMarkerSize';
import { StaticMap } from './StaticMap';

const place = buildPlace();
const TILE_ACCESS = {
  urlTemplates: {
    light: 'http://127.0.0.1/light/{z}/{x}/{y}',
    dark: 'http://127.0.0.1/dark/{z}/{x}/{y}',
  },
  expiresAt: '2100-01-01T00:00:00.000Z',
};

async function renderMap(map: ReactElement) {
  const { rootStore, services } = await launchStores({
    ...createTestServices({ getTileAccess: () => TILE_ACCESS }),
    MapView: PannableTileMap,
  });
  render(map, { wrapper: createWrapper(rootStore) });
  fireEvent(screen.getByTestId('map-surface'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });
  return services;
}

function listTiles() {
  return screen
    .queryAllByTestId('map-tile')
    .map(({ props: { source, style } }) => ({ source, style }));
}

function buildWalkMap(eastM: number) {
  return <StaticMap userPosition={addOffset(place, { eastM, northM: 0 })} />;
}

describe('StaticMap', () => {
  test('keeps its tiles still while the user moves within view', async () => {
    await renderMap(buildWalkMap(0));
    const initialTiles = listTiles();

    screen.rerender(buildWalkMap(30));

    expect(listTiles()).toEqual(initialTiles);
  });

  test('follows a user who reaches its edge', async () => {
    await renderMap(buildWalkMap(0));
    const initialTiles = listTiles();

    screen.rerender(buildWalkMap(150));

    expect(listTiles()).not.toEqual(initialTiles);
  });

  test.each([
    ['shows a marker below its top inset', 0, 1],
    ['omits a marker that its top inset covers', 100, 0],
  ])('%s', async (_title, northM, expectedCount) => {
    const position = addOffset(place, { eastM: 0, northM });

    await renderMap(
      <StaticMap
        topInset={100}
        focusPositions={[place]}
        places={[{ place: { ...place, ...position } }]}
      />,
    );

    expect(screen.queryAllByLabelText(place.name)).toHaveLength(expectedCount);
  });

  test('draws two stops at one position side by side', async () => {
    const places = [1, 2].map((stopNumber) => ({
      place: buildPlace({ id: `way/${stopNumber}` }),
      stopNumber,
    }));

    await renderMap(<StaticMap places={places} />);

    const [first, second] = screen
      .getAllByLabelText(/^Stop/)
      .map(({ props }) => StyleSheet.flatten(props.style));
    expect(
      Math.hypot(first.left - second.left, first.top - second.top),
    ).toBeGreaterThan(getPlaceMarkerDiameterPt(places[0]));
  });

  test('requests a failed tile again after a delay', async () => {
    const { clock } = await renderMap(buildWalkMap(0));
    fireEvent(screen.getAllByTestId('map-tile')[0], 'error');
    const remainingCount = listTiles().length;

    await act(() => clock.advanceTime(3000));

    expect(listTiles()).toHaveLength(remainingCount + 1);
  });

  test('requests no tiles when it has nothing to show', async () => {
    await renderMap(<StaticMap lines={[{ path: [] }]} />);

    expect(listTiles()).toEqual([]);
  });

  test.each(['© OpenMapTiles', '© OpenStreetMap'])(
    'links to %s',
    async (name) => {
      await renderMap(<StaticMap outlinedPlace={place} />);

      expect(screen.getByRole('link', { name })).toBeOnTheScreen();
    },
  );
});

describe('InteractiveMap', () => {
  const camera = { center: place, zoom: 16 };

  test('reports the place of a pressed marker', async () => {
    const onPlacePress = jest.fn();
    await renderMap(
      <InteractiveMap
        camera={camera}
        places={[{ place }]}
        onPlacePress={onPlacePress}
      />,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Old Mill' }));

    expect(onPlacePress).toHaveBeenCalledWith(place);
  });

  test('connects a stop that the user’s dot displaces to its position', async () => {
    await renderMap(
      <InteractiveMap
        camera={camera}
        places={[{ place, stopNumber: 1 }]}
        userPosition={place}
      />,
    );

    const { lines, markers } = screen.UNSAFE_getByType(PannableTileMap).props;
    const { position } = markers.find(({ id }) => id === place.id);
    expect(lines).toMatchObject([{ path: [place, position] }]);
  });

  test('describes the number and badges of a marker to screen readers', async () => {
    const places = [{ place, stopNumber: 2, isPlayed: true, isSaved: true }];

    await renderMap(<InteractiveMap camera={camera} places={places} />);

    expect(
      screen.getByLabelText('Stop 2, Old Mill, played, saved'),
    ).toBeOnTheScreen();
  });
});
