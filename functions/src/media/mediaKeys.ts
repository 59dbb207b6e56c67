import { createRandomKey } from '../core/hashes';

/** Leaves room for metadata in a 1 MiB Firestore document. */
const MAX_MEDIA_BYTES = 900_000;

const PUBLIC_KEY_PATTERN = /^[0-9a-f]{32,64}\.(mp3|jpg|png)$/;

/** An unguessable key that the media endpoint serves. */
export function createPublicMediaKey(extension: 'mp3' | 'jpg' | 'png'): string {
  return `${createRandomKey()}.${extension}`;
}

/** Any other key, such as that of a camera photo, is never served. */
export function isPublicMediaKey(key: string): boolean {
  return PUBLIC_KEY_PATTERN.test(key);
}

export function getMediaUrl(functionsBaseUrl: string, key: string): string {
  return `${functionsBaseUrl}/getMedia/${key}`;
}

export function assertMediaSize(key: string, bytes: Uint8Array): void {
  if (bytes.length > MAX_MEDIA_BYTES) {
    throw new RangeError(
      `media object ${key} must be at most ${MAX_MEDIA_BYTES} bytes, received ${bytes.length}`,
    );
  }
}
