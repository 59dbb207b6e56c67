import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';
import { PlatformMapView } from './PlatformMapView';

jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/documents' }));
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MockMapView extends Component {
    render() {
      return this.props.children;
    }
  }
  MockMapView.prototype.animateToRegion = jest.fn();
  return { __esModule: true, default: MockMapView, UrlTile: 'UrlTile' };
});

const URL_TEMPLATE = 'https://tiles.test/{z}/{x}/{y}';
const PROPS = {
  camera: { center: { lat: 48.85, lon: 2.35 }, zoom: 16 },
  tileSource: { directory: 'tiles', urlTemplate: URL_TEMPLATE },
  markers: [],
  lines: [],
  onCameraChange: jest.fn(),
};
const { animateToRegion } = MapView.prototype;

function setHeight(height) {
  fireEvent(screen.getByTestId('map-surface'), 'layout', {
    nativeEvent: { layout: { width: 390, height } },
  });
}

function renderMap(overrides = {}) {
  render(<PlatformMapView {...PROPS} {...overrides} />);
  setHeight(700);
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');
  animateToRegion.mockClear();
}

function listTileProps() {
  return screen.UNSAFE_getAllByType('UrlTile').map(({ props }) => props);
}

test('shows only downloaded tiles while offline', () => {
  renderMap({ tileSource: { directory: 'tiles' } });

  expect(listTileProps()).toMatchObject([
    { tileCachePath: 'file:///documents/tiles', offlineMode: true },
  ]);
});

test('does not write the server’s tiles among the downloads', () => {
  renderMap();

  const serverTiles = listTileProps().find(
    ({ urlTemplate }) => urlTemplate === URL_TEMPLATE,
  );
  expect(serverTiles.tileCachePath).toBeUndefined();
});

test('moves the map when the camera is a different object', () => {
  renderMap();

  screen.rerender(<PlatformMapView {...PROPS} camera={{ ...PROPS.camera }} />);

  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

test('keeps the user’s view when the map is resized', () => {
  renderMap();

  setHeight(400);

  expect(animateToRegion).not.toHaveBeenCalled();
});
