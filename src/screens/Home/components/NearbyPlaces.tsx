import type { Place } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { PlaceThumbnail } from '../../../components/place/PlaceThumbnail';
import { Typography } from '../../../components/Typography';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsStacked } from '../../../theme/textScale';
import { RADII, SPACING } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';

const MAX_THUMBNAIL_COUNT = 3;
const THUMBNAIL_OVERLAP = 10;

export function NearbyPlaces({
  places,
}: {
  places: readonly Place[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const palette = usePalette();
  const isStacked = useIsStacked();
  const bestKnownPlaces = [...places]
    .sort((left, right) => right.importance - left.importance)
    .slice(0, MAX_THUMBNAIL_COUNT);
  return (
    <View style={styles.row}>
      {!isStacked && places.length > 0 && (
        <View style={styles.thumbnails}>
          {bestKnownPlaces.map((place) => (
            <View
              key={place.id}
              style={[
                styles.thumbnail,
                { backgroundColor: palette.background },
              ]}
            >
              <PlaceThumbnail place={place} size={34} isRound />
            </View>
          ))}
        </View>
      )}
      <Typography variant={isStacked ? 'caption' : 'body'} style={styles.count}>
        {t('home.morePlaces', { count: places.length })}
      </Typography>
      <Button
        variant="text"
        label={t('map.label')}
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('Map')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  thumbnails: { flexDirection: 'row', paddingRight: THUMBNAIL_OVERLAP },
  thumbnail: {
    marginRight: -THUMBNAIL_OVERLAP,
    padding: 2,
    borderRadius: RADII.pill,
  },
  count: { flex: 1 },
});
