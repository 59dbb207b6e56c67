import { z } from 'zod';
import { positionSchema } from '../geometry/position';
import { languageSchema } from '../language';
import { MAX_BATCH_SIZE, MAX_SEARCH_QUERY_LENGTH } from '../limits';
import { placeIdSchema, placeSchema } from '../models/place';

export const placeContracts = {
  listNearbyPlaces: {
    request: z.object({ position: positionSchema, language: languageSchema }),
    response: z.object({
      /** Candidates within `CANDIDATE_RADIUS_M`, nearest first. */
      places: z.array(placeSchema),
      /** Topics: the neighbourhood and then the town, containing or nearby. */
      areas: z.array(placeSchema),
      /** The `areas` whose boundary contains the position. Only they locate it. */
      containingAreas: z.array(placeSchema),
      /** The nearest known place when a complete result has no `places`. */
      nearestSight: placeSchema.optional(),
      /** A provider failed or was late, so a later call may return more. */
      isPartial: z.boolean(),
    }),
  },
  getPlaces: {
    request: z.object({
      placeIds: z.array(placeIdSchema).min(1).max(MAX_BATCH_SIZE),
      language: languageSchema,
    }),
    /** In request order, without unknown ids. */
    response: z.object({ places: z.array(placeSchema) }),
  },
  searchPlaces: {
    request: z.object({
      query: z.string().normalize().trim().min(1).max(MAX_SEARCH_QUERY_LENGTH),
      language: languageSchema,
    }),
    response: z.object({ places: z.array(placeSchema) }),
  },
};
