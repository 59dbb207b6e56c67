import type { ParsedRequest } from '@hereabouts/contracts';
import { runUserTransaction } from '../accounts/applyChange';
import type { Dependencies } from '../core/dependencies';
import { DOCUMENT_FORMAT_VERSION, getUserReference } from '../core/firebase';
import { computeHash } from '../core/hashes';

/** The document lets the deletion of the walk or the account find the photo. */
export async function storePhoto(
  dependencies: Dependencies,
  { id, walkId }: ParsedRequest<'identifyPhoto'>,
  userId: string,
  photo: Buffer,
): Promise<void> {
  // The prefix makes the key private; see isPublicMediaKey.
  const mediaKey = `camera-${computeHash(`${userId}/${id}`)}.jpg`;
  const document = getUserReference(dependencies, userId)
    .collection('cameraPhotos')
    .doc(id);
  await dependencies.mediaStore.put(mediaKey, photo);
  try {
    await runUserTransaction(dependencies, userId, (transaction) => {
      transaction.set(document, {
        formatVersion: DOCUMENT_FORMAT_VERSION,
        walkId,
        mediaKey,
      });
    });
  } catch (error) {
    await dependencies.mediaStore.delete(mediaKey);
    throw error;
  }
}
