import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SCREEN_MARGIN, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { FLOATING_HEADER_HEIGHT, FloatingHeader } from './FloatingHeader';
import { ScreenFooter } from './ScreenFooter';

/** The sheet covers this much of the hero, so credits need it as their inset. */
export const HERO_OVERLAP = RADII.sheet;
/** Below the floating header. Fits two map markers above each other. */
const MIN_UNCOVERED_HERO_HEIGHT = 144;
const BACKDROP_FADE_DISTANCE = 40;

interface HeroScreenProps {
  /** A photo or a map that fills its parent. */
  hero: ReactNode;
  /** The visible height. Without it, the hero takes what the sheet leaves. */
  heroHeight?: number;
  leftAction?: ReactNode;
  rightAction?: ReactNode;
  /** False when a child, such as a FlashList, scrolls and pads its own end. */
  isScrollable?: boolean;
  footer?: ReactNode;
  /** The content of the sheet. */
  children: ReactNode;
}

/** A photo or a map with a rounded sheet over its bottom edge. */
export function HeroScreen({
  hero,
  heroHeight,
  leftAction,
  rightAction,
  isScrollable = true,
  footer,
  children,
}: HeroScreenProps): ReactElement {
  const palette = usePalette();
  const background = { backgroundColor: palette.background };
  // A map's land has almost the colour of the sheet.
  const shadow = { boxShadow: `0 -2px 8px ${palette.shadow}` };
  const insets = useSafeAreaInsets();
  const [scrollY] = useState(() => new Animated.Value(0));
  const isHeroFlexible = heroHeight === undefined;
  const headerHeight = insets.top + FLOATING_HEADER_HEIGHT;
  // Content scrolls only when a flexible hero has shrunk to its minimum.
  const sheetTop = heroHeight ?? headerHeight + MIN_UNCOVERED_HERO_HEIGHT;
  const fadeStartY = Math.max(
    0,
    sheetTop - headerHeight - BACKDROP_FADE_DISTANCE,
  );
  const paddingBottom = SCREEN_MARGIN + (footer ? 0 : insets.bottom);

  const content = (
    <>
      <View
        style={[
          { minHeight: sheetTop + HERO_OVERLAP },
          isHeroFlexible && styles.grow,
        ]}
      >
        <View style={StyleSheet.absoluteFill}>{hero}</View>
      </View>
      <View
        style={[
          styles.sheet,
          background,
          Boolean(hero) && shadow,
          !isHeroFlexible && styles.grow,
          isScrollable ? { paddingBottom } : styles.fill,
        ]}
      >
        {children}
      </View>
    </>
  );

  return (
    <View style={[styles.fill, background]}>
      <FloatingHeader
        leftAction={leftAction}
        rightAction={rightAction}
        backdropOpacity={
          isScrollable
            ? scrollY.interpolate({
                inputRange: [fadeStartY, fadeStartY + BACKDROP_FADE_DISTANCE],
                outputRange: [0, 1],
                extrapolate: 'clamp',
              })
            : undefined
        }
      />
      {isScrollable ? (
        <Animated.ScrollView
          bounces={false}
          contentContainerStyle={styles.grow}
          scrollEventThrottle={16}
          onScroll={Animated.event(
            [{ nativeEvent: { contentOffset: { y: scrollY } } }],
            { useNativeDriver: true },
          )}
        >
          {content}
        </Animated.ScrollView>
      ) : (
        content
      )}
      {footer && <ScreenFooter isRaised>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  sheet: {
    gap: SPACING.md,
    marginTop: -HERO_OVERLAP,
    paddingTop: SCREEN_MARGIN,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
