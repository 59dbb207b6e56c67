import {
  CANDIDATE_RADIUS_M,
  decodePath,
  getDistanceToPathM,
  type ApiResponse,
  type Place,
  type Position,
} from '@hereabouts/contracts';
import { rankCandidates } from '../../../walk/candidates';
import type { Manifest } from '../../content/manifest';

/** Farther from a route's line, its areas are no longer nearby. */
const AREA_RADIUS_M = 1000;

/** Of several places with one id, the last is kept. */
export function removeDuplicatePlaces(places: readonly Place[]): Place[] {
  return [...new Map(places.map((place) => [place.id, place])).values()];
}

function isNearLine(position: Position, { pathPolyline }: Manifest): boolean {
  const path = decodePath(pathPolyline);
  return path.length > 0 && getDistanceToPathM(position, path) <= AREA_RADIUS_M;
}

/** Answers `listNearbyPlaces` from downloads alone. */
export function listDownloadedPlaces(
  manifests: readonly Manifest[],
  position: Position,
): ApiResponse<'listNearbyPlaces'> {
  const sights = rankCandidates(
    removeDuplicatePlaces(manifests.flatMap(({ places }) => places)),
    position,
  );
  const places = sights
    .filter(({ distanceM }) => distanceM <= CANDIDATE_RADIUS_M)
    .map(({ place }) => place);
  const areas = manifests
    .filter((manifest) => isNearLine(position, manifest))
    .flatMap((manifest) => manifest.areas);
  return {
    places,
    areas: removeDuplicatePlaces(areas),
    // A download has no boundaries, so it cannot tell which area the user is in.
    containingAreas: [],
    nearestSight: places.length === 0 ? sights.at(0)?.place : undefined,
    isPartial: false,
  };
}
