import {
  decodePath,
  type Frame,
  type Place,
  type Position,
  type Route,
  type Viewport,
} from '@hereabouts/contracts';
import {
  areStopsCrowded,
  type MapContent,
  type MapPlace,
} from '../../components/map/mapContent';
import { type Stores } from '../../stores/createStores';
import type { NextPlace } from '../../stores/guide/walk/GuideStore';
import { mergePlaces } from '../../walk/candidates';
import { removeCoveredPlaces } from './removeCoveredPlaces';
import { selectVisiblePlaces } from './selectVisiblePlaces';

/** At a lower zoom, the photos of neighbouring stops cover each other. */
const MIN_STOP_PHOTO_ZOOM = 15;

/** What the map was opened to show. */
export interface MapFocus {
  place?: Place;
  route?: Route;
}

/** A stop can lie far from its route's line, as the centre of a park does. */
export function listFocusPositions(
  { places }: Stores,
  { place, route }: MapFocus,
): Position[] {
  if (place) {
    return [place];
  }
  return route
    ? [
        ...decodePath(route.pathPolyline),
        ...places.getPlaces(route.stopPlaceIds),
      ]
    : [];
}

/** Absent without a current position, and for a route that may be far away. */
export function getNextPlace(
  { guide, location, walk }: Stores,
  focus: MapFocus,
): NextPlace | undefined {
  const isPreviewingRoute = focus.route !== undefined && !walk.isActive;
  return isPreviewingRoute || location.problem ? undefined : guide.nextPlace;
}

/**
 * Observable. A route is dotted during a walk, whose own path is solid. With
 * `uncoveredFrame`, it omits the markers that the controls would cover.
 */
export function getMapContent(
  stores: Stores,
  focus: MapFocus,
  searchedPlaces: readonly Place[],
  viewport: Viewport,
  uncoveredFrame?: Frame,
): MapContent {
  const { location, nearby, places, player, routeProgress, savedPlaces, walk } =
    stores;
  const route = focus.route ?? routeProgress.route;
  const highlightedPlace =
    focus.place ?? player.place ?? getNextPlace(stores, focus)?.place;
  const stops = places.getPlaces(route?.stopPlaceIds ?? []);
  const hasStopPhotos =
    viewport.zoom >= MIN_STOP_PHOTO_ZOOM &&
    !areStopsCrowded(stops, viewport.zoom);

  const mapPlaces = mergePlaces([
    ...searchedPlaces,
    ...nearby.candidates.map(({ place }) => place),
    ...places.getPlaces(walk.session?.playedPlaceIds ?? []),
    ...places.getPlaces(savedPlaces.placeIds),
    ...stops,
    ...(highlightedPlace ? [highlightedPlace] : []),
  ]).map((place): MapPlace => {
    const stopIndex = route?.stopPlaceIds.indexOf(place.id) ?? -1;
    return {
      place,
      isHighlighted: place.id === highlightedPlace?.id,
      isPlayed: walk.hasPlayed(place),
      isSaved: savedPlaces.isSaved(place.id),
      stopNumber: stopIndex === -1 ? undefined : stopIndex + 1,
      stopStyle: hasStopPhotos ? 'photoBadge' : 'smallDisc',
    };
  });

  return {
    places: selectVisiblePlaces(
      uncoveredFrame
        ? removeCoveredPlaces(mapPlaces, viewport, uncoveredFrame)
        : mapPlaces,
      viewport,
    ),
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
