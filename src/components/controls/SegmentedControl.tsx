import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFloatingStyle } from '../../theme/surfaces';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Typography } from '../Typography';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Limits the labels' text scale. */
  maxScale?: number;
  onChange(value: Value): void;
}

/** Segments wrap onto further lines when their labels do not fit. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  maxScale,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  const selectedStyle = {
    ...getFloatingStyle(palette),
    backgroundColor: palette.surfaceSelected,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Typography
                variant="label"
                color={isSelected ? 'text' : 'textMuted'}
                isCentered
                maxScale={maxScale}
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.control,
  },
  target: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: SEGMENT_INSET,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control - SEGMENT_INSET,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
