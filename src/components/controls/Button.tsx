import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TONES } from '../../theme/surfaces';
import {
  MIN_BUTTON_HEIGHT,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from '../Icon';
import { Typography } from '../Typography';
import { Touchable } from './Touchable';

const LABEL_VARIANTS = {
  compact: 'bodyStrong',
  regular: 'button',
  large: 'buttonLarge',
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  /** A screen has one `accent` button. `text` has no background or padding. */
  variant?: 'accent' | 'muted' | 'secondary' | 'danger' | 'text';
  size?: keyof typeof LABEL_VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  size = variant === 'text' ? 'compact' : 'regular',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const tone = variant === 'text' ? undefined : TONES[variant];
  const color = tone?.foreground ?? 'accentText';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        tone ? { backgroundColor: palette[tone.background] } : styles.text,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isBusy && <Icon name={icon} size={22} color={color} />}
      <Typography
        variant={LABEL_VARIANTS[size]}
        color={color}
        isCentered={variant !== 'text'}
        style={styles.label}
      >
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size={22} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm },
  regular: { minHeight: MIN_BUTTON_HEIGHT, paddingHorizontal: SPACING.lg },
  large: { minHeight: 64, paddingHorizontal: SPACING.lg },
  text: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0, gap: SPACING.xs },
  label: { flexShrink: 1 },
});
