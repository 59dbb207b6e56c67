import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

interface ProgressBarProps {
  /** Names the bar for screen readers. */
  label: string;
  /** From 0 to 1. `NaN`, the result of 0 / 0, counts as 0. */
  fraction: number;
  height?: number;
}

export function ProgressBar({
  label,
  fraction,
  height = 5,
}: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percentage = fraction > 0 ? Math.min(fraction, 1) * 100 : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.bar, { height, backgroundColor: palette.surfaceMuted }]}
    >
      <View
        style={[
          styles.bar,
          { height, width: `${percentage}%`, backgroundColor: palette.accent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: RADII.pill } });
