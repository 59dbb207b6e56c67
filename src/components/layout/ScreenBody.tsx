import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING } from '../../theme/tokens';

interface ScreenBodyProps {
  /** False when a child, such as a FlashList, scrolls and pads its own end. */
  isScrollable?: boolean;
  /** A footer pads the bottom inset instead of the body. */
  hasFooter?: boolean;
  children: ReactNode;
}

/** A column with the screen margins and a gap between its children. */
export function ScreenBody({
  isScrollable = true,
  hasFooter = false,
  children,
}: ScreenBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  if (!isScrollable) {
    return <View style={[styles.content, styles.fixed]}>{children}</View>;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: SPACING.lg + (hasFooter ? 0 : insets.bottom) },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN },
  fixed: { flex: 1 },
});
