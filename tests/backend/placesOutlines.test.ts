import {
  addOffset,
  getBounds,
  padBounds,
  type Bounds,
  type Place,
  type Position,
} from '@hereabouts/contracts';
import { beforeEach, describe, expect, test } from 'vitest';
import { getPlace } from '../../functions/src/places/getPlaces';
import { listSights } from '../../functions/src/places/listSights';
import { loadCompleteCell } from '../../functions/src/places/loadCell';
import { storeCandidates } from '../../functions/src/places/storeCandidates';
import { setUpBackend } from '../support/backend';
import {
  buildMapCandidate,
  buildSquare,
  getPositionAt,
  ORIGIN,
} from '../support/candidates';
import { loadPlaceAt } from '../support/placeQueries';

const CELL_BOUNDS = padBounds(getBounds([ORIGIN]), 550);

const backend = await setUpBackend();
const { dependencies } = backend;

// Each test stores a place of its own.
let wayId = 900_000;
beforeEach(() => {
  wayId += 1;
});

function buildSegment(eastM: number): Position[] {
  return [getPositionAt(eastM), getPositionAt(eastM + 100)];
}

function buildCandidate(lines: Position[][]) {
  return buildMapCandidate({}, { id: `way/${wayId}`, lines });
}

async function storeLines(lines: Position[][], replacedBounds?: Bounds) {
  const [{ id }] = await storeCandidates(
    dependencies,
    [buildCandidate(lines)],
    replacedBounds,
  );
  return getPlace(dependencies, id, 'en');
}

describe('the result of a cell query', () => {
  test.each([
    ['keeps a stored segment outside the box', 1000, 2],
    ['drops a stored segment that is missing inside the box', 300, 1],
    ['drops a stored segment over 5 km from the box', 6000, 1],
  ])('%s', async (_, eastM, expectedCount) => {
    await storeLines([buildSegment(0), buildSegment(eastM)]);

    const { outline } = await storeLines([buildSegment(0)], CELL_BOUNDS);

    expect(outline).toHaveLength(expectedCount);
  });

  test('keeps the area of a large part outside the box', async () => {
    const gatehouse = buildSquare(20);
    await storeLines([gatehouse, buildSquare(200, 600)]);

    const { areaM2 } = await storeLines([gatehouse], CELL_BOUNDS);

    expect(areaM2).toBeGreaterThan(10_000);
  });

  test('keeps a building outside the box when it has no outline itself', async () => {
    await storeLines([buildSquare(20, 600)]);

    const { outline } = await storeLines([], CELL_BOUNDS);

    expect(outline).toHaveLength(1);
  });

  test('drops the stored building when the place has moved to another one', async () => {
    await storeLines([buildSquare(20, 1000)]);

    const { outline } = await storeLines([buildSquare(20)], CELL_BOUNDS);

    expect(outline).toHaveLength(1);
  });

  test('keeps the parts of two unmerged candidates for one place', async () => {
    const candidates = [0, 300].map((eastM) =>
      buildCandidate([buildSegment(eastM)]),
    );

    const [{ feature }] = await storeCandidates(
      dependencies,
      candidates,
      CELL_BOUNDS,
    );

    expect(feature?.outline).toHaveLength(2);
  });
});

describe("a stored segment that the map's reply lacks", () => {
  let cathedral: Place;

  beforeEach(async () => {
    cathedral = await loadPlaceAt(backend, 'Lindenfurt Cathedral');
    const center = { lat: cathedral.lat, lon: cathedral.lon };
    const lines = [[center, addOffset(center, { eastM: 50, northM: 0 })]];
    await storeCandidates(
      dependencies,
      [buildMapCandidate({}, { id: cathedral.id, center, lines })],
      padBounds(getBounds([center]), 550),
    );
  });

  test('stays when a sights query adds a new part', async () => {
    await listSights(dependencies, getBounds([cathedral]), 'en');

    const { outline } = await getPlace(dependencies, cathedral.id, 'en');

    expect(outline).toHaveLength(cathedral.outline.length + 1);
  });

  test('is replaced by a cell query', async () => {
    // The English cell is cached.
    await loadCompleteCell(dependencies, cathedral, 'de');

    const { outline } = await getPlace(dependencies, cathedral.id, 'en');

    expect(outline).toEqual(cathedral.outline);
  });
});
