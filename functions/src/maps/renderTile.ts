import {
  PALETTES,
  type ColorScheme,
  type TileCoordinate,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { createMemoryCache } from '../core/memoryCache';
import { drawTile, TILE_FRAME } from './drawTile';
import { encodeTilePng } from './encodeTilePng';
import { createMapContext } from './mapCanvas';
import { loadSourceTile } from './sourceTile';

/** About 40 MB of city-centre tiles. */
const MAX_CACHED_TILE_COUNT = 2000;

const readCachedPng = createMemoryCache<Buffer>(MAX_CACHED_TILE_COUNT);

/** Resolves with a PNG of `TILE_SIZE_PX` by `TILE_SIZE_PX`. */
export function renderTile(
  dependencies: Dependencies,
  tile: TileCoordinate,
  colorScheme: ColorScheme,
): Promise<Buffer> {
  const key = `${colorScheme}/${tile.z}/${tile.x}/${tile.y}`;
  return readCachedPng(dependencies, key, async () => {
    const sourceTile = await loadSourceTile(dependencies, tile);
    const context = await createMapContext(dependencies.config, TILE_FRAME);
    drawTile(context, sourceTile, tile, PALETTES[colorScheme]);
    return encodeTilePng(context.canvas.data(), PALETTES[colorScheme]);
  });
}
