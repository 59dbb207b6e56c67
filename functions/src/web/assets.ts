import { readdir, readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { ApiError } from '@hereabouts/contracts';
import type { Request, Response } from 'express';
import type { Dependencies } from '../core/dependencies';
import { createMemoryCache } from '../core/memoryCache';
import { IMMUTABLE_CACHE_CONTROL } from '../media/serveMedia';

/** Each page's function also serves the page's assets, below this path. */
export const ASSET_PATH = '/assets/';
/** More than the number of assets. */
const MAX_CACHED_ASSET_COUNT = 20;

const readCachedGzip = createMemoryCache<Buffer>(MAX_CACHED_ASSET_COUNT);

export async function serveAsset(
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<void> {
  const directory = join(dependencies.config.assetDirectory, 'web');
  const fileName = request.path.slice(ASSET_PATH.length);
  if (!(await readdir(directory)).includes(fileName)) {
    throw new ApiError('notFound', 'no asset has this name');
  }
  const bytes = await readFile(join(directory, fileName));
  const extension = extname(fileName);
  response.type(extension).vary('Accept-Encoding');
  // Only the names of fonts contain a content hash.
  response.set(
    'Cache-Control',
    extension === '.ttf' ? IMMUTABLE_CACHE_CONTROL : 'public, max-age=300',
  );
  // Cloud Functions does not compress responses.
  if (request.acceptsEncodings('gzip')) {
    const compressedBytes = await readCachedGzip(dependencies, fileName, () =>
      promisify(gzip)(bytes),
    );
    response.set('Content-Encoding', 'gzip').send(compressedBytes);
  } else {
    response.send(bytes);
  }
}
