import { COLOR_SCHEMES, PALETTES, TILE_SIZE_PX } from '@hereabouts/contracts';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { encodeTilePng } from './encodeTilePng';

test.each(COLOR_SCHEMES)(
  'keeps the exact %s colour of a single water pixel on land',
  async (colorScheme) => {
    const palette = PALETTES[colorScheme];
    const pixels = Buffer.alloc(
      TILE_SIZE_PX ** 2 * 4,
      `${palette.mapLand.slice(1)}ff`,
      'hex',
    );
    pixels.write(`${palette.mapWater.slice(1)}ff`, 1001 * 4, 'hex');

    const png = encodeTilePng(pixels, palette);

    const decodedPixels = await sharp(png).ensureAlpha().raw().toBuffer();
    expect(decodedPixels.equals(pixels)).toBe(true);
  },
);
