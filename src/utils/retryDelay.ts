import { MINUTE_MS, SECOND_MS } from '@hereabouts/contracts';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Exponential backoff. `retryCount` is the number of retries made so far. */
export function getRetryDelayMs(retryCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}
