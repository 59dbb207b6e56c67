import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { ToastOffsetContext } from '../feedback/ToastHost';

/** A view at the bottom edge of a screen. Toasts appear above it. */
export function BottomBar(props: Omit<ViewProps, 'onLayout'>): ReactElement {
  const setToastOffset = useContext(ToastOffsetContext);
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      setToastOffset(height);
      return () => setToastOffset(0);
    }, [height, setToastOffset]),
  );
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      {...props}
    />
  );
}
