import { type Place } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../../components/feedback/Banner';
import { BottomBar } from '../../../components/layout/BottomBar';
import { ListRow } from '../../../components/lists/ListRow';
import { PlaceThumbnail } from '../../../components/place/PlaceThumbnail';
import { MiniPlayer } from '../../../components/player/MiniPlayer';
import { useWalkTexts } from '../../../components/player/useWalkTexts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocationAction } from '../../../hooks/useLocationAction';
import { useStores } from '../../../hooks/useStores';
import { joinDetails } from '../../../i18n/format';
import { getFloatingStyle } from '../../../theme/surfaces';
import { useIsStacked } from '../../../theme/textScale';
import { RADII, SPACING } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';
import { type MapFocus, getNextPlace } from '../getMapContent';

/** What floats at the bottom of the map: a notice, a place and the mini player. */
export const MapCards = observer(function MapCards({
  focus,
}: {
  focus: MapFocus;
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const locationAction = useLocationAction();
  const stores = useStores();
  const { problem } = stores.location;
  const nextPlace = getNextPlace(stores, focus);
  const place = focus.place ?? nextPlace?.place;
  const isNextStop =
    place?.id === nextPlace?.place.id && nextPlace?.isRouteStop;
  return (
    <BottomBar style={{ paddingBottom: insets.bottom + SPACING.xs }}>
      {problem && !focus.place && !focus.route && (
        <View style={styles.card}>
          <Banner
            tone="accentSoft"
            icon="map-marker-off-outline"
            message={t(`home.location.${problem}.title`)}
            action={locationAction}
          />
        </View>
      )}
      {place && place.id !== stores.player.place?.id && (
        <PlaceCard
          place={place}
          label={isNextStop ? t('player.nextStop') : place.localizedType}
        />
      )}
      <MiniPlayer />
    </BottomBar>
  );
});

interface PlaceCardProps {
  place: Place;
  label: string;
}

const PlaceCard = observer(function PlaceCard({
  place,
  label,
}: PlaceCardProps) {
  const palette = usePalette();
  const isStacked = useIsStacked();
  const navigation = useAppNavigation();
  const { formatDirection } = useWalkTexts();
  const distanceM = useStores().location.getDistanceM(place);
  return (
    <View style={[styles.card, getFloatingStyle(palette)]}>
      <ListRow
        title={place.name}
        subtitle={joinDetails(
          label,
          distanceM !== undefined && formatDirection(distanceM),
        )}
        leading={!isStacked && <PlaceThumbnail place={place} />}
        hasChevron
        onPress={() =>
          navigation.navigate('PlaceDetail', { placeId: place.id })
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.sm,
    borderRadius: RADII.card,
  },
});
