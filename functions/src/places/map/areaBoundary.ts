import {
  decodeOutline,
  getBounds,
  getDistanceToPathM,
  getDistanceToPlaceM,
  isClosedRing,
  isInsideBounds,
  isInsideRing,
  type Bounds,
  type PlaceGeometry,
  type Position,
} from '@hereabouts/contracts';
import type { ReplyElement } from '../../providers/overpass';
import { joinLines } from './elementGeometry';

/** What one query reveals of an area's extent. Outside `bounds`, it is unknown. */
export interface AreaBoundary {
  bounds: Bounds;
  /** Outer and inner rings. Absent when the area covers all of `bounds`. */
  rings?: Position[][];
}

function isBeyondOneEdge(positions: Position[], bounds: Bounds): boolean {
  const { south, west, north, east } = getBounds(positions);
  return (
    north < bounds.south ||
    east < bounds.west ||
    south > bounds.north ||
    west > bounds.east
  );
}

/** Shrinks a city's ring for the cache, and leaves it exact inside `bounds`. */
function removeDistantVertices(ring: Position[], bounds: Bounds): Position[] {
  const keptVertices = ring.slice(0, 2);
  for (const vertex of ring.slice(2)) {
    if (isBeyondOneEdge([...keptVertices.slice(-2), vertex], bounds)) {
      keptVertices.pop();
    }
    keptVertices.push(vertex);
  }
  return keptVertices;
}

/** Returns `undefined` when the element's geometry is absent or has a gap. */
export function createAreaBoundary(
  { lines, innerLines = [] }: ReplyElement,
  bounds: Bounds,
): AreaBoundary | undefined {
  const rings = [...joinLines(lines), ...joinLines(innerLines)];
  if (lines.length === 0 || !rings.every(isClosedRing)) {
    return undefined;
  }
  return {
    bounds,
    rings: rings.map((ring) => removeDistantVertices(ring, bounds)),
  };
}

/** A position in an enclave lies inside two rings. */
export function containsPosition(
  { bounds, rings }: AreaBoundary,
  position: Position,
): boolean {
  const ringCount =
    rings?.filter((ring) => isInsideRing(position, ring)).length ?? 1;
  return isInsideBounds(position, bounds) && ringCount % 2 === 1;
}

/** Whether all of `place` lies inside, more than `marginM` from the border. */
export function containsPlace(
  boundary: AreaBoundary,
  place: PlaceGeometry,
  marginM: number,
): boolean {
  const vertices = [place, ...decodeOutline(place.outline).flat()];
  const isWithinMargin = (ring: Position[]): boolean =>
    vertices.some((vertex) => getDistanceToPathM(vertex, ring) <= marginM) ||
    ring.some((vertex) => getDistanceToPlaceM(vertex, place) <= marginM);
  return (
    vertices.every((vertex) => containsPosition(boundary, vertex)) &&
    !boundary.rings?.some(isWithinMargin)
  );
}
