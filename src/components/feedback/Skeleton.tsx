import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type DimensionValue } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { usePalette } from '../../theme/usePalette';

const PULSE_DURATION_MS = 1600;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({
  width = '100%',
  height = 16,
  radius = 8,
}: SkeletonProps): ReactElement {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      }),
    );
    if (!isMotionReduced) {
      animation.start();
    }
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  return (
    <Animated.View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: palette.surfaceMuted,
        opacity: phase.interpolate({
          inputRange: [0, 0.5, 1],
          outputRange: [1, 0.5, 1],
        }),
      }}
    />
  );
}
