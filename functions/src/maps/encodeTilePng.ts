import { crc32, deflateSync } from 'node:zlib';
import { TILE_SIZE_PX, type Palette } from '@hereabouts/contracts';

/** Red, green and blue, from 0 to 255. */
type Color = number[];

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 4;
const INDEXED_COLOR_TYPE = 3;
const BYTES_PER_RGBA_PIXEL = 4;

function parseColor(hex: string): Color {
  return [...Buffer.from(hex.slice(1), 'hex')];
}

/** The style's colours, and their blends with the street colour: 16 in all. */
function listTileColors(palette: Palette): Color[] {
  const street = parseColor(palette.mapStreet);
  const listBlends = (hex: string, fractions: number[]): Color[] =>
    fractions.map((fraction) =>
      parseColor(hex).map((value, channel) =>
        Math.round(value + (street[channel] - value) * fraction),
      ),
    );
  return [
    street,
    ...listBlends(palette.mapLand, [0, 0.5, 0.75]),
    ...listBlends(palette.mapBuilding, [0, 0.35]),
    ...listBlends(palette.mapPark, [0, 0.5]),
    ...listBlends(palette.mapWater, [0, 0.5]),
    ...listBlends(palette.textMuted, [0, 0.17, 0.34, 0.5, 0.67, 0.84]),
  ];
}

function findNearestColorIndex(colors: Color[], rgb: Uint8Array): number {
  const distances = colors.map(
    ([red, green, blue]) =>
      (red - rgb[0]) ** 2 + (green - rgb[1]) ** 2 + (blue - rgb[2]) ** 2,
  );
  return distances.indexOf(Math.min(...distances));
}

/** Returns one colour index per pixel. */
function quantizePixels(pixels: Buffer, colors: Color[]): Uint8Array {
  const colorIndexes = new Uint8Array(pixels.length / BYTES_PER_RGBA_PIXEL);
  const colorIndexesByRgba = new Map<number, number>();
  let previousRgba: number | undefined;
  let colorIndex = 0;
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_RGBA_PIXEL) {
    const rgba = pixels.readInt32LE(offset);
    // Most pixels repeat the previous one, and need no lookup.
    if (rgba !== previousRgba) {
      colorIndex =
        colorIndexesByRgba.get(rgba) ??
        findNearestColorIndex(colors, pixels.subarray(offset));
      colorIndexesByRgba.set(rgba, colorIndex);
      previousRgba = rgba;
    }
    colorIndexes[offset / BYTES_PER_RGBA_PIXEL] = colorIndex;
  }
  return colorIndexes;
}

/** Each scanline has a filter type of 0, then two colour indexes per byte. */
function createScanlines(colorIndexes: Uint8Array, sizePx: number): Buffer {
  const scanlines = Buffer.alloc(sizePx + colorIndexes.length / 2);
  for (let index = 0; index < colorIndexes.length; index += 2) {
    const filterByteCount = Math.floor(index / sizePx) + 1;
    scanlines[filterByteCount + index / 2] =
      (colorIndexes[index] << BIT_DEPTH) | colorIndexes[index + 1];
  }
  return scanlines;
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function createChunk(type: string, ...data: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...data]);
  return Buffer.concat([
    encodeUint32(body.length - type.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

/**
 * Encodes a tile's RGBA `pixels` with one fixed colour table per style. sharp
 * accepts no table and chooses one per image, which gives neighbouring tiles
 * different shades and drops the colour of a small pond.
 */
export function encodeTilePng(pixels: Buffer, palette: Palette): Buffer {
  const colors = listTileColors(palette);
  const scanlines = createScanlines(
    quantizePixels(pixels, colors),
    TILE_SIZE_PX,
  );
  const size = encodeUint32(TILE_SIZE_PX);
  const format = Buffer.of(BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0);
  return Buffer.concat([
    PNG_SIGNATURE,
    createChunk('IHDR', size, size, format),
    createChunk('PLTE', Buffer.from(colors.flat())),
    createChunk('IDAT', deflateSync(scanlines)),
    createChunk('IEND'),
  ]);
}
