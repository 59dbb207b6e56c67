import { z } from 'zod';
import { languageSchema } from '../language';
import { MAX_TITLE_LENGTH, MAX_WALK_EPISODE_COUNT } from '../limits';
import { placeIdSchema } from './place';
import { polylineSchema } from './route';
import { timestampSchema } from './timestamp';

export const walkSessionSchema = z.object({
  id: z.uuid(),
  routeId: z.uuid().optional(),
  /** The name of the route or the area. Absent when neither is known. */
  title: z.string().max(MAX_TITLE_LENGTH).optional(),
  language: languageSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.optional(),
  /** The time between start and end in which the app was closed or suspended. */
  inactiveMs: z.number().min(0).optional(),
  /** Place and area episodes, in playback order. */
  playedEpisodeIds: z.array(z.uuid()).max(MAX_WALK_EPISODE_COUNT),
  /** Narrated places, without areas, in playback order. */
  playedPlaceIds: z.array(placeIdSchema).max(MAX_WALK_EPISODE_COUNT),
  pathPolyline: polylineSchema,
  distanceM: z.int().min(0),
  /** Written only by the server. */
  shareSlug: z.string().optional(),
});
export type WalkSession = z.infer<typeof walkSessionSchema>;

export const walkInputSchema = walkSessionSchema.omit({ shareSlug: true });
