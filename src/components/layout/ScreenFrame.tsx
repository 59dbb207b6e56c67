import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../theme/usePalette';

/** A screen's background. Keeps its children below the status bar and above the keyboard. */
export function ScreenFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      // Android needs padding too: an edge-to-edge window is not resized.
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already pads.
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.frame,
        { paddingTop: insets.top, backgroundColor: palette.background },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
