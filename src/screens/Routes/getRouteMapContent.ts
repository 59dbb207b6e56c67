import { decodePath, type RouteGeometry } from '@hereabouts/contracts';
import { type MapContent } from '../../components/map/mapContent';
import { type PlaceStore } from '../../stores/content/PlaceStore';

/** With more stops, full-size markers hide the line between them. */
const MAX_FULL_SIZE_STOP_COUNT = 7;

export function isLongRoute(stopPlaceIds: readonly string[]): boolean {
  return stopPlaceIds.length > MAX_FULL_SIZE_STOP_COUNT;
}

interface RouteMapOptions {
  stopPlaceIds: readonly string[];
  geometry: RouteGeometry;
  reachedStopIds?: readonly string[];
}

/** Observable. The numbered stops and the line, which is dotted for an estimate. */
export function getRouteMapContent(
  places: PlaceStore,
  { stopPlaceIds, geometry, reachedStopIds }: RouteMapOptions,
): MapContent {
  return {
    places: places.getPlaces(stopPlaceIds).map((place) => ({
      place,
      stopNumber: stopPlaceIds.indexOf(place.id) + 1,
      stopStyle: isLongRoute(stopPlaceIds) ? 'smallDisc' : undefined,
      isPlayed: reachedStopIds?.includes(place.id),
    })),
    lines: [
      {
        path: decodePath(geometry.pathPolyline),
        isDotted: geometry.isApproximate,
      },
    ],
  };
}
