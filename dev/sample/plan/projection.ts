import { addOffset, type Position } from '@hereabouts/contracts';
import {
  getAngleDeg,
  listPathEdges,
  sampleSegment,
  transformPoint,
  type Point,
} from './planGeometry';
import type { Site } from './sites';

/** Farmland in the Maifeld, so that no real town lies under the sample. */
const TOWN_CENTER: Position = { lat: 50.275, lon: 7.335 };
const TOWN_ROTATION_DEG = -22;
/** Short enough for a projected edge to look like a curve. */
const VERTEX_SPACING_M = 25;

/** Bends the plan: long waves meander the river, short ones curve the streets. */
function warpPoint([x, y]: Point): Point {
  const meanderM = 85 * Math.sin(x / 290 + 0.5) * Math.exp(-((y / 900) ** 2));
  return transformPoint(
    [
      x + 26 * Math.sin(y / 210 + x / 530) + 7 * Math.sin(y / 61 + x / 170),
      y + meanderM + 6 * Math.sin(x / 73 + y / 140),
    ],
    TOWN_ROTATION_DEG,
  );
}

/** Rounds to OpenStreetMap's seven decimals. */
function convertToPosition([eastM, northM]: Point): Position {
  const { lat, lon } = addOffset(TOWN_CENTER, { eastM, northM });
  return { lat: Math.round(lat * 1e7) / 1e7, lon: Math.round(lon * 1e7) / 1e7 };
}

export function projectPoint(point: Point): Position {
  return convertToPosition(warpPoint(point));
}

export function projectPath(
  path: Point[],
  spacingM = VERTEX_SPACING_M,
): Position[] {
  const points = listPathEdges(path).flatMap((edge) =>
    sampleSegment(edge, spacingM),
  );
  return [...points, path[path.length - 1]].map(projectPoint);
}

export function projectRing(ring: Point[]): Position[] {
  return projectPath([...ring, ring[0]]);
}

/** Moves and turns `footprint` with its site, but keeps its right angles. */
export function projectFootprint(
  { center, angleDeg = 0 }: Site,
  footprint: Point[],
): Position[] {
  const origin = warpPoint(center);
  const axisPoint = warpPoint(
    transformPoint([VERTEX_SPACING_M, 0], angleDeg, center),
  );
  const axisAngleDeg = getAngleDeg([origin, axisPoint]);
  return [...footprint, footprint[0]].map((point) =>
    convertToPosition(transformPoint(point, axisAngleDeg, origin)),
  );
}
