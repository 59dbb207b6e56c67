import { observer } from 'mobx-react-lite';
import { useStores } from '../../hooks/useStores';
import { mergePlaces } from '../../walk/candidates';
import { HeroMap } from '../map/HeroMap';
import { decodePath } from '@hereabouts/contracts';

/** The `hero` of a walk in progress, fitted to the user and the next place. */
export const WalkMap = observer(function WalkMap() {
  const { guide, location, places, routeProgress, walk } = useStores();
  const { position } = location;
  const { route, stops } = routeProgress;
  const nextPlace = guide.nextPlace?.place;
  const focusPositions = [position, nextPlace].filter(
    (focusPosition) => focusPosition !== undefined,
  );
  const visiblePlaces = mergePlaces([
    ...stops,
    ...(nextPlace ? [nextPlace] : []),
    ...places.getPlaces(walk.session?.playedPlaceIds ?? []),
  ]);
  return (
    <HeroMap
      places={visiblePlaces.map((place) => ({
        place,
        isHighlighted: place.id === nextPlace?.id,
        isPlayed: walk.hasPlayed(place),
      }))}
      lines={[
        {
          path: route ? decodePath(route.pathPolyline) : focusPositions,
          isDotted: true,
        },
        { path: position ? [...walk.path, position] : [...walk.path] },
      ]}
      userPosition={position}
      focusPositions={focusPositions}
    />
  );
});
