import type { ApiResponse, ParsedRequest } from '@hereabouts/contracts';
import { applyChange } from '../accounts/applyChange';
import { deleteDocuments } from '../core/deleteDocuments';
import type { Dependencies } from '../core/dependencies';
import { getUserReference } from '../core/firebase';
import { getShareCollection } from '../shares/shareDocuments';
import { deleteCameraPhotos } from './deleteCameraPhotos';
import { getWalkCollection } from './walkDocuments';

export async function deleteWalk(
  dependencies: Dependencies,
  { changeId, walkId }: ParsedRequest<'deleteWalk'>,
  userId: string,
): Promise<ApiResponse<'deleteWalk'>> {
  const walk = getWalkCollection(dependencies, userId).doc(walkId);
  await applyChange(dependencies, userId, changeId, async (transaction) => {
    const shareSlug = (await transaction.get(walk)).get('shareSlug');
    if (shareSlug) {
      transaction.delete(getShareCollection(dependencies).doc(shareSlug));
    }
    transaction.delete(walk);
  });
  // These also run for a duplicate, so the outbox's retry completes them.
  const user = getUserReference(dependencies, userId);
  await deleteDocuments(
    user.collection('questions').where('walkId', '==', walkId),
  );
  await deleteCameraPhotos(
    dependencies,
    user.collection('cameraPhotos').where('walkId', '==', walkId),
  );
  return {};
}
