import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TONES } from '../../theme/surfaces';
import { RADII, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { PillButton } from '../controls/Chip';
import { Icon, type IconName } from '../Icon';
import { Typography } from '../Typography';

const DEFAULT_ICONS = {
  secondary: 'information-outline',
  accentSoft: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

interface BannerProps {
  message: string;
  /** `secondary` informs, `accentSoft` warns and `danger` reports an error. */
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Banner({
  message,
  tone = 'secondary',
  icon = DEFAULT_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = TONES[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: palette[background] }]}>
      <View style={styles.row}>
        <Icon name={icon} size={22} color={foreground} />
        <Typography
          role="alert"
          variant="label"
          color={foreground}
          style={styles.message}
        >
          {message}
        </Typography>
      </View>
      {action && (
        <View style={styles.action}>
          <PillButton {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADII.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { flex: 1 },
  action: { alignItems: 'flex-end', marginBottom: -SPACING.xs },
});
