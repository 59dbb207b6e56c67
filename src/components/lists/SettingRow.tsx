import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Typography } from '../Typography';
import { ListRow, type ListRowProps } from './ListRow';

interface SettingRowProps extends ListRowProps {
  icon: IconName;
  value?: string;
  isDestructive?: boolean;
}

/** A menu row: an icon, a title and the current value. */
export function SettingRow({
  icon,
  value,
  isDestructive = false,
  ...rowProps
}: SettingRowProps): ReactElement {
  return (
    <ListRow
      titleVariant="body"
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={
        <Icon name={icon} color={isDestructive ? 'danger' : 'textMuted'} />
      }
      detail={
        value ? (
          <Typography color="textMuted" numberOfLines={1} style={styles.value}>
            {value}
          </Typography>
        ) : null
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1 } });
