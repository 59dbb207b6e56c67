import type { ApiResponse, ParsedRequest } from '@hereabouts/contracts';
import type { CollectionReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { deleteDocuments } from '../core/deleteDocuments';
import type { Dependencies } from '../core/dependencies';
import { DOCUMENT_FORMAT_VERSION, getUserReference } from '../core/firebase';
import { hasErrorCode } from '../core/hasErrorCode';
import { deleteUserReports } from '../reports/deleteUserReports';
import { getShareCollection } from '../shares/shareDocuments';
import { deleteCameraPhotos } from '../walks/deleteCameraPhotos';
import { getLoginCodeReference } from './loginCodes';

/** `accountDeletions/{userId}` exists while a deletion is incomplete. */
function getDeletionCollection({
  firestore,
}: Dependencies): CollectionReference {
  return firestore.collection('accountDeletions');
}

async function deleteAuthUser(
  { auth }: Dependencies,
  userId: string,
): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!hasErrorCode(error, ['auth/user-not-found'])) {
      throw error;
    }
  }
}

/** Every step can be repeated, and public data goes first. */
async function deleteUserData(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  const user = getUserReference(dependencies, userId);
  const cameraPhotos = user.collection('cameraPhotos');
  await deleteDocuments(
    getShareCollection(dependencies).where('userId', '==', userId),
  );
  await deleteUserReports(dependencies, userId);
  for (const collection of await user.listCollections()) {
    if (collection.id !== cameraPhotos.id) {
      await dependencies.firestore.recursiveDelete(collection);
    }
  }
  await deleteAuthUser(dependencies, userId);
  await deleteCameraPhotos(dependencies, cameraPhotos);
}

/** After a failure, the deletion stays pending for the scheduled job. */
async function attemptDeletion(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  try {
    await deleteUserData(dependencies, userId);
    await getDeletionCollection(dependencies).doc(userId).delete();
  } catch (error) {
    logger.error('an account deletion failed and remains pending', error);
  }
}

export async function deleteAccount(
  dependencies: Dependencies,
  _request: ParsedRequest<'deleteAccount'>,
  userId: string,
): Promise<ApiResponse<'deleteAccount'>> {
  // Without the profile, every later call and every concurrent write is refused.
  await dependencies.firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(
      getUserReference(dependencies, userId),
    );
    if (profile.exists) {
      transaction.delete(profile.ref);
      transaction.delete(
        getLoginCodeReference(dependencies, profile.get('email')),
      );
      transaction.create(getDeletionCollection(dependencies).doc(userId), {
        formatVersion: DOCUMENT_FORMAT_VERSION,
      });
    }
  });
  await attemptDeletion(dependencies, userId);
  return {};
}

export async function finishPendingDeletions(
  dependencies: Dependencies,
): Promise<void> {
  const deletions = await getDeletionCollection(dependencies).get();
  for (const { id: userId } of deletions.docs) {
    await attemptDeletion(dependencies, userId);
  }
}
