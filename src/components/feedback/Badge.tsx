import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/surfaces';
import { RADII, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from '../Icon';
import { Typography } from '../Typography';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** With an icon, the badge has the size of a chip. */
  icon?: IconName;
}

export function Badge({
  label,
  tone = 'secondary',
  icon,
}: BadgeProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[
        styles.badge,
        icon && styles.large,
        { backgroundColor: palette[background] },
      ]}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Typography
        variant={icon ? 'label' : 'tab'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  large: { minHeight: 38, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
