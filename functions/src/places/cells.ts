import { addOffset, type Bounds, type Position } from '@hereabouts/contracts';

/** With 300 m of padding, one cell serves about six minutes of walking. */
export const CELL_SIZE_M = 500;
/** For requests that cover kilometres, such as the search for travel guides. */
export const REGION_SIZE_M = 2000;

/** Splits `rangeDeg`, centred on 0, into equal steps of at most `maxStepDeg`. */
function getInterval(
  valueDeg: number,
  rangeDeg: number,
  maxStepDeg: number,
): [number, number] {
  const stepCount = Math.ceil(rangeDeg / maxStepDeg);
  const stepDeg = rangeDeg / stepCount;
  const index = Math.min(
    stepCount - 1,
    Math.floor((valueDeg + rangeDeg / 2) / stepDeg),
  );
  return [index * stepDeg - rangeDeg / 2, (index + 1) * stepDeg - rangeDeg / 2];
}

/** The cell of a fixed global grid. Providers see cells, never `position`. */
export function getCellBounds(position: Position, sizeM: number): Bounds {
  const heightDeg = addOffset(
    { lat: 0, lon: 0 },
    { eastM: 0, northM: sizeM },
  ).lat;
  const [south, north] = getInterval(position.lat, 180, heightDeg);
  const centerLatRad = (((south + north) / 2) * Math.PI) / 180;
  const [west, east] = getInterval(
    position.lon,
    360,
    heightDeg / Math.cos(centerLatRad),
  );
  return { south, west, north, east };
}

/** Extends `bounds` to cell edges, so that its centre reveals no position. */
export function alignBoundsToCells({
  south,
  west,
  north,
  east,
}: Bounds): Bounds {
  const southWestCell = getCellBounds({ lat: south, lon: west }, CELL_SIZE_M);
  const northEastCell = getCellBounds({ lat: north, lon: east }, CELL_SIZE_M);
  return {
    ...southWestCell,
    north: northEastCell.north,
    east: northEastCell.east,
  };
}
