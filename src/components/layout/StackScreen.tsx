import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../theme/tokens';
import { Button } from '../controls/Button';
import { ScreenBody } from './ScreenBody';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { ScreenTitle } from './ScreenTitle';

const BACK_LINK_ICONS = {
  back: 'chevron-left',
  close: 'chevron-down',
  cancel: 'close',
} as const;

interface StackScreenProps {
  /** Absent when a list renders `ScreenTitle` as its header. */
  title?: string;
  subtitle?: ReactNode;
  backLink?: keyof typeof BACK_LINK_ICONS;
  /** Replaces closing the screen, for a step that returns to an earlier one. */
  onBack?(): void;
  /** A control opposite the back link. */
  headerAction?: ReactNode;
  /** False when a child, such as a FlashList, scrolls and pads its own end. */
  isScrollable?: boolean;
  /** Stays visible below the body and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function StackScreen({
  title,
  subtitle,
  backLink = 'back',
  onBack,
  headerAction,
  isScrollable,
  footer,
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <View style={styles.header}>
        <Button
          variant="text"
          icon={BACK_LINK_ICONS[backLink]}
          label={t(`common.${backLink}`)}
          onPress={onBack ?? navigation.goBack}
          style={styles.backLink}
        />
        {headerAction}
      </View>
      <ScreenBody isScrollable={isScrollable} hasFooter={Boolean(footer)}>
        {title ? <ScreenTitle title={title} subtitle={subtitle} /> : null}
        {children}
      </ScreenBody>
      {footer && <ScreenFooter isRaised>{footer}</ScreenFooter>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingRight: SCREEN_MARGIN,
  },
  backLink: { paddingHorizontal: SPACING.lg },
});
