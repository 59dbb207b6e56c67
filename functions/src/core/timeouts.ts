import { SECOND_MS } from '@hereabouts/contracts';

const PROVIDER_REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

export const DEFAULT_TIMEOUTS_MS = {
  // One request to a provider, which is retried once.
  wikipedia: PROVIDER_REQUEST_TIMEOUT_MS,
  wikivoyage: PROVIDER_REQUEST_TIMEOUT_MS,
  wikidata: PROVIDER_REQUEST_TIMEOUT_MS,
  commons: PROVIDER_REQUEST_TIMEOUT_MS,
  images: PROVIDER_REQUEST_TIMEOUT_MS,
  overpass: PROVIDER_REQUEST_TIMEOUT_MS,
  osrm: PROVIDER_REQUEST_TIMEOUT_MS,
  vectorTiles: PROVIDER_REQUEST_TIMEOUT_MS,

  /** Leaves a second of a 6 s response time for storing the places. */
  places: 5 * SECOND_MS,
  /** A wide query is slow, but must end before the app's second timeout at 16 s. */
  sights: 12 * SECOND_MS,
  /** Covers a provider timeout and its retry, and ends before the lease does. */
  completeCell: 22 * SECOND_MS,
  /** The straight-line estimate must reach the app before its 8 s timeout. */
  routing: 6 * SECOND_MS,
  /** Covers a provider timeout, its retry and speech synthesis. */
  lease: 30 * SECOND_MS,
};

export type TimeoutsMs = typeof DEFAULT_TIMEOUTS_MS;
