import {
  episodeSchema,
  MAX_TITLE_LENGTH,
  MAX_WALK_EPISODE_COUNT,
  placeIdSchema,
  polylineSchema,
  type Language,
  type WalkSession,
} from '@hereabouts/contracts';
import { z } from 'zod';

const playedEpisodeSchema = episodeSchema
  .pick({ id: true, kind: true, placeId: true, partIndex: true })
  .extend({ placeIdentity: z.string() });
type PlayedEpisode = z.infer<typeof playedEpisodeSchema>;

/** What the phone stores of a walk in progress. */
export const walkRecordSchema = z.object({
  id: z.uuid(),
  routeId: z.uuid().optional(),
  title: z.string().optional(),
  startedAtMs: z.number(),
  updatedAtMs: z.number(),
  inactiveMs: z.number().default(0),
  playedEpisodes: z.array(playedEpisodeSchema),
  reachedStopIds: z.array(placeIdSchema),
  pathPolyline: polylineSchema,
  distanceM: z.number(),
});
export type WalkRecord = z.infer<typeof walkRecordSchema>;

/** Another language or version of an episode replaces the earlier one. */
export function addPlayedEpisode(
  playedEpisodes: readonly PlayedEpisode[],
  episode: PlayedEpisode,
): PlayedEpisode[] {
  const isSamePart = (played: PlayedEpisode): boolean =>
    played.placeIdentity === episode.placeIdentity &&
    played.partIndex === episode.partIndex;
  return playedEpisodes.some(isSamePart)
    ? playedEpisodes.map((played) => (isSamePart(played) ? episode : played))
    : [...playedEpisodes, episode];
}

export function createWalkSession(
  record: WalkRecord,
  language: Language,
): WalkSession {
  const episodes = record.playedEpisodes.slice(0, MAX_WALK_EPISODE_COUNT);
  return {
    id: record.id,
    routeId: record.routeId,
    title: record.title?.slice(0, MAX_TITLE_LENGTH),
    language,
    startedAt: new Date(record.startedAtMs).toISOString(),
    inactiveMs: record.inactiveMs,
    playedEpisodeIds: episodes.map(({ id }) => id),
    playedPlaceIds: episodes
      .filter(({ kind }) => kind !== 'area')
      .map(({ placeId }) => placeId),
    pathPolyline: record.pathPolyline,
    distanceM: Math.round(record.distanceM),
  };
}
