import { z } from 'zod';
import { getSum } from '../collections';
import { encodePath, listSegments } from '../geometry/path';
import { getDistanceM, type Position } from '../geometry/position';
import {
  MAX_POLYLINE_LENGTH,
  MAX_ROUTE_NAME_LENGTH,
  MINUTES_PER_SUGGESTED_STOP,
  ROUTE_STOP_RANGE,
} from '../limits';
import { placeIdSchema } from './place';
import { timestampSchema } from './timestamp';

/** Walking distance per straight-line distance, used without a router. */
export const DETOUR_FACTOR = 1.3;
/** 4.5 km/h. */
export const WALKING_METERS_PER_MINUTE = 75;
/** One episode of the maximum length takes about this long. */
const LISTENING_MINUTES_PER_STOP = 1.5;

export const polylineSchema = z
  .string()
  .max(MAX_POLYLINE_LENGTH)
  .regex(/^[?-~]*$/);

export const routeNameSchema = z
  .string()
  .normalize()
  .trim()
  .min(1)
  .max(MAX_ROUTE_NAME_LENGTH);

export const stopPlaceIdsSchema = z
  .array(placeIdSchema)
  .min(ROUTE_STOP_RANGE.min)
  .max(ROUTE_STOP_RANGE.max)
  .refine(
    (placeIds) => new Set(placeIds).size === placeIds.length,
    'stopPlaceIds must not contain duplicates',
  );

export const routeGeometrySchema = z.object({
  distanceM: z.int().min(0),
  legDistancesM: z.array(z.int().min(0)).max(ROUTE_STOP_RANGE.max - 1),
  pathPolyline: polylineSchema,
  isApproximate: z.boolean(),
});
export type RouteGeometry = z.infer<typeof routeGeometrySchema>;

export const routeSchema = routeGeometrySchema.extend({
  id: z.uuid(),
  name: routeNameSchema,
  origin: z.enum(['user', 'suggested']),
  stopPlaceIds: stopPlaceIdsSchema,
  createdAt: timestampSchema,
});
export type Route = z.infer<typeof routeSchema>;

export function estimateRouteGeometry(
  stops: readonly Position[],
): RouteGeometry {
  const legDistancesM = listSegments(stops).map(([from, to]) =>
    Math.round(getDistanceM(from, to) * DETOUR_FACTOR),
  );
  return {
    distanceM: getSum(legDistancesM),
    legDistancesM,
    pathPolyline: encodePath(stops),
    isApproximate: true,
  };
}

/** Walking time plus listening time. */
export function estimateRouteMinutes(
  distanceM: number,
  stopCount: number,
): number {
  return (
    distanceM / WALKING_METERS_PER_MINUTE +
    stopCount * LISTENING_MINUTES_PER_STOP
  );
}

export function getSuggestedStopCount(durationMinutes: number): number {
  return Math.round(durationMinutes / MINUTES_PER_SUGGESTED_STOP);
}
