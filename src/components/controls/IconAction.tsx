import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { usePalette, type ColorName } from '../../theme/usePalette';
import { Icon, type IconName } from '../Icon';
import { Typography } from '../Typography';
import { Touchable } from './Touchable';

export interface IconActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Draws the action as a muted tile. */
  isFilled?: boolean;
  /** Puts the icon beside the label, for stacked layouts. */
  isInline?: boolean;
  /** Limits the label's text scale. */
  maxScale?: number;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** In a list, names the item too: "Delete River Palace". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** An icon above its label. */
export function IconAction({
  icon,
  label,
  onPress,
  isFilled = false,
  color = isFilled ? 'text' : 'textMuted',
  isInline = false,
  maxScale,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: IconActionProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.action,
        isFilled && [styles.filled, { backgroundColor: palette.surfaceMuted }],
        isInline && styles.inline,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator
          aria-hidden
          color={palette[color]}
          style={styles.spinner}
        />
      ) : (
        <Icon name={icon} color={color} />
      )}
      <Typography
        variant="label"
        color={color}
        isCentered
        maxScale={maxScale}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
  },
  inline: { flexDirection: 'row', gap: SPACING.sm },
  spinner: { width: 24, height: 24 },
  label: { flexShrink: 1 },
});
