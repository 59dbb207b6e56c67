import {
  getOffsetPt,
  moveCamera,
  type MapCamera,
  type Point,
  type Position,
} from '@hereabouts/contracts';
import { act, render, screen } from '@testing-library/react-native';
import { createWrapper } from '../../../tests/support/createWrapper';
import { FakeMapView } from '../../../tests/support/fakeViews';
import { buildPlaceAt, getPosition } from '../../../tests/support/positions';
import {
  createTestServices,
  launchStores,
} from '../../../tests/support/stores';
import type { MapMarker, MapViewProps } from '../../services/mapView';
import { InteractiveMap } from './InteractiveMap';
import type { MapContent, MapPlace } from './mapContent';
import { SMALL_DISC_DIAMETER_PT } from './placeMarkerSize';

const CAMERA = { center: getPosition(0), zoom: 16 };

/** 25 stops on a square grid. */
function buildStops(spacingM: number): MapPlace[] {
  return Array.from({ length: 25 }, (_, index) => ({
    place: buildPlaceAt(
      'Sight',
      spacingM * (index % 5),
      spacingM * Math.floor(index / 5),
    ),
    stopNumber: index + 1,
    stopStyle: 'smallDisc',
  }));
}

async function renderMap(content: MapContent): Promise<void> {
  const { rootStore } = await launchStores({
    ...createTestServices(),
    MapView: FakeMapView,
  });
  render(
    <InteractiveMap {...content} camera={CAMERA} onPlacePress={jest.fn()} />,
    { wrapper: createWrapper(rootStore) },
  );
}

function getMapProps(): MapViewProps {
  return screen.UNSAFE_getByType(FakeMapView).props;
}

function changeCamera(camera: MapCamera): void {
  act(() => getMapProps().onCameraChange(camera));
}

function listStopMarkers(): MapMarker[] {
  return getMapProps().markers.filter(({ label }) => label?.startsWith('Stop'));
}

/** The topmost marker whose touch square contains the point at `offset` from `origin`. */
function findTappedMarker(
  origin: Position,
  offset: Point = { x: 0, y: 0 },
): MapMarker | undefined {
  return getMapProps()
    .markers.filter(({ position, sizePt }) => {
      const { x, y } = getOffsetPt(origin, position, CAMERA.zoom);
      return (
        Math.max(Math.abs(x - offset.x), Math.abs(y - offset.y)) <= sizePt / 2
      );
    })
    .at(-1);
}

describe('the stop layout', () => {
  test.each([
    ['a pan', moveCamera(CAMERA, { x: 100, y: 50 })],
    ['a rounding error in the zoom', { ...CAMERA, zoom: 15.9999 }],
  ])('is reused after %s', async (_change, camera) => {
    await renderMap({ places: buildStops(20) });
    const [, displacedPosition] = getMapProps().lines[0].path;

    changeCamera(camera);

    expect(getMapProps().lines[0].path[1]).toBe(displacedPosition);
  });

  test('returns stops to their positions after a zoom in', async () => {
    await renderMap({ places: buildStops(20) });

    changeCamera({ ...CAMERA, zoom: 18 });

    expect(getMapProps().lines).toEqual([]);
  });

  test('displaces no stop of a route that is zoomed far out', async () => {
    await renderMap({ places: buildStops(200) });

    changeCamera({ ...CAMERA, zoom: 10 });

    expect(getMapProps().lines).toEqual([]);
  });

  test('displaces close stops of a route whose line is long', async () => {
    await renderMap({
      places: buildStops(200),
      lines: [{ path: [getPosition(0), getPosition(10_000)] }],
    });

    changeCamera({ ...CAMERA, zoom: 10 });

    expect(getMapProps().lines.length).toBeGreaterThan(1);
  });
});

describe('a tap on the centre of a number reaches its stop', () => {
  test.each([
    ['among small discs', { places: buildStops(20) }],
    [
      'beside the user’s dot',
      { places: buildStops(200), userPosition: getPosition(33, 33) },
    ],
    [
      'beside a highlighted photo',
      {
        places: [
          ...buildStops(200),
          {
            place: buildPlaceAt('Tower', 56, 56, {
              photoUrl: 'http://127.0.0.1/tower.jpg',
            }),
            isHighlighted: true,
          },
        ],
      },
    ],
  ])('%s', async (_situation, content) => {
    await renderMap(content);

    const coveredMarkers = listStopMarkers().filter(
      (marker) => findTappedMarker(marker.position) !== marker,
    );

    expect(coveredMarkers.map(({ label }) => label)).toEqual([]);
  });

  test('in the corner of a photo', async () => {
    const stopStyle = 'photoBadge';
    await renderMap({
      places: [
        { place: buildPlaceAt('Mill', -57, 57), stopNumber: 1, stopStyle },
        { place: buildPlaceAt('Tower', 0, 0), stopNumber: 2, stopStyle },
      ],
    });

    const coveredMarkers = listStopMarkers().filter((marker) => {
      const offsetPt = (SMALL_DISC_DIAMETER_PT - marker.sizePt) / 2;
      const offset = { x: offsetPt, y: offsetPt };
      return findTappedMarker(marker.position, offset) !== marker;
    });

    expect(coveredMarkers.map(({ label }) => label)).toEqual([]);
  });
});
