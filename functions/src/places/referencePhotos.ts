import type { Dependencies } from '../core/dependencies';
import { listImageNames } from './photos/imageNames';
import { getPlaceRecord } from './placeRecords';
import { getPhotos } from './wikimediaCache';

/** Each reference costs a download from Wikimedia. */
const MAX_REFERENCE_COUNT = 4;

export interface ReferencePhoto {
  /** The Commons file name. */
  id: string;
  /** For `downloadImage`. */
  url: string;
}

export async function listReferencePhotos(
  dependencies: Dependencies,
  placeId: string,
): Promise<ReferencePhoto[]> {
  const record = await getPlaceRecord(dependencies, placeId);
  const photos = await getPhotos(
    dependencies,
    listImageNames(record).slice(0, MAX_REFERENCE_COUNT),
  );
  return [...photos.values()].map(({ fileName, url }) => ({
    id: fileName,
    url,
  }));
}
