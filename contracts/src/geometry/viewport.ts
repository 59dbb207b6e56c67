import { wrapDegrees, type Position } from './position';
import {
  projectPosition,
  TILE_SIZE_PT,
  TILE_ZOOM_RANGE,
  unprojectPoint,
  type TileCoordinate,
} from './tiles';

export interface MapCamera {
  center: Position;
  /** A Web Mercator zoom level for 256 pt tiles; may be fractional. */
  zoom: number;
}

/** Points, sizes, frames and insets are in pt; y increases downwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Size {
  left: number;
  top: number;
}

export type Insets = Record<'top' | 'right' | 'bottom' | 'left', number>;

export interface Viewport extends MapCamera, Size {}

/** Insets that cover a small map must not zoom it out to the whole world. */
const MIN_FIT_SHARE = 0.1;

export function createInsets(insetPt: number): Insets {
  return { top: insetPt, right: insetPt, bottom: insetPt, left: insetPt };
}

export function clampZoom(zoom: number): number {
  return Math.min(TILE_ZOOM_RANGE.max, Math.max(TILE_ZOOM_RANGE.min, zoom));
}

/** The zoom level whose tiles need the least scaling at `zoom`. */
export function getTileZoom(zoom: number): number {
  return clampZoom(Math.round(zoom));
}

/** Takes the shorter way around the globe. */
export function getOffsetPt(from: Position, to: Position, zoom: number): Point {
  const lon = from.lon + wrapDegrees(to.lon - from.lon);
  const start = projectPosition(from, zoom);
  const end = projectPosition({ lat: to.lat, lon }, zoom);
  return {
    x: (end.x - start.x) * TILE_SIZE_PT,
    y: (end.y - start.y) * TILE_SIZE_PT,
  };
}

export function moveCamera(
  { center, zoom }: MapCamera,
  offset: Point,
): MapCamera {
  const { x, y } = projectPosition(center, zoom);
  const { lat, lon } = unprojectPoint(
    { x: x + offset.x / TILE_SIZE_PT, y: y + offset.y / TILE_SIZE_PT },
    zoom,
  );
  return { center: { lat, lon: wrapDegrees(lon) }, zoom };
}

/** The result is relative to the viewport's top left corner. */
export function projectToViewport(
  position: Position,
  { center, zoom, width, height }: Viewport,
): Point {
  const { x, y } = getOffsetPt(center, position, zoom);
  return { x: x + width / 2, y: y + height / 2 };
}

/** `points` must not be empty. */
export function getEnclosingFrame(points: readonly Point[]): Frame {
  let { x: left, y: top, x: right, y: bottom } = points[0];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { left, top, width: right - left, height: bottom - top };
}

/** The closest view with all `positions`, at least one, inside `insets`. */
export function fitViewport(
  positions: readonly Position[],
  { width, height }: Size,
  insets: Insets,
  maxZoom: number,
): Viewport {
  const [origin] = positions;
  const frame = getEnclosingFrame(
    positions.map((position) => getOffsetPt(origin, position, maxZoom)),
  );
  const scale = Math.min(
    1,
    Math.max(width * MIN_FIT_SHARE, width - insets.left - insets.right) /
      frame.width,
    Math.max(height * MIN_FIT_SHARE, height - insets.top - insets.bottom) /
      frame.height,
  );
  const { center } = moveCamera(
    { center: origin, zoom: maxZoom },
    { x: frame.left + frame.width / 2, y: frame.top + frame.height / 2 },
  );
  const camera = moveCamera(
    { center, zoom: clampZoom(maxZoom + Math.log2(scale)) },
    {
      x: (insets.right - insets.left) / 2,
      y: (insets.bottom - insets.top) / 2,
    },
  );
  return { ...camera, width, height };
}

/** The rows or columns of tiles that cover one axis of a viewport. */
function listTileSpans(
  centerIndex: number,
  viewportPt: number,
  tileSizePt: number,
): { index: number; startPt: number; lengthPt: number }[] {
  const origin = centerIndex - viewportPt / 2 / tileSizePt;
  const getEdgePt = (index: number): number =>
    Math.round((index - origin) * tileSizePt);
  const spans = [];
  for (
    let index = Math.floor(origin);
    getEdgePt(index) < viewportPt;
    index += 1
  ) {
    const startPt = getEdgePt(index);
    spans.push({ index, startPt, lengthPt: getEdgePt(index + 1) - startPt });
  }
  return spans;
}

/** Frames have integer edges, so that neighbouring tiles leave no seam. */
export function listViewportTiles(
  { center, zoom, width, height }: Viewport,
  z = getTileZoom(zoom),
): { tile: TileCoordinate; frame: Frame }[] {
  const tileCount = 2 ** z;
  const sizePt = TILE_SIZE_PT * 2 ** (zoom - z);
  const { x, y } = projectPosition(center, z);
  return listTileSpans(y, height, sizePt)
    .filter((row) => row.index >= 0 && row.index < tileCount)
    .flatMap((row) =>
      listTileSpans(x, width, sizePt).map((column) => ({
        tile: { z, x: (column.index + tileCount) % tileCount, y: row.index },
        frame: {
          left: column.startPt,
          top: row.startPt,
          width: column.lengthPt,
          height: row.lengthPt,
        },
      })),
    );
}

/** The frame of the tile at `ancestorZoom` that contains `tile` at `frame`. */
export function getAncestorFrame(
  tile: TileCoordinate,
  frame: Frame,
  ancestorZoom: number,
): Frame {
  const scale = 2 ** (tile.z - ancestorZoom);
  return {
    left: frame.left - (tile.x % scale) * frame.width,
    top: frame.top - (tile.y % scale) * frame.height,
    width: frame.width * scale,
    height: frame.height * scale,
  };
}
