import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { getFloatingStyle, TONES, type Tone } from '../../theme/surfaces';
import { useIsStacked, useTextScale } from '../../theme/textScale';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from '../Icon';
import { Typography } from '../Typography';
import { Touchable } from './Touchable';

/** Two floating buttons must fit side by side on a 360 pt screen. */
const MAX_FLOATING_TEXT_SCALE = 1.2;

interface PillButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

interface ChipProps extends PillButtonProps {
  tone?: Tone;
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  tone = 'muted',
  isSelected,
  isDisabled,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = TONES[isSelected ? 'inverse' : tone];
  const visibleIcon = isSelected ? 'check' : icon;
  const isFloating = tone === 'surface';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: palette[background] },
          isFloating && getFloatingStyle(palette),
        ]}
      >
        {visibleIcon && (
          <Icon name={visibleIcon} size={18} color={foreground} />
        )}
        <Typography
          variant="label"
          color={foreground}
          maxScale={isFloating ? MAX_FLOATING_TEXT_SCALE : undefined}
          // A second line would cover the content below the floating header.
          numberOfLines={isFloating ? 1 : undefined}
          adjustsFontSizeToFit={isFloating}
          style={styles.label}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

/** Floats above a photo or a map. Enlarged text or a narrow screen omits the icon. */
export function PillButton({ icon, ...props }: PillButtonProps): ReactElement {
  const isStacked = useIsStacked();
  const hasIcon = useTextScale() <= 1 && !isStacked;
  return <Chip tone="surface" icon={hasIcon ? icon : undefined} {...props} />;
}

export function ChipGroup({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.group, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  label: { flexShrink: 1 },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
