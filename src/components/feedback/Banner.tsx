import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TONES } from '../../theme/surfaces';
import { useTextScale } from '../../theme/textScale';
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

/** With less width for the message, at scale 1, the action moves below it. */
const MIN_MESSAGE_WIDTH = 210;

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
  const messageWidth = MIN_MESSAGE_WIDTH * useTextScale();
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: palette[background] }]}>
      <View style={[styles.row, { flexBasis: messageWidth }]}>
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
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  message: { flex: 1 },
  action: { maxWidth: '100%', marginVertical: -SPACING.xs },
});
