import { type MapContent } from '../../components/map/mapContent';
import { type Stores } from '../../stores/createStores';
import { mergePlaces } from '../../walk/candidates';
import { selectVisiblePlaces } from './selectVisiblePlaces';
import {
  decodePath,
  type Place,
  type Route,
  type Viewport,
} from '@hereabouts/contracts';

/** What the map was opened to show. */
export interface MapFocus {
  place?: Place;
  route?: Route;
}

/** Observable. A route is dotted during a walk, whose own path is solid. */
export function getMapContent(
  stores: Stores,
  focus: MapFocus,
  searchedPlaces: readonly Place[],
  viewport: Viewport,
): MapContent {
  const {
    guide,
    location,
    nearby,
    places,
    player,
    routeProgress,
    savedPlaces,
    walk,
  } = stores;
  const route = focus.route ?? routeProgress.route;
  const highlightedPlace =
    focus.place ??
    player.place ??
    (walk.isActive ? guide.nextPlace?.place : undefined);

  const mapPlaces = mergePlaces([
    ...searchedPlaces,
    ...nearby.candidates.map(({ place }) => place),
    ...places.getPlaces(walk.session?.playedPlaceIds ?? []),
    ...places.getPlaces(savedPlaces.placeIds),
    ...places.getPlaces(route?.stopPlaceIds ?? []),
    ...(highlightedPlace ? [highlightedPlace] : []),
  ]).map((place) => {
    const stopIndex = route?.stopPlaceIds.indexOf(place.id) ?? -1;
    return {
      place,
      isHighlighted: place.id === highlightedPlace?.id,
      isPlayed: walk.hasPlayed(place),
      isSaved: savedPlaces.isSaved(place.id),
      stopNumber: stopIndex === -1 ? undefined : stopIndex + 1,
    };
  });

  return {
    places: selectVisiblePlaces(mapPlaces, viewport),
    lines: [
      { path: decodePath(route?.pathPolyline ?? ''), isDotted: walk.isActive },
      { path: [...walk.path] },
    ],
    userPosition: location.position,
  };
}
