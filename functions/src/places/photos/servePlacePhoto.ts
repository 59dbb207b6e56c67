import { ApiError } from '@hereabouts/contracts';
import type { Request, Response } from 'express';
import type { Dependencies } from '../../core/dependencies';
import { computeHash } from '../../core/hashes';
import { runWithLease } from '../../core/lease';
import { IMMUTABLE_CACHE_CONTROL } from '../../media/serveMedia';
import { PHOTO_WIDTH_PX } from '../../providers/commons';
import { ProviderError } from '../../providers/httpClient';
import { downloadImage } from '../../providers/images';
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
const JPEG_QUALITY = 78;

function getMediaKey({ fileName, size }: PhotoRequest): string {
  return `place-${size}-${computeHash(fileName)}.jpg`;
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
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch {
    throw new ProviderError('images', 'response body is not an image');
  }
}

/** Stores every size from one download, and returns the requested one. */
async function storePhoto(
  dependencies: Dependencies,
  { fileName, size }: PhotoRequest,
): Promise<Buffer> {
  const photo = (await getPhotos(dependencies, [fileName])).get(fileName);
  if (!photo) {
    throw new ApiError('notFound', 'the file is no longer on Commons');
  }
  const original = await downloadImage(dependencies, photo.url);
  const images = await Promise.all(
    PHOTO_SIZES.map(async (storedSize) => {
      const image = await resizeImage(original, WIDTHS_PX[storedSize]);
      await dependencies.mediaStore.put(
        getMediaKey({ fileName, size: storedSize }),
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
  const photoRequest = parsePhotoPath(dependencies.config, request.path);
  if (!photoRequest) {
    throw new ApiError('notFound', 'the photo path has no valid signature');
  }
  const image = await runWithLease(dependencies, {
    key: `placePhoto/${photoRequest.fileName}`,
    readResult: () => dependencies.mediaStore.get(getMediaKey(photoRequest)),
    generateResult: () => storePhoto(dependencies, photoRequest),
  });
  response
    .type('jpg')
    .set('Cache-Control', IMMUTABLE_CACHE_CONTROL)
    .send(image);
}
