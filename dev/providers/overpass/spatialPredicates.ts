import {
  getBounds,
  getDistanceToPathM,
  isClosedRing,
  isInsideBounds,
  isInsideRing,
  listSegments,
  padBounds,
  type Bounds,
  type Position,
} from '@hereabouts/contracts';
import type { IndexedElement } from './elementIndex';

export type ElementPredicate = (entry: IndexedElement) => boolean;

function areOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.south <= second.north &&
    first.north >= second.south &&
    first.west <= second.east &&
    first.east >= second.west
  );
}

/** A segment misses an overlapping box when all corners lie on one side of it. */
function isSegmentInBox([start, end]: Position[], box: Bounds): boolean {
  const cornerSides = [box.south, box.north].flatMap((lat) =>
    [box.west, box.east].map((lon) =>
      Math.sign(
        (end.lon - start.lon) * (lat - start.lat) -
          (end.lat - start.lat) * (lon - start.lon),
      ),
    ),
  );
  return (
    areOverlapping(getBounds([start, end]), box) &&
    new Set(cornerSides).size > 1
  );
}

/** Matches outlines only: a box wholly inside an area misses that area. */
export function createBoxPredicate(box: Bounds): ElementPredicate {
  return ({ bounds, paths }) =>
    areOverlapping(bounds, box) &&
    paths.some(
      (path) =>
        path.some((vertex) => isInsideBounds(vertex, box)) ||
        listSegments(path).some((segment) => isSegmentInBox(segment, box)),
    );
}

/** Matches outlines only, like `createBoxPredicate`. */
export function createAroundPredicate(
  center: Position,
  radiusM: number,
): ElementPredicate {
  const box = padBounds(getBounds([center]), radiusM);
  return ({ bounds, paths }) =>
    areOverlapping(bounds, box) &&
    paths.some((path) => getDistanceToPathM(center, path) <= radiusM);
}

/** Overpass builds areas from closed ways and from complete, named relations. */
function isArea({ element, paths }: IndexedElement): boolean {
  if (element.type !== 'relation') {
    return isClosedRing(paths[0]);
  }
  const { tags = {}, members = [] } = element;
  return (
    'name' in tags &&
    ['multipolygon', 'boundary'].includes(tags.type) &&
    members.every(
      ({ type, geometry }) => type !== 'way' || geometry?.every(Boolean),
    )
  );
}

/** Crossing counts add up across member ways, so rings need no assembly. */
export function createEnclosingPredicate(position: Position): ElementPredicate {
  return (entry) =>
    isInsideBounds(position, entry.bounds) &&
    isArea(entry) &&
    entry.paths.filter((path) => isInsideRing(position, path)).length % 2 === 1;
}
