import {
  ApiError,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
} from '@hereabouts/contracts';
import { IMAGE_SIZE_PX } from './recognition/extractFeatures';

/** sharp also reads SVG and other formats that no camera produces. */
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
/** A narrower strip leaves the feature detector no pixels to work on. */
const MAX_ASPECT_RATIO = 8;

function throwInvalidPhoto(): never {
  throw new ApiError(
    'invalidPhoto',
    'photoBase64 must be a complete JPEG, PNG or WebP photo',
  );
}

function assertAtMost(value: number, maxValue: number, unit: string): void {
  if (value > maxValue) {
    throw new ApiError(
      'photoTooLarge',
      `photoBase64 must have at most ${maxValue} ${unit}, received ${value}`,
    );
  }
}

/** Returns an upright, downscaled JPEG without EXIF data. */
export async function decodePhoto(photoBase64: string): Promise<Buffer> {
  assertAtMost(
    Buffer.byteLength(photoBase64, 'base64'),
    MAX_PHOTO_BYTES,
    'bytes',
  );
  const bytes = Buffer.from(photoBase64, 'base64');
  if (bytes.length === 0) {
    throwInvalidPhoto();
  }
  const { default: sharp } = await import('sharp');
  // The pixel limit is checked below, from the header and before decoding.
  const image = sharp(bytes, { limitInputPixels: false });
  const { format, width, height } = await image
    .metadata()
    .catch(throwInvalidPhoto);
  assertAtMost(width * height, MAX_PHOTO_PIXELS, 'pixels');
  if (
    !PHOTO_FORMATS.includes(format) ||
    Math.max(width / height, height / width) > MAX_ASPECT_RATIO
  ) {
    throwInvalidPhoto();
  }
  return image
    .rotate()
    .resize(IMAGE_SIZE_PX, IMAGE_SIZE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg()
    .toBuffer()
    .catch(throwInvalidPhoto);
}
