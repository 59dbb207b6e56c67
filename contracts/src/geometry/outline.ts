import {
  decodePath,
  getNearestPathPoint,
  isClosedRing,
  isInsideRing,
} from './path';
import { getDistanceM, type Position } from './position';

export interface PlaceGeometry extends Position {
  outline: readonly string[];
}

/** Every location fix measures every candidate, so decoding is memoized. */
const decodedOutlines = new WeakMap<readonly string[], Position[][]>();

export function decodeOutline(outline: readonly string[]): Position[][] {
  const paths = decodedOutlines.get(outline) ?? outline.map(decodePath);
  decodedOutlines.set(outline, paths);
  return paths;
}

/** Returns `position` itself when it lies inside the place. */
export function getNearestPlacePoint(
  position: Position,
  place: PlaceGeometry,
): Position {
  const paths = decodeOutline(place.outline);
  if (paths.length === 0) {
    return { lat: place.lat, lon: place.lon };
  }
  if (
    paths.some((path) => isClosedRing(path) && isInsideRing(position, path))
  ) {
    return position;
  }
  return paths
    .map((path) => getNearestPathPoint(position, path))
    .reduce((nearest, point) =>
      getDistanceM(position, point) < getDistanceM(position, nearest)
        ? point
        : nearest,
    );
}

/** The distance to the place's outline; 0 inside it. */
export function getDistanceToPlaceM(
  position: Position,
  place: PlaceGeometry,
): number {
  return getDistanceM(position, getNearestPlacePoint(position, place));
}
