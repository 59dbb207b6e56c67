import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** The status line above a title, such as "You are here". */
export function IconLabel({
  icon,
  label,
  color = 'accentText',
}: IconLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <Typography variant="label" color={color} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
