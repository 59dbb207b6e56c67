import {
  getEdgePoint,
  getLengthM,
  getThicknessM,
  insetPolygon,
  listEdges,
  type Point,
  type Polygon,
  type Segment,
} from './planGeometry';
import type { RandomSource } from './random';

/** From a street's centre line to the land beside it. */
export const SETBACK_M = 6;
const WING_DEPTH_M = 15;
const MIN_COURTYARD_THICKNESS_M = 8;
const TOWNHOUSE_LOT_WIDTH_M = 11;
const DETACHED_LOT_WIDTH_M = 26;

/** Divides `edge` into equal lots, given as distances from its start. */
function listLots(
  edge: Segment,
  lotWidthM: number,
): [startM: number, endM: number][] {
  const lotCount = Math.round(getLengthM(edge) / lotWidthM);
  const widthM = getLengthM(edge) / lotCount;
  return Array.from({ length: lotCount }, (_, index) => [
    index * widthM,
    (index + 1) * widthM,
  ]);
}

/** Returns the outer ring, and a courtyard ring where the block has room. */
export function createPerimeterBuilding(
  block: Polygon,
  getRandom: RandomSource,
): Point[][] {
  const outerRing = insetPolygon(block, SETBACK_M);
  const courtyard = insetPolygon(outerRing, WING_DEPTH_M);
  if (getThicknessM(courtyard) < MIN_COURTYARD_THICKNESS_M) {
    return [outerRing];
  }
  const steppedCourtyard = listEdges(courtyard).flatMap((edge) => [
    edge[0],
    ...listLots(edge, TOWNHOUSE_LOT_WIDTH_M).flatMap((lot) => {
      const recessM = getRandom(0, WING_DEPTH_M / 2);
      return lot.map((alongM) => getEdgePoint(edge, alongM, -recessM));
    }),
  ]);
  return [outerRing, steppedCourtyard];
}

export function createDetachedHouses(
  block: Polygon,
  getRandom: RandomSource,
): Point[][] {
  const gardens = insetPolygon(block, SETBACK_M + WING_DEPTH_M);
  return listEdges(gardens).flatMap((edge) =>
    listLots(edge, DETACHED_LOT_WIDTH_M).map(([startM, endM]) => {
      const gapM = (endM - startM) * getRandom(0.12, 0.28);
      const depthM = WING_DEPTH_M * getRandom(0.65, 0.9);
      return [
        getEdgePoint(edge, startM + gapM, -depthM),
        getEdgePoint(edge, endM - gapM, -depthM),
        getEdgePoint(edge, endM - gapM, 0),
        getEdgePoint(edge, startM + gapM, 0),
      ];
    }),
  );
}
