import { TILE_SIZE_PT, type Point } from '@hereabouts/contracts';
import {
  getDistancePt,
  listLineAnchors,
  mergeLines,
  type Anchor,
} from './labelAnchors';
import { LABEL_STYLES, type LabelStyle } from './mapStyle';
import { getSourceZoom, type Shape, type SourceTile } from './sourceTile';

/** In pt from the source tile's top left corner. */
export interface Label extends Anchor {
  text: string;
  widthPt: number;
  style: LabelStyle;
}

type TextMeasurer = (text: string, fontSizePt: number) => number;

const CELL_SIZE_PT = 8;
/** The free space before and after a label. */
const LABEL_MARGIN_PT = 8;
/** A long street shows its name about once per phone screen width. */
const MIN_REPEAT_DISTANCE_PT = 320;
/** The bundled font has these scripts; others would be drawn as boxes. */
const SUPPORTED_TEXT_PATTERN =
  /^[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic} -¿ʻʼ‐-„№]+$/u;

function groupPathsByText(
  shapes: Shape[],
  sizePt: number,
): Map<string, Point[][]> {
  const pathsByText = new Map<string, Point[][]>();
  for (const { names, points } of shapes) {
    const text = names.find((name) => SUPPORTED_TEXT_PATTERN.test(name));
    if (text) {
      const path = points.map(({ x, y }) => ({ x: x * sizePt, y: y * sizePt }));
      pathsByText.set(text, [...(pathsByText.get(text) ?? []), path]);
    }
  }
  return pathsByText;
}

function isInsideTile({ x, y }: Point, sizePt: number): boolean {
  return Math.min(x, y) >= 0 && Math.max(x, y) <= sizePt;
}

/** The name of a town near the tile's edge moves inwards until it fits. */
function getPointAnchor(point: Point, widthPt: number, sizePt: number): Anchor {
  const clampToTile = (valuePt: number, insetPt: number): number =>
    Math.min(sizePt - insetPt, Math.max(insetPt, valuePt));
  return {
    x: clampToTile(point.x, Math.ceil(widthPt / 2) + LABEL_MARGIN_PT),
    y: clampToTile(point.y, 2 * LABEL_MARGIN_PT),
    angleRad: 0,
  };
}

function listAnchors(
  paths: Point[][],
  widthPt: number,
  sizePt: number,
): Anchor[] {
  return mergeLines(paths).flatMap((path) =>
    path.length > 1
      ? listLineAnchors(path, widthPt)
      : path
          .filter((point) => isInsideTile(point, sizePt))
          .map((point) => getPointAnchor(point, widthPt, sizePt)),
  );
}

/** Points that cover the label, its halo and its margin, less than a cell apart. */
function sampleFootprint({ x, y, angleRad, widthPt, style }: Label): Point[] {
  const [cos, sin] = [Math.cos(angleRad), Math.sin(angleRad)];
  const halfWidthPt = widthPt / 2 + LABEL_MARGIN_PT;
  const halfHeightPt = style.fontSizePt * 0.7;
  const points: Point[] = [];
  for (
    let alongPt = -halfWidthPt;
    alongPt <= halfWidthPt;
    alongPt += CELL_SIZE_PT / 2
  ) {
    for (const acrossPt of [-halfHeightPt, 0, halfHeightPt]) {
      points.push({
        x: x + alongPt * cos - acrossPt * sin,
        y: y + alongPt * sin + acrossPt * cos,
      });
    }
  }
  return points;
}

/** The returned function reserves a label's cells if all of them are free. */
function createCollisionGrid(sizePt: number): (label: Label) => boolean {
  const occupiedCells = new Set<number>();
  return (label) => {
    const points = sampleFootprint(label);
    const cells = points.map(
      ({ x, y }) =>
        Math.floor(y / CELL_SIZE_PT) * sizePt + Math.floor(x / CELL_SIZE_PT),
    );
    const isFree =
      points.every((point) => isInsideTile(point, sizePt)) &&
      !cells.some((cell) => occupiedCells.has(cell));
    if (isFree) {
      cells.forEach((cell) => occupiedCells.add(cell));
    }
    return isFree;
  };
}

/**
 * Lays out a whole source tile, and keeps every label inside it. All raster
 * tiles that a label touches then agree on it, so no edge cuts a label off.
 */
export function layOutLabels(
  sourceTile: SourceTile,
  zoom: number,
  measureWidthPt: TextMeasurer,
): Label[] {
  const sizePt = TILE_SIZE_PT * 2 ** (zoom - getSourceZoom(zoom));
  const reserveCells = createCollisionGrid(sizePt);
  const labelsByText = new Map<string, Label[]>();
  const styles = LABEL_STYLES.filter(
    ({ zoomRange: [min, max] }) => zoom >= min && zoom <= max,
  );
  for (const style of styles) {
    const shapes = sourceTile[style.kind] ?? [];
    for (const [text, paths] of groupPathsByText(shapes, sizePt)) {
      const widthPt = measureWidthPt(text, style.fontSizePt);
      const labels = labelsByText.get(text) ?? [];
      labelsByText.set(text, labels);
      for (const { x, y, angleRad } of listAnchors(paths, widthPt, sizePt)) {
        const label = { x, y, angleRad, text, widthPt, style };
        const isRepetition = labels.some(
          (other) => getDistancePt(other, label) < MIN_REPEAT_DISTANCE_PT,
        );
        if (!isRepetition && reserveCells(label)) {
          labels.push(label);
        }
      }
    }
  }
  return [...labelsByText.values()].flat();
}
