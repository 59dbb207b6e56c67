import { decodePath, type WalkSession } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { HeroMap } from '../../../components/map/HeroMap';
import { movePlaceTowardsPath } from '../../../components/map/movePlaceTowardsPath';
import { CategoryTile } from '../../../components/place/CategoryTile';
import { useStores } from '../../../hooks/useStores';

export const RecordedWalkMap = observer(function RecordedWalkMap({
  walk,
}: {
  walk: WalkSession;
}) {
  const places = useStores().places.getPlaces(walk.playedPlaceIds);
  const path = decodePath(walk.pathPolyline);
  if (path.length === 0 && places.length === 0) {
    return <CategoryTile iconSize={64} />;
  }
  return (
    <HeroMap
      places={places.map((place) => ({
        place: movePlaceTowardsPath(place, path),
        isPlayed: true,
      }))}
      lines={[{ path }]}
    />
  );
});
