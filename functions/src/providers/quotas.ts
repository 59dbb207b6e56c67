import type {
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import type { Dependencies } from '../core/dependencies';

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
