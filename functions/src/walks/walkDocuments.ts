import type { CollectionReference } from 'firebase-admin/firestore';
import type { Dependencies } from '../core/dependencies';
import { getUserReference } from '../core/firebase';

/** More than one walk a day for ten years. */
export const MAX_WALK_COUNT = 5000;

export function getWalkCollection(
  dependencies: Dependencies,
  userId: string,
): CollectionReference {
  return getUserReference(dependencies, userId).collection('walks');
}
