import { decodePath } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import type { ComponentProps } from 'react';
import { useStores } from '../../hooks/useStores';
import { useVisibleValue } from '../../hooks/useVisibleValue';
import type { Stores } from '../../stores/createStores';
import { mergePlaces } from '../../walk/candidates';
import { HeroMap } from '../map/HeroMap';
import { movePlaceTowardsPath } from '../map/movePlaceTowardsPath';

/** The `hero` of a walk in progress, fitted to the user and the next place. */
export const WalkMap = observer(function WalkMap() {
  const stores = useStores();
  const mapProps = useVisibleValue(() => getMapProps(stores));
  return <HeroMap {...mapProps} />;
});

function getMapProps({
  guide,
  location,
  places,
  routeProgress,
  walk,
}: Stores): ComponentProps<typeof HeroMap> {
  const { position } = location;
  const { route, stops } = routeProgress;
  const nextPlace =
    guide.nextPlace &&
    movePlaceTowardsPath(guide.nextPlace.place, position ? [position] : []);
  const focusPositions = [position, nextPlace].filter(
    (focusPosition) => focusPosition !== undefined,
  );
  const visiblePlaces = mergePlaces([
    ...stops,
    ...(nextPlace ? [nextPlace] : []),
    ...places.getPlaces(walk.session?.playedPlaceIds ?? []),
  ]);
  return {
    places: visiblePlaces.map((place) => ({
      place,
      isHighlighted: place.id === nextPlace?.id,
      isPlayed: walk.hasPlayed(place),
    })),
    lines: [
      {
        path: route ? decodePath(route.pathPolyline) : focusPositions,
        isDotted: true,
      },
      { path: position ? [...walk.path, position] : [...walk.path] },
    ],
    userPosition: position,
    focusPositions,
  };
}
