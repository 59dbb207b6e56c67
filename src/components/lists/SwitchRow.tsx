import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import { RADII } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import type { IconName } from '../Icon';
import { SettingRow } from './SettingRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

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
  return (
    <SettingRow
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
      {...rowProps}
    />
  );
}

/** React Native's `Switch` has a fixed size, with a thin track on Android. */
function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const palette = usePalette();
  const translateX = useTransitionProgress(isOn, isOn ? 1 : 0).interpolate({
    inputRange: [0, 1],
    outputRange: [0, THUMB_TRAVEL],
  });
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? palette.accent : palette.textMuted },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: palette.markerBorder,
            transform: [{ translateX }],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: RADII.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: RADII.pill,
  },
});
