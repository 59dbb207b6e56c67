import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Typography } from '../Typography';

interface ScreenTitleProps {
  title: string;
  subtitle?: ReactNode;
  /** Tabs use `display`. */
  variant?: 'display' | 'title' | 'heading';
}

export function ScreenTitle({
  title,
  subtitle,
  variant = 'title',
}: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <Typography variant={variant}>{title}</Typography>
      {subtitle ? <Typography color="textMuted">{subtitle}</Typography> : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs } });
