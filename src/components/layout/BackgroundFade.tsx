import { useId, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../../theme/usePalette';

interface BackgroundFadeProps {
  /** The edge of the parent at which the gradient is opaque. */
  edge: 'top' | 'bottom';
  height: number;
  opacity?: number | Animated.AnimatedInterpolation<number>;
}

/** A gradient from the background colour to transparent. */
export function BackgroundFade({
  edge,
  height,
  opacity = 1,
}: BackgroundFadeProps): ReactElement {
  const { background } = usePalette();
  const gradientId = useId();
  return (
    <Animated.View style={[styles.fade, { [edge]: 0, height, opacity }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop
              offset={0}
              stopColor={background}
              stopOpacity={edge === 'top' ? 1 : 0}
            />
            <Stop
              offset={1}
              stopColor={background}
              stopOpacity={edge === 'top' ? 0 : 1}
            />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
