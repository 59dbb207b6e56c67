import type { Query } from 'firebase-admin/firestore';
import type { Dependencies } from '../core/dependencies';

/** Each document goes after its media object, so that a retry finds the key. */
export async function deleteCameraPhotos(
  { mediaStore }: Dependencies,
  photoQuery: Query,
): Promise<void> {
  const { docs } = await photoQuery.select('mediaKey').get();
  await Promise.all(
    docs.map(async (photo) => {
      await mediaStore.delete(photo.get('mediaKey'));
      await photo.ref.delete();
    }),
  );
}
