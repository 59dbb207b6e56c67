import { z } from 'zod';

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

/** A displacement on the tangent plane; accurate within a few kilometres. */
export interface Offset {
  eastM: number;
  northM: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Maps an angle to the range from -180 (inclusive) to 180 (exclusive). */
export function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.floor((degrees + 180) / 360);
}

export function getDistanceM(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function getOffset(origin: Position, target: Position): Offset {
  return {
    eastM:
      wrapDegrees(target.lon - origin.lon) *
      getMetersPerLongitudeDegree(origin.lat),
    northM: (target.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function addOffset(origin: Position, offset: Offset): Position {
  return {
    lat: origin.lat + offset.northM / METERS_PER_DEGREE,
    lon: wrapDegrees(
      origin.lon + offset.eastM / getMetersPerLongitudeDegree(origin.lat),
    ),
  };
}

/** Degrees clockwise from north, from 0 to 360. */
export function getBearingDeg(from: Position, to: Position): number {
  const { eastM, northM } = getOffset(from, to);
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}
