import {
  ApiError,
  COLOR_SCHEMES,
  SECOND_MS,
  TILE_ZOOM_RANGE,
} from '@hereabouts/contracts';
import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../core/dependencies';
import { parseInput } from '../core/endpoints';
import { renderTile } from './renderTile';
import { TOKEN_PERIOD_MS, verifyTileToken } from './tileToken';

const PATH_PATTERN =
  /^\/(?<colorScheme>\w+)\/(?<z>\d+)\/(?<x>\d+)\/(?<y>\d+)\.png$/;
const CACHE_CONTROL = `public, max-age=${TOKEN_PERIOD_MS / SECOND_MS}, immutable`;

const tileRequestSchema = z
  .object({
    colorScheme: z.enum(COLOR_SCHEMES),
    z: z.coerce.number().min(TILE_ZOOM_RANGE.min).max(TILE_ZOOM_RANGE.max),
    x: z.coerce.number(),
    y: z.coerce.number(),
  })
  .refine(
    (tile) => Math.max(tile.x, tile.y) < 2 ** tile.z,
    'x and y must be less than 2^z',
  );

export async function serveTile(
  dependencies: Dependencies,
  { path, query }: Request,
  response: Response,
): Promise<void> {
  const token = typeof query.token === 'string' ? query.token : '';
  verifyTileToken(dependencies.config, token, Date.now());
  const match = PATH_PATTERN.exec(path);
  if (!match) {
    throw new ApiError(
      'invalidRequest',
      'path must be /{colorScheme}/{z}/{x}/{y}.png with non-negative integers',
    );
  }
  const { colorScheme, ...tile } = parseInput(tileRequestSchema, match.groups);
  const png = await renderTile(dependencies, tile, colorScheme);
  response.type('png').set('Cache-Control', CACHE_CONTROL).send(png);
}
