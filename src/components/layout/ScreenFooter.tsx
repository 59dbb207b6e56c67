import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { BottomBar } from './BottomBar';

interface ScreenFooterProps {
  /** Draws the footer on a surface with a top border. */
  isRaised?: boolean;
  children: ReactNode;
}

export function ScreenFooter({
  isRaised = false,
  children,
}: ScreenFooterProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <BottomBar
      style={[
        styles.footer,
        { paddingBottom: insets.bottom + SPACING.md },
        isRaised && [
          styles.raised,
          { backgroundColor: palette.surface, borderColor: palette.border },
        ],
      ]}
    >
      {children}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  raised: { borderTopWidth: 1 },
});
