import {
  getEnclosingFrame,
  type Frame,
  type TileCoordinate,
  type TilePoint,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { createMemoryCache } from '../core/memoryCache';
import {
  loadMapFeatures,
  MAX_VECTOR_TILE_ZOOM,
  type MapFeature,
} from '../providers/vectorTiles';
import type { FeatureKind } from '../providers/vectorTilesSchema';

/** One ring, line or point, in units of the source tile's size. */
export interface Shape {
  names: string[];
  points: TilePoint[];
  frame: Frame;
}

export type SourceTile = Partial<Record<FeatureKind, Shape[]>>;

/** A decoded tile of a city centre takes several megabytes. */
const MAX_CACHED_TILE_COUNT = 24;

const readCachedTile = createMemoryCache<SourceTile>(MAX_CACHED_TILE_COUNT);

/** One feature can hold all buildings of a tile, so each path gets a frame. */
export function createSourceTile(features: MapFeature[]): SourceTile {
  const sourceTile: SourceTile = {};
  for (const { kind, names, paths } of features) {
    const shapes = (sourceTile[kind] ??= []);
    for (const points of paths) {
      shapes.push({ names, points, frame: getEnclosingFrame(points) });
    }
  }
  return sourceTile;
}

export function getSourceZoom(zoom: number): number {
  return Math.min(zoom, MAX_VECTOR_TILE_ZOOM);
}

/** Loads the vector tile that contains the raster tile `tile`. */
export function loadSourceTile(
  dependencies: Dependencies,
  tile: TileCoordinate,
): Promise<SourceTile> {
  const z = getSourceZoom(tile.z);
  const x = tile.x >> (tile.z - z);
  const y = tile.y >> (tile.z - z);
  return readCachedTile(dependencies, `${z}/${x}/${y}`, async () =>
    createSourceTile(await loadMapFeatures(dependencies, { z, x, y })),
  );
}
