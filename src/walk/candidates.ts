import {
  getDistanceToPlaceM,
  type Place,
  type Position,
} from '@hereabouts/contracts';

/** A sight this close says more about where the user is than the street does. */
const MAX_PREFERRED_SIGHT_DISTANCE_M = 100;

export interface Candidate {
  place: Place;
  /** From the user to the place's outline; 0 inside it. */
  distanceM: number;
}

/**
 * Equal for two records of one place. Their ids can differ, because a place has
 * no map element while the map provider is unavailable.
 */
export function getPlaceIdentity(place: Place): string {
  return place.wikidataId ?? place.id;
}

/** Of several records of one place, the last is kept. */
export function mergePlaces(places: readonly Place[]): Place[] {
  const placesByIdentity = new Map(
    places.map((place) => [getPlaceIdentity(place), place]),
  );
  return [...placesByIdentity.values()];
}

/** Nearest first. Of places that contain `position`, the smallest is first. */
export function rankCandidates(
  places: readonly Place[],
  position: Position,
): Candidate[] {
  return places
    .map((place) => ({
      place,
      distanceM: getDistanceToPlaceM(position, place),
    }))
    .sort(
      (left, right) =>
        left.distanceM - right.distanceM ||
        left.place.areaM2 - right.place.areaM2,
    );
}

/** The place that Home shows. `candidates` must be nearest first. */
export function selectCurrentCandidate(
  candidates: readonly Candidate[],
): Candidate | undefined {
  return (
    candidates.find(
      ({ place, distanceM }) =>
        place.category !== 'street' &&
        distanceM <= MAX_PREFERRED_SIGHT_DISTANCE_M,
    ) ?? candidates.at(0)
  );
}
