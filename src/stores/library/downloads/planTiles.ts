import {
  getBounds,
  listSegments,
  listTiles,
  padBounds,
  projectPosition,
  TILE_SIZE_PT,
  TILE_ZOOM_RANGE,
  unprojectPoint,
  type Bounds,
  type Position,
  type TileCoordinate,
} from '@hereabouts/contracts';

/** Street names are drawn at this zoom; the map scales it up beyond. */
const MAX_ZOOM = 17;
/** No thumbnail shows a download's bounds smaller than this. */
const MIN_BOUNDS_SIZE_PT = 32;
const BOUNDS_PADDING_M = 300;
const LINE_PADDING_M = 100;
/**
 * Cumulative limits. With the tiles around 25 stops, they give about 1,300
 * tiles, which is below 50 MB at a typical tile size.
 */
const MAX_BOUNDS_TILE_COUNT = 600;
const MAX_LINE_TILE_COUNT = 1000;

function getMinZoom({ south, west, north, east }: Bounds): number {
  const first = projectPosition({ lat: north, lon: west }, 0);
  const last = projectPosition({ lat: south, lon: east }, 0);
  const sizePt = TILE_SIZE_PT * Math.max(last.x - first.x, last.y - first.y);
  return Math.max(
    TILE_ZOOM_RANGE.min,
    Math.floor(Math.log2(MIN_BOUNDS_SIZE_PT / sizePt)),
  );
}

/** Adds positions to `path` until they are at most half a tile apart. */
function samplePath(path: readonly Position[], zoom: number): Position[] {
  const samples = listSegments(path).flatMap(([from, to]) => {
    const start = projectPosition(from, zoom);
    const end = projectPosition(to, zoom);
    const length = Math.ceil(2 * Math.hypot(end.x - start.x, end.y - start.y));
    return Array.from({ length }, (_, index) => ({
      x: start.x + ((end.x - start.x) * index) / length,
      y: start.y + ((end.y - start.y) * index) / length,
    }));
  });
  return samples.map((point) => unprojectPoint(point, zoom));
}

function listTilesAround(
  positions: readonly Position[],
  zoom: number,
): TileCoordinate[] {
  const tiles = positions.flatMap((position) =>
    listTiles(padBounds(getBounds([position]), LINE_PADDING_M), zoom),
  );
  const tilesByKey = new Map(
    tiles.map((tile) => [`${tile.x}/${tile.y}`, tile]),
  );
  return [...tilesByKey.values()];
}

/**
 * Lists a download's tiles, lowest zoom first. As the count grows, the coverage
 * narrows from the bounds to the line and then to the stops.
 */
export function planTiles(
  stops: readonly Position[],
  path: readonly Position[],
): TileCoordinate[] {
  const bounds = padBounds(getBounds([...stops, ...path]), BOUNDS_PADDING_M);
  const tiles: TileCoordinate[] = [];
  let zoom = getMinZoom(bounds);

  function addZoomLevels(
    listLevel: () => TileCoordinate[],
    maxTileCount: number,
  ): void {
    for (; zoom <= MAX_ZOOM; zoom += 1) {
      const level = listLevel();
      if (tiles.length + level.length > maxTileCount) {
        return;
      }
      tiles.push(...level);
    }
  }

  addZoomLevels(() => listTiles(bounds, zoom), MAX_BOUNDS_TILE_COUNT);
  addZoomLevels(
    () => listTilesAround([...stops, ...samplePath(path, zoom)], zoom),
    MAX_LINE_TILE_COUNT,
  );
  addZoomLevels(() => listTilesAround(stops, zoom), Infinity);
  return tiles;
}
