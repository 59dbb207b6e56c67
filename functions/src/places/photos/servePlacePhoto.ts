import { ApiError } from '@hereabouts/contracts';
import type { Request, Response } from 'express';
import type { Dependencies } from '../../core/dependencies';
import { runWithLease } from '../../core/lease';
import { IMMUTABLE_CACHE_CONTROL } from '../../media/serveMedia';
import { PHOTO_WIDTH_PX } from '../../providers/commons';
import { ProviderError } from '../../providers/httpClient';
import { downloadImage } from '../../providers/images';
import { findRecordByPhotoId } from '../placeRecords';
import { getPhotos } from '../wikimediaCache';
import {
  parsePhotoPath,
  PHOTO_SIZES,
  type PhotoRequest,
  type PhotoSize,
} from './photoUrls';

const WIDTHS_PX: Record<PhotoSize, number> = {
  photo: PHOTO_WIDTH_PX,
  thumbnail: 250,
};
/** Keeps a very tall image within the size limit of `MediaStore`. */
const MAX_HEIGHT_TO_WIDTH_RATIO = 2;
/** About 70 kB per photo. A phone's pixel density hides the artefacts. */
const JPEG_OPTIONS = { quality: 60, mozjpeg: true };

function getMediaKey({ photoId, size }: PhotoRequest): string {
  return `place-${size}-${photoId}.jpg`;
}

async function resizeImage(image: Buffer, widthPx: number): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  try {
    return await sharp(image, { autoOrient: true })
      .resize(widthPx, widthPx * MAX_HEIGHT_TO_WIDTH_RATIO, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg(JPEG_OPTIONS)
      .toBuffer();
  } catch {
    throw new ProviderError('images', 'response body is not an image');
  }
}

/** Only the photo of a stored place is downloaded, so this is no proxy for Commons. */
async function downloadPhoto(
  dependencies: Dependencies,
  photoId: string,
): Promise<Buffer> {
  const record = await findRecordByPhotoId(dependencies, photoId);
  if (!record?.photo) {
    throw new ApiError('notFound', `no stored place has photoId ${photoId}`);
  }
  const { fileName } = record.photo;
  const photo = (await getPhotos(dependencies, [fileName])).get(fileName);
  if (!photo) {
    throw new ApiError('notFound', 'the file is no longer on Commons');
  }
  return downloadImage(dependencies, photo.url);
}

/** Stores every size from one download, and returns the requested one. */
async function storePhoto(
  dependencies: Dependencies,
  { photoId, size }: PhotoRequest,
): Promise<Buffer> {
  const original = await downloadPhoto(dependencies, photoId);
  const images = await Promise.all(
    PHOTO_SIZES.map(async (storedSize) => {
      const image = await resizeImage(original, WIDTHS_PX[storedSize]);
      await dependencies.mediaStore.put(
        getMediaKey({ photoId, size: storedSize }),
        image,
      );
      return image;
    }),
  );
  return images[PHOTO_SIZES.indexOf(size)];
}

export async function servePlacePhoto(
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<void> {
  const photoRequest = parsePhotoPath(request.path);
  if (!photoRequest) {
    throw new ApiError('notFound', 'path must be /{size}-{photoId}.jpg');
  }
  const image = await runWithLease(dependencies, {
    key: `placePhoto/${photoRequest.photoId}`,
    readResult: () => dependencies.mediaStore.get(getMediaKey(photoRequest)),
    generateResult: () => storePhoto(dependencies, photoRequest),
  });
  response
    .type('jpg')
    .set('Cache-Control', IMMUTABLE_CACHE_CONTROL)
    .send(image);
}
