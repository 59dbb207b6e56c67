import {
  ApiError,
  type ApiResponse,
  type ParsedRequest,
} from '@hereabouts/contracts';
import { FieldValue } from 'firebase-admin/firestore';
import { assertCapacity, runUserTransaction } from '../accounts/applyChange';
import type { Dependencies } from '../core/dependencies';
import { DOCUMENT_FORMAT_VERSION } from '../core/firebase';
import { createRandomKey } from '../core/hashes';
import { getWalkCollection, MAX_WALK_COUNT } from '../walks/walkDocuments';
import { createShareSnapshot } from './createShareSnapshot';
import { getShareCollection, getShareUrl } from './shareDocuments';

export async function shareWalk(
  dependencies: Dependencies,
  { walk }: ParsedRequest<'shareWalk'>,
  userId: string,
): Promise<ApiResponse<'shareWalk'>> {
  const reference = getWalkCollection(dependencies, userId).doc(walk.id);
  await assertCapacity(reference, MAX_WALK_COUNT);
  const wasStored = (await reference.get()).exists;
  const share = await createShareSnapshot(dependencies, walk, userId);
  return runUserTransaction(dependencies, userId, async (transaction) => {
    const storedWalk = (await transaction.get(reference)).data();
    if (wasStored && !storedWalk) {
      throw new ApiError(
        'notFound',
        `walk ${walk.id} was deleted during the call`,
      );
    }
    const shareSlug: string = storedWalk?.shareSlug ?? createRandomKey();
    // The phone's outbox may not have delivered the walk yet.
    transaction.set(reference, {
      formatVersion: DOCUMENT_FORMAT_VERSION,
      ...(storedWalk ?? walk),
      shareSlug,
    });
    transaction.set(getShareCollection(dependencies).doc(shareSlug), share);
    return { shareSlug, url: getShareUrl(dependencies, shareSlug) };
  });
}

export async function stopSharingWalk(
  dependencies: Dependencies,
  { walkId }: ParsedRequest<'stopSharingWalk'>,
  userId: string,
): Promise<ApiResponse<'stopSharingWalk'>> {
  const reference = getWalkCollection(dependencies, userId).doc(walkId);
  await runUserTransaction(dependencies, userId, async (transaction) => {
    const shareSlug = (await transaction.get(reference)).get('shareSlug');
    if (shareSlug) {
      transaction.delete(getShareCollection(dependencies).doc(shareSlug));
      transaction.update(reference, { shareSlug: FieldValue.delete() });
    }
  });
  return {};
}
