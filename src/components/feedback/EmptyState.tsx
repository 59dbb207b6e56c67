import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/surfaces';
import { useIsStacked } from '../../theme/textScale';
import { SCREEN_MARGIN, SPACING } from '../../theme/tokens';
import type { IconName } from '../Icon';
import { Typography } from '../Typography';
import { RingedIcon } from './RingedIcon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** For a state that fills only a section of the screen. */
  isCompact?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Centres itself in the free space of a scrolling screen body. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  const isSmall = useIsStacked() || isCompact;
  return (
    <View style={[styles.state, isSmall && styles.small]}>
      <RingedIcon icon={icon} tone={tone} size={isSmall ? 104 : 180} />
      <View style={styles.text}>
        <Typography
          variant={isSmall ? 'heading' : 'title'}
          isCentered
          style={!isSmall && styles.title}
        >
          {title}
        </Typography>
        {message ? (
          <Typography color="textMuted" isCentered>
            {message}
          </Typography>
        ) : null}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.sm,
  },
  small: { gap: SPACING.lg, paddingHorizontal: 0 },
  title: { paddingHorizontal: SCREEN_MARGIN },
  text: { gap: SPACING.sm },
  actions: { gap: SPACING.md },
});
