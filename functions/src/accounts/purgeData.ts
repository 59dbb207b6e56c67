import { deleteDocuments } from '../core/deleteDocuments';
import type { Dependencies } from '../core/dependencies';
import { finishPendingDeletions } from './deleteAccount';

/** Finishes interrupted account deletions and deletes expired documents. */
export async function purgeData(dependencies: Dependencies): Promise<void> {
  const { firestore } = dependencies;
  await finishPendingDeletions(dependencies);
  const collections = [
    ...(await firestore.listCollections()),
    firestore.collectionGroup('appliedChanges'),
  ];
  for (const collection of collections) {
    await deleteDocuments(collection.where('expiresAt', '<=', new Date()));
  }
}
