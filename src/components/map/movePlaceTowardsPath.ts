import {
  getDistanceM,
  getNearestPathPoint,
  getNearestPlacePoint,
  type Place,
  type Position,
} from '@hereabouts/contracts';

/** A building's centre is closer to its walls than this, so its marker stays. */
const MIN_DISPLACEMENT_M = 100;

/**
 * Positions the marker of a park, an island or a street where it is nearest to
 * `path`, because its centre can lie far from the part that the user passes.
 */
export function movePlaceTowardsPath(
  place: Place,
  path: readonly Position[],
): Place {
  if (path.length === 0 || place.outline.length === 0) {
    return place;
  }
  const { lat, lon } = getNearestPlacePoint(
    getNearestPathPoint(place, path),
    place,
  );
  return getDistanceM(place, { lat, lon }) < MIN_DISPLACEMENT_M
    ? place
    : { ...place, lat, lon };
}
