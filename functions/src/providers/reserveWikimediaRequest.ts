import { getErrorCode, MINUTE_MS, SECOND_MS } from '@hereabouts/contracts';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { Dependencies } from '../core/dependencies';
import { extendBlock } from './quotas';

/** A minute, plus a margin for the delay between reservation and request. */
const RESERVATION_LIFETIME_MS = MINUTE_MS + 2 * SECOND_MS;
/** During the block, a refused request costs one read and no write. */
const REFUSAL_BLOCK_MS = 5 * SECOND_MS;

/**
 * Stores `reservation` and returns the number of unexpired ones. The write
 * precedes the count, so concurrent requests cannot exceed the limit together
 * and need no transaction.
 */
async function addReservation(reservation: DocumentReference): Promise<number> {
  const nowMs = Date.now();
  await reservation.set({
    expiresAt: new Date(nowMs + RESERVATION_LIFETIME_MS),
  });
  const snapshot = await reservation.parent
    .where('expiresAt', '>', new Date(nowMs))
    .count()
    .get();
  return snapshot.data().count;
}

/**
 * Returns whether a request may be sent, so that all instances together stay
 * within `wikimediaRequestsPerMinute` in any 60 s. A failed count allows the
 * request, because HTTP 429 still stops an excess.
 */
export async function reserveWikimediaRequest(
  dependencies: Dependencies,
): Promise<boolean> {
  const { config, firestore } = dependencies;
  const reservation = firestore.collection('wikimediaRequests').doc();
  const requestCount = await addReservation(reservation).catch((error) => {
    logger.warn(
      `counting the Wikimedia requests failed with code ${getErrorCode(error)}`,
    );
    return 0;
  });
  if (requestCount <= config.wikimediaRequestsPerMinute) {
    return true;
  }
  await Promise.all([
    reservation.delete(),
    extendBlock(dependencies, 'wikimedia', Date.now() + REFUSAL_BLOCK_MS),
  ]);
  return false;
}
