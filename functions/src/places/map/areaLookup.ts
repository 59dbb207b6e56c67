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
 * The area of `level` that contains `position`, or else the nearest settlement
 * node. A node has no extent, so `position` may lie outside its area.
 */
export function findTopicArea<Area>(
  areas: SurroundingArea<Area>[],
  level: AreaLevel,
  position: Position,
): Area | undefined {
  return (
    findContainingArea(areas, level, [position]) ??
    findNearestNode(areas, level, position)
  );
}

/** The neighbourhood and then the town that contains `position` or is nearby. */
export function listTopicAreas<Area>(
  areas: SurroundingArea<Area>[],
  position: Position,
): Area[] {
  return LEVELS.flatMap((level) => findTopicArea(areas, level, position) ?? []);
}
