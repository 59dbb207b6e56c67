import { decodePath, type WalkSession } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/lists/Card';
import { movePlaceTowardsPath } from '../../../components/map/movePlaceTowardsPath';
import { StaticMap } from '../../../components/map/StaticMap';
import { WalkFigures } from '../../../components/WalkFigures';
import { useStores } from '../../../hooks/useStores';

export const WalkOverview = observer(function WalkOverview({
  walk,
}: {
  walk: WalkSession;
}) {
  const { t } = useTranslation();
  const places = useStores().places.getPlaces(walk.playedPlaceIds);
  const path = decodePath(walk.pathPolyline);
  return (
    <Card>
      {(path.length > 0 || places.length > 0) && (
        <StaticMap
          label={t('library.walk.map')}
          places={places.map((place) => ({
            place: movePlaceTowardsPath(place, path),
          }))}
          lines={[{ path }]}
          style={styles.map}
        />
      )}
      <WalkFigures walk={walk} />
    </Card>
  );
});

const styles = StyleSheet.create({ map: { height: 260 } });
