import type { Bounds } from './bounds';
import type { Position } from './position';

/** A raster tile covers 256 pt and is rendered at twice that in pixels. */
export const TILE_SIZE_PT = 256;
export const TILE_SIZE_PX = 512;
export const TILE_ZOOM_RANGE = { min: 2, max: 18 } as const;

const MAX_MERCATOR_LATITUDE = 85.0511;

export interface TileCoordinate {
  z: number;
  x: number;
  y: number;
}

/** Web Mercator coordinates in tile units at some zoom level. */
export interface TilePoint {
  x: number;
  y: number;
}

export function projectPosition(position: Position, zoom: number): TilePoint {
  const lat = Math.max(
    -MAX_MERCATOR_LATITUDE,
    Math.min(MAX_MERCATOR_LATITUDE, position.lat),
  );
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {
    x: ((position.lon + 180) / 360) * 2 ** zoom,
    y: ((1 - mercatorY / Math.PI) / 2) * 2 ** zoom,
  };
}

export function unprojectPoint(point: TilePoint, zoom: number): Position {
  const mercatorY = Math.PI * (1 - (2 * point.y) / 2 ** zoom);
  return {
    lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
    lon: (point.x / 2 ** zoom) * 360 - 180,
  };
}

export function listTiles(bounds: Bounds, zoom: number): TileCoordinate[] {
  const first = projectPosition({ lat: bounds.north, lon: bounds.west }, zoom);
  const last = projectPosition({ lat: bounds.south, lon: bounds.east }, zoom);
  const lastX = Math.min(last.x, 2 ** zoom - 1);
  const tiles: TileCoordinate[] = [];
  for (let x = Math.floor(first.x); x <= lastX; x += 1) {
    for (let y = Math.floor(first.y); y <= last.y; y += 1) {
      tiles.push({ z: zoom, x, y });
    }
  }
  return tiles;
}

/** Replaces `{z}`, `{x}` and `{y}` in `urlTemplate`. */
export function formatTileUrl(
  urlTemplate: string,
  tile: TileCoordinate,
): string {
  return urlTemplate
    .replace('{z}', String(tile.z))
    .replace('{x}', String(tile.x))
    .replace('{y}', String(tile.y));
}
