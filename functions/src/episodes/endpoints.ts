import { HOUR_MS } from '@hereabouts/contracts';
import { defineCallable } from '../core/endpoints';
import { getEpisode } from './getEpisode';
import { getEpisodesById, listWithdrawnEpisodes } from './getEpisodesById';

/** A route download makes about 60 calls, and an hour's walk about 150. */
const rateLimit = { maxCount: 1200, windowMs: HOUR_MS };

export const episodeEndpoints = {
  // Synthesis blocks the event loop, so an instance takes few calls at once.
  getEpisode: defineCallable(
    'getEpisode',
    { rateLimit, concurrency: 4 },
    getEpisode,
  ),
  getEpisodesById: defineCallable(
    'getEpisodesById',
    { rateLimit },
    getEpisodesById,
  ),
  listWithdrawnEpisodes: defineCallable(
    'listWithdrawnEpisodes',
    { rateLimit },
    listWithdrawnEpisodes,
  ),
};
