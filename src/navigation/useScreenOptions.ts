import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from '../hooks/useReducedMotion';

/** Every screen is a card, because a native modal would cover sheets and toasts. */
export function useScreenOptions(
  animation: 'default' | 'slide_from_bottom',
): NativeStackNavigationOptions {
  return {
    headerShown: false,
    presentation: 'card',
    // A back swipe from anywhere would compete with sliders and maps on iOS.
    fullScreenGestureEnabled: false,
    animation: useReducedMotion() ? 'fade' : animation,
  };
}
