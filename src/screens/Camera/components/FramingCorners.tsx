import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_HEADER_HEIGHT } from '../../../components/layout/FloatingHeader';
import { HERO_OVERLAP } from '../../../components/layout/HeroScreen';
import { RADII } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';

const FRAME_MARGIN = 32;
const CORNER_STYLES: ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Helps to centre the subject, because a match at the photo's edge is ignored. */
export function FramingCorners(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { top: insets.top + FLOATING_HEADER_HEIGHT }]}>
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View
          key={index}
          style={[styles.corner, cornerStyle, { borderColor: palette.accent }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: HERO_OVERLAP,
    margin: FRAME_MARGIN,
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: RADII.card,
  },
});
