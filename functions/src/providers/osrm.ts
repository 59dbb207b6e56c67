import {
  getSum,
  polylineSchema,
  type Position,
  type RouteGeometry,
} from '@hereabouts/contracts';
import { z } from 'zod';
import type { Dependencies } from '../core/dependencies';
import { fetchJson } from './httpClient';

/** Without a limit, OSRM would snap a stop on an island to the mainland. */
const MAX_SNAP_DISTANCE_M = 200;

const responseSchema = z.union([
  z.object({
    code: z.literal('Ok'),
    routes: z
      .array(
        z.object({
          geometry: polylineSchema,
          legs: z.array(z.object({ distance: z.number().min(0) })),
        }),
      )
      .min(1),
  }),
  z.object({ code: z.enum(['NoRoute', 'NoSegment']) }),
]);

/** Resolves with `null` when no footpath connects `stops`. */
export async function fetchWalkingRoute(
  dependencies: Dependencies,
  stops: readonly Position[],
): Promise<RouteGeometry | null> {
  const coordinates = stops
    .map(({ lat, lon }) => `${lon.toFixed(6)},${lat.toFixed(6)}`)
    .join(';');
  const radiuses = stops.map(() => MAX_SNAP_DISTANCE_M).join(';');
  const response = await fetchJson(
    dependencies,
    {
      provider: 'osrm',
      url: `${dependencies.config.providerUrls.osrm}/route/v1/foot/${coordinates}?overview=full&geometries=polyline&radiuses=${radiuses}`,
      acceptedStatuses: [400],
    },
    responseSchema,
  );
  if (response.code !== 'Ok') {
    return null;
  }
  const [{ geometry, legs }] = response.routes;
  const legDistancesM = legs.map(({ distance }) => Math.round(distance));
  return {
    distanceM: getSum(legDistancesM),
    legDistancesM,
    pathPolyline: geometry,
    isApproximate: false,
  };
}
