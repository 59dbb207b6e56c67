import { getErrorCode, MINUTE_MS } from '@hereabouts/contracts';
import type {
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { Dependencies } from '../core/dependencies';
import { incrementCounter } from '../core/rateLimit';

function getBlockReference(
  { firestore }: Dependencies,
  quota: string,
): DocumentReference {
  return firestore.collection('providerBlocks').doc(quota);
}

function getBlockEndMs(block: DocumentSnapshot): number {
  return block.get('expiresAt')?.toMillis() ?? 0;
}

export async function isQuotaBlocked(
  dependencies: Dependencies,
  quota: string,
): Promise<boolean> {
  const block = await getBlockReference(dependencies, quota).get();
  return getBlockEndMs(block) > Date.now();
}

/** Blocks `quota` for all instances until `endMs`, unless a block ends later. */
export function extendBlock(
  dependencies: Dependencies,
  quota: string,
  endMs: number,
): Promise<void> {
  const reference = getBlockReference(dependencies, quota);
  return dependencies.firestore.runTransaction(async (transaction) => {
    if (getBlockEndMs(await transaction.get(reference)) < endMs) {
      transaction.set(reference, { expiresAt: new Date(endMs) });
    }
  });
}

/**
 * Counts one request and returns whether it may be sent. A failed counter
 * allows the request, because HTTP 429 still stops an excess.
 */
export async function reserveWikimediaRequest(
  dependencies: Dependencies,
): Promise<boolean> {
  const counter = await incrementCounter(
    dependencies,
    'provider/wikimedia',
    MINUTE_MS,
  ).catch((error) => {
    logger.warn(
      `the Wikimedia request counter failed with code ${getErrorCode(error)}`,
    );
    return undefined;
  });
  if (
    !counter ||
    counter.count <= dependencies.config.wikimediaRequestsPerMinute
  ) {
    return true;
  }
  // The block keeps further requests from writing to the counter.
  await extendBlock(dependencies, 'wikimedia', counter.windowEndMs);
  return false;
}
