import type { App } from 'firebase-admin/app';
import {
  getFirestore,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import type { Dependencies } from './dependencies';

/** Stored as `formatVersion` in every document that outlives a release. */
export const DOCUMENT_FORMAT_VERSION = 1;

export function connectFirestore(app: App): Firestore {
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return firestore;
}

export function getUserReference(
  { firestore }: Dependencies,
  userId: string,
): DocumentReference {
  return firestore.collection('users').doc(userId);
}
