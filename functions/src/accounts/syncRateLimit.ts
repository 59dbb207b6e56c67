import { HOUR_MS } from '@hereabouts/contracts';
import type { RateLimit } from '../core/rateLimit';

/** Lets an outbox send the changes of a long offline trip at once. */
export const SYNC_RATE_LIMIT: RateLimit = { maxCount: 2000, windowMs: HOUR_MS };
