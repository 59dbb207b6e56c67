import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { ScreenBody } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';
import { ScreenTitle } from './ScreenTitle';

interface TabScreenProps {
  title: string;
  subtitle?: string;
  /** False when a child, such as a FlashList, scrolls and pads its own end. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function TabScreen({
  title,
  subtitle,
  isScrollable,
  children,
}: TabScreenProps): ReactElement {
  return (
    <ScreenFrame>
      <ScreenBody isScrollable={isScrollable}>
        <View style={styles.header}>
          <ScreenTitle variant="display" title={title} subtitle={subtitle} />
        </View>
        {children}
      </ScreenBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.lg } });
