import { ApiError } from '@hereabouts/contracts';
import { FieldValue } from 'firebase-admin/firestore';
import type { Dependencies } from './dependencies';
import { computeSignature } from './hashes';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

function getWindowEndMs(windowMs: number): number {
  return (Math.floor(Date.now() / windowMs) + 1) * windowMs;
}

function assertWithinLimit(
  count: number,
  { maxCount, windowMs }: RateLimit,
): void {
  if (count > maxCount) {
    throw new ApiError(
      'rateLimited',
      `rate limit of ${maxCount} calls per ${windowMs} ms exceeded`,
    );
  }
}

/**
 * Counts one use of `key` in a fixed window that all instances share. The
 * increment precedes the read, so concurrent calls cannot exceed a limit and
 * need no transaction. Only a keyed hash of `key` is stored.
 */
async function incrementCounter(
  { config, firestore }: Dependencies,
  key: string,
  windowMs: number,
): Promise<number> {
  const windowEndMs = getWindowEndMs(windowMs);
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
  return (await counter.get()).get('count');
}

/** Throws `rateLimited` when all instances together exceed `rateLimit` for `key`. */
export async function enforceRateLimit(
  dependencies: Dependencies,
  key: string,
  rateLimit: RateLimit,
): Promise<void> {
  const count = await incrementCounter(dependencies, key, rateLimit.windowMs);
  assertWithinLimit(count, rateLimit);
}

/**
 * Returns a function that counts one use of `key` in this instance's memory.
 * A map loads dozens of tiles at once, which would contend for a shared counter
 * and cost more in Firestore writes than the tiles themselves.
 */
export function createInstanceRateLimiter(
  rateLimit: RateLimit,
): (key: string) => void {
  const counts = new Map<string, number>();
  let windowEndMs = 0;
  return (key) => {
    if (Date.now() >= windowEndMs) {
      counts.clear();
      windowEndMs = getWindowEndMs(rateLimit.windowMs);
    }
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    assertWithinLimit(count, rateLimit);
  };
}
