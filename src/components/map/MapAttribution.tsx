import { MAP_ATTRIBUTIONS } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Touchable } from '../controls/Touchable';
import { Typography } from '../Typography';

/** The visible pill and the gap below it. */
export const ATTRIBUTION_HEIGHT = 28;

interface MapAttributionProps {
  /** The height of whatever covers the map's bottom edge. */
  bottomInset: number;
}

/** One pill with two halves, because each licence requires its own link. */
export function MapAttribution({
  bottomInset,
}: MapAttributionProps): ReactElement {
  const backgroundColor = usePalette().surface;
  const openLink = useOpenLink();
  return (
    <View style={[styles.row, { bottom: bottomInset }]}>
      {MAP_ATTRIBUTIONS.map(({ notice, url }, index) => (
        <Touchable
          key={url}
          role="link"
          onPress={() => openLink(url)}
          style={styles.target}
        >
          <View
            style={[
              index === 0 ? styles.leftHalf : styles.rightHalf,
              { backgroundColor },
            ]}
          >
            <Typography
              variant="credit"
              color="textMuted"
              style={styles.notice}
            >
              {notice}
            </Typography>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', right: SPACING.sm, flexDirection: 'row' },
  target: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
    paddingBottom: SPACING.sm,
  },
  leftHalf: {
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
    borderTopLeftRadius: RADII.pill,
    borderBottomLeftRadius: RADII.pill,
  },
  rightHalf: {
    paddingRight: SPACING.sm,
    borderTopRightRadius: RADII.pill,
    borderBottomRightRadius: RADII.pill,
  },
  notice: { paddingVertical: 1 },
});
