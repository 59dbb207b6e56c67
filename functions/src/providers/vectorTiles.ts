import { gunzipSync } from 'node:zlib';
import {
  DAY_MS,
  formatTileUrl,
  type TileCoordinate,
  type TilePoint,
} from '@hereabouts/contracts';
import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import type { Dependencies } from '../core/dependencies';
import { getCachedValue } from '../core/sharedCache';
import { fetchBytes, ProviderError } from './httpClient';
import { getFeatureKind, type FeatureKind } from './vectorTilesSchema';

/** The OpenMapTiles schema ends at this zoom level. */
export const MAX_VECTOR_TILE_ZOOM = 14;
/** OpenFreeMap rebuilds its tiles weekly. */
const CACHE_LIFETIME_MS = 7 * DAY_MS;
const GEOMETRY_TYPES = ['unknown', 'point', 'line', 'polygon'] as const;

export interface MapFeature {
  kind: FeatureKind;
  /** The local name first, then its versions in Latin script. */
  names: string[];
  /** From 0 to 1 inside the tile. A hole winds against its outer ring. */
  paths: TilePoint[][];
}

/** Some servers compress the body without declaring a `Content-Encoding`. */
function parseTile(body: Buffer): VectorTile {
  const isGzipped = body[0] === 0x1f && body[1] === 0x8b;
  try {
    return new VectorTile(new Pbf(isGzipped ? gunzipSync(body) : body));
  } catch {
    throw new ProviderError('vectorTiles', 'malformed response body');
  }
}

function convertFeature(
  layerName: string,
  feature: VectorTileFeature,
): MapFeature | undefined {
  const { properties, extent, type } = feature;
  const kind = getFeatureKind(layerName, GEOMETRY_TYPES[type], properties);
  return (
    kind && {
      kind,
      names: [
        properties.name,
        properties['name:latin'],
        properties['name:en'],
      ].filter((name) => typeof name === 'string'),
      paths: feature
        .loadGeometry()
        .map((path) =>
          path.map(({ x, y }) => ({ x: x / extent, y: y / extent })),
        ),
    }
  );
}

/** `tile.z` must not exceed `MAX_VECTOR_TILE_ZOOM`. */
export async function loadMapFeatures(
  dependencies: Dependencies,
  tile: TileCoordinate,
): Promise<MapFeature[]> {
  const url = formatTileUrl(dependencies.config.providerUrls.vectorTiles, tile);
  const body = await getCachedValue(dependencies, {
    key: `vectorTile/${url}`,
    lifetimeMs: CACHE_LIFETIME_MS,
    async loadValue() {
      const bytes = await fetchBytes(dependencies, {
        provider: 'vectorTiles',
        url,
      });
      // Throws for a malformed body, which keeps it out of the cache.
      parseTile(bytes);
      return bytes;
    },
  });
  return Object.entries(parseTile(body).layers)
    .flatMap(([layerName, layer]) =>
      Array.from({ length: layer.length }, (_, index) =>
        convertFeature(layerName, layer.feature(index)),
      ),
    )
    .filter((feature) => feature !== undefined);
}
