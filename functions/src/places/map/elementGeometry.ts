import {
  decodeOutline,
  encodePath,
  getDistanceToPlaceM,
  getNearestPlacePoint,
  getOffset,
  getPathLengthM,
  getRingAreaM2,
  getSum,
  isClosedRing,
  type PlaceGeometry,
  type Position,
} from '@hereabouts/contracts';
import simplify from 'simplify-js';
import type { OsmElement } from '../../providers/overpass';

/** Well below the accuracy of a location fix. */
const MIN_TOLERANCE_M = 2;
/** Long outlines get a coarser tolerance: 10 m for 20 km. */
const TOLERANCE_PER_LENGTH = 1 / 2000;
/** Equal names further apart are different places, such as two war memorials. */
export const SAME_NAME_DISTANCE_M = 50;

export interface Geometry extends PlaceGeometry {
  outline: string[];
  areaM2: number;
}

function isSamePosition(first: Position, second: Position): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

/** A multipolygon's ring can consist of several ways, in any order and direction. */
export function joinLines(lines: Position[][]): Position[][] {
  const remainingLines = [...lines];
  const paths: Position[][] = [];
  while (remainingLines.length > 0) {
    let [path] = remainingLines.splice(0, 1);
    while (!isClosedRing(path)) {
      const end = path[path.length - 1];
      const nextIndex = remainingLines.findIndex(
        (line) =>
          isSamePosition(line[0], end) ||
          isSamePosition(line[line.length - 1], end),
      );
      if (nextIndex === -1) {
        break;
      }
      const [line] = remainingLines.splice(nextIndex, 1);
      path = path.concat(
        (isSamePosition(line[0], end) ? line : line.toReversed()).slice(1),
      );
    }
    paths.push(path);
  }
  return paths;
}

function simplifyPath(path: Position[]): Position[] {
  const points = path.map((position) => {
    const { eastM, northM } = getOffset(path[0], position);
    return { x: eastM, y: northM };
  });
  const toleranceM = Math.max(
    MIN_TOLERANCE_M,
    getPathLengthM(path) * TOLERANCE_PER_LENGTH,
  );
  const keptPoints = new Set(simplify(points, toleranceM, true));
  const simplifiedPath = path.filter((_, index) =>
    keptPoints.has(points[index]),
  );
  const hasCollapsed = isClosedRing(path) && !isClosedRing(simplifiedPath);
  return hasCollapsed ? path : simplifiedPath;
}

/** A ring road or a wall is a closed line, and does not cover its interior. */
function isLinear({ id, tags }: OsmElement): boolean {
  const hasLinearTag =
    'highway' in tags ||
    tags.barrier === 'city_wall' ||
    tags.historic === 'citywalls';
  return (
    id.startsWith('way/') &&
    hasLinearTag &&
    tags.area !== 'yes' &&
    tags.place !== 'square'
  );
}

function splitRing(path: Position[]): Position[][] {
  return isClosedRing(path) ? [path.slice(0, 2), path.slice(1)] : [path];
}

/** The returned position lies inside or on the outline. */
export function getElementGeometry(element: OsmElement): Geometry {
  const paths = isLinear(element)
    ? element.lines.flatMap(splitRing)
    : joinLines(element.lines);
  const outline = paths.map((path) => encodePath(simplifyPath(path)));
  return {
    ...getNearestPlacePoint(element.center, { ...element.center, outline }),
    outline,
    areaM2: Math.round(getSum(paths.filter(isClosedRing).map(getRingAreaM2))),
  };
}

/** Whether the position or a vertex of either is within `distanceM` of the other. */
export function areWithinDistance(
  first: Geometry,
  second: Geometry,
  distanceM: number,
): boolean {
  const hasVertexNear = (source: Geometry, target: Geometry): boolean =>
    [source, ...decodeOutline(source.outline).flat()].some(
      (vertex) => getDistanceToPlaceM(vertex, target) <= distanceM,
    );
  return hasVertexNear(first, second) || hasVertexNear(second, first);
}
