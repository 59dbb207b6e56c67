import {
  createInsets,
  fitViewport,
  listViewportTiles,
  MAP_ATTRIBUTIONS,
  PALETTES,
  projectToViewport,
  TILE_SIZE_PT,
  type ColorScheme,
  type Palette,
  type Point,
  type Position,
  type Size,
  type Viewport,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { drawTile } from './drawTile';
import {
  createMapContext,
  setFontSize,
  tracePaths,
  type MapContext,
} from './mapCanvas';
import { loadSourceTile } from './sourceTile';

/** `lines` and `markers` together must contain at least one position. */
export interface StaticMapRequest {
  /** In pt; the image has twice as many pixels. */
  size: Size;
  colorScheme: ColorScheme;
  lines: Position[][];
  markers: { position: Position; number: number }[];
}

const PADDING_PT = 40;
const MAX_ZOOM = 17;
const MARKER_RADIUS_PT = 13;

async function drawTiles(
  dependencies: Dependencies,
  context: MapContext,
  viewport: Viewport,
  palette: Palette,
): Promise<void> {
  const tiles = listViewportTiles(viewport);
  const sourceTiles = await Promise.all(
    tiles.map(({ tile }) => loadSourceTile(dependencies, tile)),
  );
  tiles.forEach(({ tile, frame }, index) => {
    context.save();
    context.beginPath();
    context.rect(frame.left, frame.top, frame.width, frame.height);
    context.clip();
    context.translate(frame.left, frame.top);
    context.scale(frame.width / TILE_SIZE_PT, frame.height / TILE_SIZE_PT);
    drawTile(context, sourceTiles[index], tile, palette);
    context.restore();
  });
}

function drawLines(
  context: MapContext,
  lines: Point[][],
  palette: Palette,
): void {
  tracePaths(context, lines);
  context.lineWidth = 8;
  context.strokeStyle = palette.surface;
  context.stroke();
  context.lineWidth = 5;
  context.strokeStyle = palette.routeLine;
  context.stroke();
}

function drawMarker(
  context: MapContext,
  { x, y }: Point,
  number: number,
  palette: Palette,
): void {
  context.beginPath();
  context.arc(x, y, MARKER_RADIUS_PT, 0, 2 * Math.PI);
  context.fillStyle = palette.text;
  context.fill();
  context.lineWidth = 2;
  context.strokeStyle = palette.surface;
  context.stroke();
  setFontSize(context, 14);
  context.fillStyle = palette.surface;
  context.fillText(String(number), x, y + 1);
}

function drawAttribution(
  context: MapContext,
  { width, height }: Size,
  palette: Palette,
): void {
  const text = MAP_ATTRIBUTIONS.map(({ notice }) => notice).join(' ');
  const [marginPt, heightPt] = [8, 18];
  setFontSize(context, 10);
  const widthPt = context.measureText(text).width + 2 * marginPt;
  const left = width - marginPt - widthPt;
  const top = height - marginPt - heightPt;
  context.beginPath();
  context.roundRect(left, top, widthPt, heightPt, heightPt / 2);
  context.fillStyle = palette.surface;
  context.fill();
  context.fillStyle = palette.textMuted;
  context.fillText(text, left + widthPt / 2, top + heightPt / 2);
}

async function encodeIndexedPng({ canvas }: MapContext): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const { width, height } = canvas;
  return sharp(canvas.data(), { raw: { width, height, channels: 4 } })
    .png({ palette: true, dither: 0, effort: 4 })
    .toBuffer();
}

/**
 * Resolves with a PNG that is fitted to `lines` and `markers`. Rejects with
 * `sourcesUnavailable` when a vector tile cannot be loaded.
 */
export async function renderStaticMap(
  dependencies: Dependencies,
  { size, colorScheme, lines, markers }: StaticMapRequest,
): Promise<Buffer> {
  const palette = PALETTES[colorScheme];
  const viewport = fitViewport(
    [...lines.flat(), ...markers.map(({ position }) => position)],
    size,
    createInsets(PADDING_PT),
    MAX_ZOOM,
  );
  const getPoint = (position: Position): Point =>
    projectToViewport(position, viewport);
  const context = await createMapContext(dependencies.config, size);
  await drawTiles(dependencies, context, viewport, palette);
  drawLines(
    context,
    lines.map((line) => line.map(getPoint)),
    palette,
  );
  for (const { position, number } of markers) {
    drawMarker(context, getPoint(position), number, palette);
  }
  drawAttribution(context, size, palette);
  return encodeIndexedPng(context);
}
