import type { Config } from '../../core/config';
import { computeSignature, isSignatureEqual } from '../../core/hashes';

export const PHOTO_SIZES = ['photo', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export interface PhotoRequest {
  /** A Commons file name. */
  fileName: string;
  size: PhotoSize;
}

function getPhotoPath(
  config: Config,
  { fileName, size }: PhotoRequest,
): string {
  const encodedName = Buffer.from(fileName).toString('base64url');
  const signature = computeSignature(
    config,
    'placePhoto',
    `${size}/${fileName}`,
  );
  // 128 bits cannot be guessed, and each response carries hundreds of these URLs.
  return `/${size}/${encodedName}/${signature.slice(0, 32)}.jpg`;
}

/** The URL is signed and never expires. */
export function getPhotoUrl(config: Config, request: PhotoRequest): string {
  return `${config.functionsBaseUrl}/getPlacePhoto${getPhotoPath(config, request)}`;
}

/** Returns `undefined` for a `path` that `getPhotoUrl` did not produce. */
export function parsePhotoPath(
  config: Config,
  path: string,
): PhotoRequest | undefined {
  const [, sizeName, encodedName = ''] = path.split('/');
  const size = PHOTO_SIZES.find((name) => name === sizeName);
  const fileName = Buffer.from(encodedName, 'base64url').toString();
  return size &&
    isSignatureEqual(path, getPhotoPath(config, { fileName, size }))
    ? { fileName, size }
    : undefined;
}
