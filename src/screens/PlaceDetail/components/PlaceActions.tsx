import { type Place } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '../../../components/controls/IconAction';
import { DownloadAction } from '../../../components/download/DownloadAction';
import { useStores } from '../../../hooks/useStores';
import { useIsStacked } from '../../../theme/textScale';
import { SPACING } from '../../../theme/tokens';
import { AddToRouteSheet } from './AddToRouteSheet';

export const PlaceActions = observer(function PlaceActions({
  place,
}: {
  place: Place;
}) {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const { savedPlaces } = useStores();
  const [isRouteSheetVisible, setIsRouteSheetVisible] = useState(false);
  const isSaved = savedPlaces.isSaved(place.id);
  const tileProps = {
    isFilled: true,
    isInline: isStacked,
    style: !isStacked && styles.tile,
  };
  return (
    <View style={isStacked ? styles.column : styles.row}>
      <IconAction
        {...tileProps}
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(isSaved ? 'player.saved' : 'place.save')}
        color={isSaved ? 'accentText' : 'text'}
        onPress={() =>
          isSaved
            ? savedPlaces.deleteSavedPlace(place.id)
            : savedPlaces.savePlace(place)
        }
      />
      <DownloadAction {...tileProps} place={place} />
      <IconAction
        {...tileProps}
        icon="map-marker-plus-outline"
        label={t('place.addToRoute')}
        onPress={() => setIsRouteSheetVisible(true)}
        style={!isStacked && [styles.tile, styles.wrappingTile]}
      />
      <AddToRouteSheet
        place={place}
        isVisible={isRouteSheetVisible}
        onClose={() => setIsRouteSheetVisible(false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { gap: SPACING.sm },
  tile: { flexGrow: 1, minWidth: '30%', justifyContent: 'flex-start' },
  wrappingTile: { flexShrink: 1 },
});
