import { decodeOutline, getDistanceM, type Place } from '@hereabouts/contracts';

const MAX_COMPACT_RADIUS_M = 80;

/** Whether a listener at the place can be far from the position that describes it. */
export function isExtensive(place: Place): boolean {
  return decodeOutline(place.outline)
    .flat()
    .some((position) => getDistanceM(place, position) > MAX_COMPACT_RADIUS_M);
}
