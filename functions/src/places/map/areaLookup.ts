import {
  findMinimum,
  getDistanceM,
  type Position,
} from '@hereabouts/contracts';
import { containsPosition, type AreaBoundary } from './areaBoundary';
import type { AreaLevel, SurroundingArea } from './surroundingAreas';

const LEVELS: AreaLevel[] = ['neighbourhood', 'town'];

/** The first area of `level` that has a boundary for which `isMatch` is true. */
export function findBoundedArea<Area>(
  areas: SurroundingArea<Area>[],
  level: AreaLevel,
  isMatch: (boundary: AreaBoundary) => boolean,
): Area | undefined {
  return areas.find(
    (entry) =>
      entry.level === level &&
      entry.extent.type === 'boundary' &&
      isMatch(entry.extent),
  )?.area;
}

function findContainingArea<Area>(
  areas: SurroundingArea<Area>[],
  level: AreaLevel,
  positions: Position[],
): Area | undefined {
  return findBoundedArea(areas, level, (boundary) =>
    positions.every((position) => containsPosition(boundary, position)),
  );
}

function findNearestNode<Area>(
  areas: SurroundingArea<Area>[],
  level: AreaLevel,
  position: Position,
): Area | undefined {
  const getRelativeDistance = ({ extent }: SurroundingArea<Area>): number =>
    extent.type === 'circle'
      ? getDistanceM(position, extent.center) / extent.radiusM
      : Infinity;
  const nodes = areas.filter(
    (entry) => entry.level === level && getRelativeDistance(entry) <= 1,
  );
  return findMinimum(nodes, getRelativeDistance)?.area;
}

/** The neighbourhood and then the town whose boundary contains all `positions`. */
export function listContainingAreas<Area>(
  areas: SurroundingArea<Area>[],
  positions: Position[],
): Area[] {
  return LEVELS.flatMap(
    (level) => findContainingArea(areas, level, positions) ?? [],
  );
}

/**
 * The nearest settlement node of each level at which no boundary contains
 * `position`. A node has no extent, so `position` may lie outside its area.
 */
export function listNearbyAreas<Area>(
  areas: SurroundingArea<Area>[],
  position: Position,
): Area[] {
  return LEVELS.filter(
    (level) => !findContainingArea(areas, level, [position]),
  ).flatMap((level) => findNearestNode(areas, level, position) ?? []);
}
