import { buildPlaceAt, getPosition } from '../../../tests/support/positions';
import { MAX_MARKER_COUNT, selectVisiblePlaces } from './selectVisiblePlaces';

const VIEWPORT = { center: getPosition(0), zoom: 16, width: 390, height: 844 };

function buildMapPlace(eastM: number, importance: number) {
  return { place: buildPlaceAt('Sight', eastM, 0, { importance }) };
}

function buildDenseArea(eastM: number) {
  return Array.from({ length: 500 }, () => buildMapPlace(eastM, 0.9));
}

test('limits the number of markers in a dense area', () => {
  expect(selectVisiblePlaces(buildDenseArea(0), VIEWPORT)).toHaveLength(
    MAX_MARKER_COUNT,
  );
});

test('prefers a minor place in view to well-known ones outside it', () => {
  const minorPlace = buildMapPlace(0, 0.1);

  expect(
    selectVisiblePlaces([...buildDenseArea(5000), minorPlace], VIEWPORT),
  ).toContain(minorPlace);
});

test('prefers a saved place to better-known ones', () => {
  const savedPlace = { ...buildMapPlace(0, 0.1), isSaved: true };

  expect(
    selectVisiblePlaces([...buildDenseArea(0), savedPlace], VIEWPORT),
  ).toContain(savedPlace);
});

test('keeps a stop outside the view of a dense area', () => {
  const stop = { ...buildMapPlace(5000, 0.1), stopNumber: 1 };

  expect(selectVisiblePlaces([...buildDenseArea(0), stop], VIEWPORT)).toContain(
    stop,
  );
});
