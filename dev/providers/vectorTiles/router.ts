import { gzipSync } from 'node:zlib';
import { Router } from 'express';
import GeoJsonVt, { type LegacyTile } from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';
import type { Dataset } from '../dataset';
import { listMapFeatures } from './features';
import type { Classification } from './schema';

/** The OpenMapTiles schema ends at this zoom level. */
const MAX_ZOOM = 14;

function encodeTile(tile: LegacyTile | null, zoom: number): Uint8Array {
  const layers: Record<string, LegacyTile> = {};
  for (const feature of tile?.features ?? []) {
    const { layer, minZoom, fields } = feature.tags as Classification;
    if (zoom >= minZoom && zoom <= MAX_ZOOM) {
      const tags = Object.fromEntries(
        Object.entries(fields).filter(([, value]) => value !== undefined),
      );
      layers[layer] ??= { features: [] };
      layers[layer].features.push({ ...feature, tags });
    }
  }
  return fromGeojsonVt(layers, { version: 2 });
}

/** Like OpenFreeMap, answers a tile without data with 200 and an empty body. */
export function createVectorTileRouter({
  osmElements,
}: Pick<Dataset, 'osmElements'>): Router {
  let tileIndex: GeoJsonVt | undefined;
  return Router().get('/:z/:x/:y.pbf', ({ params: { z, x, y } }, response) => {
    tileIndex ??= new GeoJsonVt(
      { type: 'FeatureCollection', features: listMapFeatures(osmElements) },
      { maxZoom: MAX_ZOOM },
    );
    response
      .type('application/vnd.mapbox-vector-tile')
      .set('Content-Encoding', 'gzip')
      .send(gzipSync(encodeTile(tileIndex.getTile(z, x, y), Number(z))));
  });
}
