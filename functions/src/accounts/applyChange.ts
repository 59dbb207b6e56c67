import { ApiError, DAY_MS } from '@hereabouts/contracts';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../core/dependencies';
import { getUserReference } from '../core/firebase';

/** A phone that lost a reply can stay offline for weeks before it retries. */
const CHANGE_ID_LIFETIME_MS = 90 * DAY_MS;

/**
 * Commits only while the user's profile exists. Account deletion removes the
 * profile first, so a concurrent write is either refused or deleted after it.
 */
export function runUserTransaction<Result>(
  dependencies: Dependencies,
  userId: string,
  updateDocuments: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(
      getUserReference(dependencies, userId),
    );
    if (!profile.exists) {
      throw new ApiError('accountDeleted', 'the user does not exist');
    }
    return updateDocuments(transaction);
  });
}

/**
 * Runs `updateDocuments` once per `changeId`, so that a late duplicate cannot
 * undo a newer change. `updateDocuments` must read before it writes.
 */
export function applyChange(
  dependencies: Dependencies,
  userId: string,
  changeId: string,
  updateDocuments: (transaction: Transaction) => unknown,
): Promise<void> {
  const appliedChange = getUserReference(dependencies, userId)
    .collection('appliedChanges')
    .doc(changeId);
  return runUserTransaction(dependencies, userId, async (transaction) => {
    if ((await transaction.get(appliedChange)).exists) {
      return;
    }
    await updateDocuments(transaction);
    transaction.create(appliedChange, {
      expiresAt: new Date(Date.now() + CHANGE_ID_LIFETIME_MS),
    });
  });
}

/**
 * Throws `limitExceeded` when `document` is new and its collection is full.
 * It locks nothing, so concurrent writes can exceed `maxCount` by a few.
 */
export async function assertCapacity(
  document: DocumentReference,
  maxCount: number,
): Promise<void> {
  const { count } = (await document.parent.count().get()).data();
  if (count >= maxCount && !(await document.get()).exists) {
    throw new ApiError(
      'limitExceeded',
      `${document.parent.id} is limited to ${maxCount} documents per user`,
    );
  }
}
