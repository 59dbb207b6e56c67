import { join } from 'node:path';
import {
  TILE_SIZE_PT,
  TILE_SIZE_PX,
  type Point,
  type Size,
} from '@hereabouts/contracts';
import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Config } from '../core/config';

export type MapContext = SKRSContext2D;

const FONT_FAMILY = 'Map Label';
const PIXELS_PER_PT = TILE_SIZE_PX / TILE_SIZE_PT;

/** The context's unit is the pt. Text is centred and lines are rounded. */
export async function createMapContext(
  { assetDirectory }: Config,
  { width, height }: Size,
): Promise<MapContext> {
  const { createCanvas, GlobalFonts } = await import('@napi-rs/canvas');
  if (!GlobalFonts.has(FONT_FAMILY)) {
    GlobalFonts.registerFromPath(
      join(assetDirectory, 'fonts', 'SourceSans3-SemiBold.ttf'),
      FONT_FAMILY,
    );
  }
  const canvas = createCanvas(width * PIXELS_PER_PT, height * PIXELS_PER_PT);
  const context = canvas.getContext('2d');
  context.scale(PIXELS_PER_PT, PIXELS_PER_PT);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  return context;
}

export function setFontSize(context: MapContext, fontSizePt: number): void {
  context.font = `${fontSizePt}px "${FONT_FAMILY}"`;
}

export function tracePaths(context: MapContext, paths: Point[][]): void {
  context.beginPath();
  for (const path of paths) {
    path.forEach(({ x, y }, index) =>
      index === 0 ? context.moveTo(x, y) : context.lineTo(x, y),
    );
  }
}
