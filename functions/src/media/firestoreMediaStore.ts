import type { Firestore } from 'firebase-admin/firestore';
import type { MediaStore } from '../core/dependencies';
import { DOCUMENT_FORMAT_VERSION } from '../core/firebase';
import { assertMediaSize, getMediaUrl } from './mediaKeys';

export function createFirestoreMediaStore(
  firestore: Firestore,
  functionsBaseUrl: string,
): MediaStore {
  const collection = firestore.collection('media');
  return {
    async put(key, bytes) {
      assertMediaSize(key, bytes);
      await collection.doc(key).set({
        formatVersion: DOCUMENT_FORMAT_VERSION,
        bytes: Buffer.from(bytes),
      });
    },
    get: async (key) => (await collection.doc(key).get()).get('bytes'),
    getUrl: (key) => getMediaUrl(functionsBaseUrl, key),
    async delete(key) {
      await collection.doc(key).delete();
    },
  };
}
