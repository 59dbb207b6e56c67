import { ApiError } from '@hereabouts/contracts';
import { FieldValue } from 'firebase-admin/firestore';
import type { Dependencies } from './dependencies';
import { computeSignature } from './hashes';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/**
 * Counts one use of `key` in a fixed window that all instances share. The
 * increment precedes the read, so concurrent calls cannot exceed the limit and
 * need no transaction. Only a keyed hash of `key` is stored.
 */
export async function enforceRateLimit(
  { config, firestore }: Dependencies,
  key: string,
  { maxCount, windowMs }: RateLimit,
): Promise<void> {
  const windowEndMs = (Math.floor(Date.now() / windowMs) + 1) * windowMs;
  const counter = firestore
    .collection('rateLimits')
    .doc(
      computeSignature(
        config,
        'rateLimit',
        `${key}/${windowMs}/${windowEndMs}`,
      ),
    );
  await counter.set(
    { count: FieldValue.increment(1), expiresAt: new Date(windowEndMs) },
    { merge: true },
  );
  if ((await counter.get()).get('count') > maxCount) {
    throw new ApiError(
      'rateLimited',
      `rate limit of ${maxCount} calls per ${windowMs} ms exceeded`,
    );
  }
}
