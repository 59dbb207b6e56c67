import { extname } from 'node:path';
import { ApiError } from '@hereabouts/contracts';
import type { Request, Response } from 'express';
import type { Dependencies } from '../core/dependencies';
import { isPublicMediaKey } from './mediaKeys';

export const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

/** Supports `Range`, without which AVPlayer does not stream or seek. */
export async function serveMedia(
  { mediaStore }: Dependencies,
  request: Request,
  response: Response,
): Promise<void> {
  const key = request.path.slice(1);
  const bytes = isPublicMediaKey(key) ? await mediaStore.get(key) : undefined;
  if (!bytes) {
    throw new ApiError('notFound', 'no public media object has this key');
  }
  response.type(extname(key)).set({
    'Accept-Ranges': 'bytes',
    'Cache-Control': IMMUTABLE_CACHE_CONTROL,
  });
  const ranges = request.range(bytes.length, { combine: true });
  if (ranges === -1) {
    response.status(416).set('Content-Range', `bytes */${bytes.length}`).end();
  } else if (Array.isArray(ranges) && ranges.length === 1) {
    const [{ start, end }] = ranges;
    response
      .status(206)
      .set('Content-Range', `bytes ${start}-${end}/${bytes.length}`)
      .send(bytes.subarray(start, end + 1));
  } else {
    response.send(bytes);
  }
}
