import { z } from 'zod';
import { languageSchema } from '../language';
import { MAX_AREA_PART_COUNT, MAX_BATCH_SIZE } from '../limits';
import { episodeSchema } from '../models/episode';
import { placeIdSchema } from '../models/place';

const episodeIdsSchema = z.object({
  episodeIds: z.array(z.uuid()).min(1).max(MAX_BATCH_SIZE),
});

export const episodeContracts = {
  getEpisode: {
    request: z.object({
      placeId: placeIdSchema,
      language: languageSchema,
      /** Selects one of an area's episodes. */
      partIndex: z.int().min(0).lt(MAX_AREA_PART_COUNT).default(0),
    }),
    response: z.object({
      /** `null` when the sources are insufficient or a reviewer removed it. */
      episode: episodeSchema.nullable(),
      /** The number of episodes that the place or area has. */
      partCount: z.int(),
      /** Known facts as sentences, when `episode` is `null`. */
      facts: z.array(z.string()),
    }),
  },
  /** Returns the requested versions, or a reviewer's correction of them. */
  getEpisodesById: {
    request: episodeIdsSchema,
    response: z.object({
      results: z.array(
        z.object({
          requestedId: z.uuid(),
          /** `null` when it is unknown or was withdrawn without replacement. */
          episode: episodeSchema.nullable(),
        }),
      ),
    }),
  },
  listWithdrawnEpisodes: {
    request: episodeIdsSchema,
    response: z.object({ withdrawnEpisodeIds: z.array(z.uuid()) }),
  },
};
