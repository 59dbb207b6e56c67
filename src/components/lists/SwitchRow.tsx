import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import type { IconName } from '../Icon';
import { SettingRow } from './SettingRow';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the touch target, and one element for screen readers. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <SettingRow
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            thumbColor={palette.markerBorder}
            trackColor={{ false: palette.textMuted, true: palette.accent }}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
