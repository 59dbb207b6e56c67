import { addOffset, type Position } from './position';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** `positions` must not be empty. */
export function getBounds(positions: readonly Position[]): Bounds {
  return positions.reduce<Bounds>(
    (bounds, { lat, lon }) => ({
      south: Math.min(bounds.south, lat),
      west: Math.min(bounds.west, lon),
      north: Math.max(bounds.north, lat),
      east: Math.max(bounds.east, lon),
    }),
    { south: 90, west: 180, north: -90, east: -180 },
  );
}

/** The result is clamped at the poles and at the antimeridian. */
export function padBounds(bounds: Bounds, paddingM: number): Bounds {
  const origin = { lat: getBoundsCenter(bounds).lat, lon: 0 };
  const corner = addOffset(origin, { eastM: paddingM, northM: paddingM });
  const latPadding = corner.lat - origin.lat;
  const lonPadding = Math.abs(corner.lon);
  return {
    south: Math.max(-90, bounds.south - latPadding),
    west: Math.max(-180, bounds.west - lonPadding),
    north: Math.min(90, bounds.north + latPadding),
    east: Math.min(180, bounds.east + lonPadding),
  };
}

export function getBoundsCenter(bounds: Bounds): Position {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lon: (bounds.west + bounds.east) / 2,
  };
}

export function isInsideBounds(
  { lat, lon }: Position,
  bounds: Bounds,
): boolean {
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    lon >= bounds.west &&
    lon <= bounds.east
  );
}
