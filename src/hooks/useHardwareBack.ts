import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** With `onBack`, Android's back button calls it instead of closing the screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack?.();
          return onBack !== undefined;
        },
      );
      return () => subscription.remove();
    }, [onBack]),
  );
}
