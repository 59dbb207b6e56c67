import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { ANIMATION_DURATION_MS } from '../theme/tokens';
import { useReducedMotion } from './useReducedMotion';

/** Animates to 1 while `isActive`, and to 0 otherwise. */
export function useTransitionProgress(
  isActive: boolean,
  initialProgress = 0,
): Animated.Value {
  const [progress] = useState(() => new Animated.Value(initialProgress));
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: isActive ? 1 : 0,
      duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isActive, isMotionReduced, progress]);
  return progress;
}
