import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Touchable } from '../controls/Touchable';
import { Typography } from '../Typography';

interface CreditPillProps {
  label: string;
  url: string;
  /** The height of whatever covers the parent's bottom edge. */
  bottomInset?: number;
}

/** An attribution link in the bottom right corner of a photo or a map. */
export function CreditPill({
  label,
  url,
  bottomInset = 0,
}: CreditPillProps): ReactElement {
  const palette = usePalette();
  const openLink = useOpenLink();
  return (
    <Touchable
      role="link"
      onPress={() => openLink(url)}
      style={[styles.target, { bottom: bottomInset }]}
    >
      <View style={[styles.pill, { backgroundColor: palette.surface }]}>
        <Typography
          variant="credit"
          color="textMuted"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    right: 0,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
    padding: SPACING.sm,
  },
  pill: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADII.pill,
  },
});
