import { readdir, readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { ApiError } from '@hereabouts/contracts';
import type { Request, Response } from 'express';
import type { Config } from '../core/config';
import { IMMUTABLE_CACHE_CONTROL } from '../media/serveMedia';

/** Each page's function also serves the page's assets, below this path. */
export const ASSET_PATH = '/assets/';

export async function serveAsset(
  config: Config,
  request: Request,
  response: Response,
): Promise<void> {
  const directory = join(config.assetDirectory, 'web');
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
    response.set('Content-Encoding', 'gzip').send(await promisify(gzip)(bytes));
  } else {
    response.send(bytes);
  }
}
