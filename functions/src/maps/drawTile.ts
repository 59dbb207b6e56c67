import {
  getAncestorFrame,
  TILE_SIZE_PT,
  type Frame,
  type Palette,
  type TileCoordinate,
} from '@hereabouts/contracts';
import { layOutLabels, type Label } from './layOutLabels';
import { setFontSize, tracePaths, type MapContext } from './mapCanvas';
import { scaleWidthPt, SHAPE_STYLES, type ShapeStyle } from './mapStyle';
import { getSourceZoom, type SourceTile } from './sourceTile';

export const TILE_FRAME: Frame = {
  left: 0,
  top: 0,
  width: TILE_SIZE_PT,
  height: TILE_SIZE_PT,
};
const HALO_WIDTH_PT = 2.5;

interface Scene {
  context: MapContext;
  palette: Palette;
  zoom: number;
  sourceTile: SourceTile;
  /** The source tile's frame, relative to the raster tile. */
  sourceFrame: Frame;
}

const layouts = new WeakMap<SourceTile, Map<number, Label[]>>();

function isSpanVisible(
  startPt: number,
  lengthPt: number,
  marginPt: number,
): boolean {
  return startPt + lengthPt > -marginPt && startPt < TILE_SIZE_PT + marginPt;
}

function drawShapes(
  { context, palette, zoom, sourceTile, sourceFrame }: Scene,
  { kind, color, widthPt, opacity = 1 }: ShapeStyle,
): void {
  const { left, top, width: sizePt } = sourceFrame;
  const strokePt = widthPt ? scaleWidthPt(widthPt, zoom) : 0;
  const paths = (sourceTile[kind] ?? [])
    .filter(
      ({ frame }) =>
        isSpanVisible(
          left + frame.left * sizePt,
          frame.width * sizePt,
          strokePt,
        ) &&
        isSpanVisible(
          top + frame.top * sizePt,
          frame.height * sizePt,
          strokePt,
        ),
    )
    .map(({ points }) =>
      points.map(({ x, y }) => ({ x: left + x * sizePt, y: top + y * sizePt })),
    );
  tracePaths(context, paths);
  context.globalAlpha = opacity;
  if (widthPt) {
    context.lineWidth = strokePt;
    context.strokeStyle = palette[color];
    context.stroke();
  } else {
    context.fillStyle = palette[color];
    context.fill();
  }
  context.globalAlpha = 1;
}

function getLabels({ context, sourceTile, zoom }: Scene): Label[] {
  const labelsByZoom = layouts.get(sourceTile) ?? new Map<number, Label[]>();
  const labels =
    labelsByZoom.get(zoom) ??
    layOutLabels(sourceTile, zoom, (text, fontSizePt) => {
      setFontSize(context, fontSizePt);
      return context.measureText(text).width;
    });
  layouts.set(sourceTile, labelsByZoom.set(zoom, labels));
  return labels;
}

function drawLabel(
  { context, palette, sourceFrame }: Scene,
  label: Label,
): void {
  const { text, style, widthPt } = label;
  const x = sourceFrame.left + label.x;
  const y = sourceFrame.top + label.y;
  const radiusPt = widthPt / 2 + style.fontSizePt;
  if (!isSpanVisible(x, 0, radiusPt) || !isSpanVisible(y, 0, radiusPt)) {
    return;
  }
  context.save();
  context.translate(x, y);
  context.rotate(label.angleRad);
  setFontSize(context, style.fontSizePt);
  context.lineWidth = HALO_WIDTH_PT;
  context.strokeStyle = palette[style.haloColor];
  context.strokeText(text, 0, 0);
  context.fillStyle = palette[style.color];
  context.fillText(text, 0, 0);
  context.restore();
}

/** Draws `tile` into `TILE_FRAME`. Shapes and labels can extend beyond it. */
export function drawTile(
  context: MapContext,
  sourceTile: SourceTile,
  tile: TileCoordinate,
  palette: Palette,
): void {
  const sourceFrame = getAncestorFrame(tile, TILE_FRAME, getSourceZoom(tile.z));
  const scene = { context, palette, zoom: tile.z, sourceTile, sourceFrame };
  context.fillStyle = palette.mapLand;
  context.fillRect(0, 0, TILE_SIZE_PT, TILE_SIZE_PT);
  for (const style of SHAPE_STYLES.filter(({ minZoom }) => tile.z >= minZoom)) {
    drawShapes(scene, style);
  }
  for (const label of getLabels(scene)) {
    drawLabel(scene, label);
  }
}
