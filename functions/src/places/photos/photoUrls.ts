import { z } from 'zod';
import type { Config } from '../../core/config';
import { computeHash } from '../../core/hashes';

export const PHOTO_SIZES = ['photo', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

const PATH_PATTERN = /^\/(?<size>\w+)-(?<photoId>[0-9a-f]{32})\.jpg$/;

const photoRequestSchema = z.object({
  photoId: z.string(),
  size: z.enum(PHOTO_SIZES),
});
export type PhotoRequest = z.infer<typeof photoRequestSchema>;

/** 128 bits, because each response carries hundreds of photo URLs. */
export function getPhotoId(fileName: string): string {
  return computeHash(fileName).slice(0, 32);
}

/** Phones and shares store the URL, so it depends on no secret and never expires. */
export function getPhotoUrl(
  { functionsBaseUrl }: Config,
  fileName: string,
  size: PhotoSize,
): string {
  return `${functionsBaseUrl}/getPlacePhoto/${size}-${getPhotoId(fileName)}.jpg`;
}

export function parsePhotoPath(path: string): PhotoRequest | undefined {
  return photoRequestSchema.safeParse(PATH_PATTERN.exec(path)?.groups).data;
}
