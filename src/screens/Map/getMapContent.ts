import {
  decodePath,
  type Place,
  type Route,
  type Viewport,
} from '@hereabouts/contracts';
import {
  type MapContent,
  type MapPlace,
} from '../../components/map/mapContent';
import { type Stores } from '../../stores/createStores';
import type { NextPlace } from '../../stores/guide/walk/GuideStore';
import { mergePlaces } from '../../walk/candidates';
import { selectVisiblePlaces } from './selectVisiblePlaces';

/** At a lower zoom, the photos of neighbouring stops cover each other. */
const MIN_STOP_PHOTO_ZOOM = 15;

/** What the map was opened to show. */
export interface MapFocus {
  place?: Place;
  route?: Route;
}

/** Absent without a current position, and for a route that may be far away. */
export function getNextPlace(
  { guide, location, walk }: Stores,
  focus: MapFocus,
): NextPlace | undefined {
  const isPreviewingRoute = focus.route !== undefined && !walk.isActive;
  return isPreviewingRoute || location.problem ? undefined : guide.nextPlace;
}

/** Observable. A route is dotted during a walk, whose own path is solid. */
export function getMapContent(
  stores: Stores,
  focus: MapFocus,
  searchedPlaces: readonly Place[],
  viewport: Viewport,
): MapContent {
  const { location, nearby, places, player, routeProgress, savedPlaces, walk } =
    stores;
  const route = focus.route ?? routeProgress.route;
  const highlightedPlace =
    focus.place ?? player.place ?? getNextPlace(stores, focus)?.place;

  const mapPlaces = mergePlaces([
    ...searchedPlaces,
    ...nearby.candidates.map(({ place }) => place),
    ...places.getPlaces(walk.session?.playedPlaceIds ?? []),
    ...places.getPlaces(savedPlaces.placeIds),
    ...places.getPlaces(route?.stopPlaceIds ?? []),
    ...(highlightedPlace ? [highlightedPlace] : []),
  ]).map((place): MapPlace => {
    const stopIndex = route?.stopPlaceIds.indexOf(place.id) ?? -1;
    return {
      place,
      isHighlighted: place.id === highlightedPlace?.id,
      isPlayed: walk.hasPlayed(place),
      isSaved: savedPlaces.isSaved(place.id),
      stopNumber: stopIndex === -1 ? undefined : stopIndex + 1,
      stopStyle:
        viewport.zoom < MIN_STOP_PHOTO_ZOOM ? 'smallDisc' : 'photoBadge',
    };
  });

  return {
    places: selectVisiblePlaces(mapPlaces, viewport),
    lines: [
      {
        path: decodePath(route?.pathPolyline ?? ''),
        isDotted: walk.isActive || route?.isApproximate,
      },
      { path: [...walk.path] },
    ],
    userPosition: location.problem ? undefined : location.position,
  };
}
