import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { BackgroundFade } from './BackgroundFade';

/** Excludes the top inset. */
export const FLOATING_HEADER_HEIGHT = MIN_TOUCH_SIZE + SPACING.xs;

interface FloatingHeaderProps {
  leftAction?: ReactNode;
  rightAction?: ReactNode;
  /** The opacity of a backdrop that hides content scrolling underneath. */
  backdropOpacity?: Animated.AnimatedInterpolation<number>;
}

/** `PillButton`s above a photo or a map, with a fade that keeps the status bar legible. */
export function FloatingHeader({
  leftAction,
  rightAction,
  backdropOpacity,
}: FloatingHeaderProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <BackgroundFade
        edge="top"
        height={insets.top + SPACING.lg}
        opacity={0.7}
      />
      {backdropOpacity && (
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.backdrop,
            { opacity: backdropOpacity, backgroundColor: palette.background },
          ]}
        />
      )}
      <View style={styles.actions}>
        <View>{leftAction}</View>
        {rightAction}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  backdrop: { pointerEvents: 'none' },
  actions: {
    minHeight: FLOATING_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
});
