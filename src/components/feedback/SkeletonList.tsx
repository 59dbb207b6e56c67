import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../theme/tokens';
import { ListGroup } from '../lists/ListGroup';
import { Skeleton } from './Skeleton';

/** The loading state of a list of rows with thumbnails. */
export function SkeletonList({
  rowCount = 3,
}: {
  rowCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup accessible aria-busy aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={56} height={56} radius={RADII.thumbnail} />
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="45%" height={12} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  lines: { flex: 1, gap: SPACING.sm },
});
