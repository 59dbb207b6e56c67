import type { PlaceCategory } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../Icon';
import { CATEGORY_ICONS } from './categoryIcons';

interface CategoryTileProps {
  category?: PlaceCategory;
  iconSize: number;
}

/** Fills the frame of a missing photo. */
export function CategoryTile({
  category = 'other',
  iconSize,
}: CategoryTileProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: palette.secondary }]}>
      <Icon
        name={CATEGORY_ICONS[category]}
        size={iconSize}
        color="onSecondary"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
