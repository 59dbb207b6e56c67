import {
  ANCHOR_DOT_RADIUS_PT,
  createInsets,
  fitViewport,
  layOutMarkers,
  LEADER_WIDTH_PT,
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
const MARKER_RING_WIDTH_PT = 2;
const ATTRIBUTION_PT = { marginPt: 8, heightPt: 18 };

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

/** Draws a line from each displaced marker to a dot at its true position. */
function drawLeaders(
  context: MapContext,
  leaders: Point[][],
  palette: Palette,
): void {
  tracePaths(context, leaders);
  context.lineWidth = LEADER_WIDTH_PT;
  context.strokeStyle = palette.text;
  context.stroke();
  context.fillStyle = palette.text;
  context.lineWidth = 1;
  context.strokeStyle = palette.surface;
  for (const [{ x, y }] of leaders) {
    context.beginPath();
    context.arc(x, y, ANCHOR_DOT_RADIUS_PT, 0, 2 * Math.PI);
    context.fill();
    context.stroke();
  }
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
  context.lineWidth = MARKER_RING_WIDTH_PT;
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
  const { marginPt, heightPt } = ATTRIBUTION_PT;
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

function listMarkerCenters(
  anchors: Point[],
  paths: Point[][],
  { width, height }: Size,
): Point[] {
  const radiusPt = MARKER_RADIUS_PT + MARKER_RING_WIDTH_PT / 2;
  const { marginPt, heightPt } = ATTRIBUTION_PT;
  return layOutMarkers(
    anchors.map((anchor) => ({ anchor, radiusPt })),
    {
      paths,
      frame: { left: 0, top: 0, width, height: height - marginPt - heightPt },
    },
  );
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
  const paths = lines.map((line) => line.map(getPoint));
  const anchors = markers.map(({ position }) => getPoint(position));
  const centers = listMarkerCenters(anchors, paths, size);
  const leaders = anchors
    .map((anchor, index) => [anchor, centers[index]])
    .filter(([anchor, center]) => center !== anchor);
  const context = await createMapContext(dependencies.config, size);
  await drawTiles(dependencies, context, viewport, palette);
  drawLines(context, paths, palette);
  drawLeaders(context, leaders, palette);
  markers.forEach(({ number }, index) =>
    drawMarker(context, centers[index], number, palette),
  );
  drawAttribution(context, size, palette);
  return encodeIndexedPng(context);
}
