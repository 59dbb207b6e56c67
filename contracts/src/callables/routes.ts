import { z } from 'zod';
import { positionSchema } from '../geometry/position';
import { languageSchema } from '../language';
import { ROUTE_DURATION_RANGE_MINUTES } from '../limits';
import { placeSchema } from '../models/place';
import {
  polylineSchema,
  routeGeometrySchema,
  routeSchema,
  stopPlaceIdsSchema,
} from '../models/route';
import { changeSchema, emptySchema } from './common';

export const routeContracts = {
  listRoutes: {
    request: emptySchema,
    response: z.object({ routes: z.array(routeSchema) }),
  },
  saveRoute: {
    request: changeSchema.extend({ route: routeSchema }),
    response: emptySchema,
  },
  deleteRoute: {
    request: changeSchema.extend({ routeId: z.uuid() }),
    response: emptySchema,
  },
  measureRoute: {
    request: z.object({ stopPlaceIds: stopPlaceIdsSchema }),
    response: routeGeometrySchema,
  },
  suggestRoute: {
    request: z.object({
      position: positionSchema,
      durationMinutes: z
        .int()
        .min(ROUTE_DURATION_RANGE_MINUTES.min)
        .max(ROUTE_DURATION_RANGE_MINUTES.max),
      language: languageSchema,
    }),
    response: z.object({
      stops: z.array(placeSchema),
      geometry: routeGeometrySchema,
      /** Larger than `stops.length` when the area has too few places. */
      requestedStopCount: z.int(),
      /** The largest town or neighbourhood that contains every stop. */
      areaName: z.string().optional(),
    }),
  },
  /** What a route download contains in addition to its stops. */
  listRouteSights: {
    request: z.object({
      stopPlaceIds: stopPlaceIdsSchema,
      pathPolyline: polylineSchema,
      language: languageSchema,
    }),
    response: z.object({
      sights: z.array(placeSchema),
      areas: z.array(placeSchema),
    }),
  },
};
