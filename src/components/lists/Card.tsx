import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

interface CardProps extends ViewProps {
  /** For text content. Rows and photos reach the card's edges. */
  isPadded?: boolean;
}

export function Card({
  isPadded = false,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: palette.surface, borderColor: palette.border },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
});
