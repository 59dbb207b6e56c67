import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  BackHandler,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import { useIsStacked } from '../../theme/textScale';
import { RADII, SCREEN_MARGIN, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Typography } from '../Typography';

/** A shorter drag is likely to be accidental while walking. */
const CLOSE_DRAG_DISTANCE = 80;

interface SheetPanelProps {
  isVisible: boolean;
  title: string;
  footer: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** The scrim and the sliding panel of a `BottomSheet`. */
export function SheetPanel({
  isVisible,
  title,
  footer,
  onClose,
  children,
}: SheetPanelProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isStacked = useIsStacked();
  const { height } = useWindowDimensions();
  const progress = useTransitionProgress(isVisible);
  const [dragY] = useState(() => new Animated.Value(0));
  const slideY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [height, 0],
  });
  useAnnouncement(title);

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => dragY.setValue(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      Animated.spring(dragY, {
        toValue: 0,
        overshootClamping: true,
        useNativeDriver: true,
      }).start();
      if (translationY > CLOSE_DRAG_DISTANCE) {
        onClose();
      }
    },
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        !isVisible && styles.closing,
        { paddingTop: insets.top + SPACING.lg },
      ]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { opacity: progress, backgroundColor: palette.scrim },
        ]}
      >
        <Pressable
          aria-hidden
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        style={[
          styles.panel,
          {
            backgroundColor: palette.background,
            // In the dark scheme, the scrim alone does not show the edge.
            boxShadow: `0 0 0 1px ${palette.border}`,
            paddingBottom: insets.bottom + SPACING.md,
            transform: [{ translateY: slideY }, { translateY: dragY }],
          },
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View
              style={[styles.handle, { backgroundColor: palette.border }]}
            />
            <Typography variant={isStacked ? 'heading' : 'title'}>
              {title}
            </Typography>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: RADII.pill,
  },
  body: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
