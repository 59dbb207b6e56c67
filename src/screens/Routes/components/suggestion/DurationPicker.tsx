import {
  getSuggestedStopCount,
  ROUTE_DURATION_RANGE_MINUTES,
} from '@hereabouts/contracts';
import Slider from '@react-native-community/slider';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../../components/controls/SegmentedControl';
import { Card } from '../../../../components/lists/Card';
import { Typography } from '../../../../components/Typography';
import { useFormat } from '../../../../hooks/useFormat';
import { useTextScale } from '../../../../theme/textScale';
import { MIN_TOUCH_SIZE } from '../../../../theme/tokens';
import { usePalette } from '../../../../theme/usePalette';

const STEP_MINUTES = 15;
const PRESET_DURATIONS_MINUTES = [30, 60, 120, 180, 240];
/** Only three enlarged labels fit in one row. */
const LARGE_TEXT_PRESET_DURATIONS_MINUTES = [60, 120, 240];

interface DurationPickerProps {
  durationMinutes: number;
  onChange(durationMinutes: number): void;
}

export function DurationPicker({
  durationMinutes,
  onChange,
}: DurationPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const palette = usePalette();
  const presets =
    useTextScale() > 1
      ? LARGE_TEXT_PRESET_DURATIONS_MINUTES
      : PRESET_DURATIONS_MINUTES;
  return (
    <Card isPadded>
      <View>
        <Typography variant="display" isCentered>
          {formatDuration(durationMinutes)}
        </Typography>
        <Typography color="textMuted" isCentered>
          {t('routes.suggest.stopEstimate', {
            stopCount: getSuggestedStopCount(durationMinutes),
          })}
        </Typography>
      </View>
      <Slider
        accessibilityLabel={t('routes.suggest.durationTitle')}
        accessibilityValue={{ text: formatDuration(durationMinutes) }}
        minimumValue={ROUTE_DURATION_RANGE_MINUTES.min}
        maximumValue={ROUTE_DURATION_RANGE_MINUTES.max}
        step={STEP_MINUTES}
        value={durationMinutes}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.border}
        thumbTintColor={palette.accent}
        tapToSeek
        // The native sliders compute steps in floating point.
        onValueChange={(value) => onChange(Math.round(value))}
        style={styles.slider}
      />
      <SegmentedControl
        label={t('routes.suggest.durationTitle')}
        options={presets.map((value) => ({
          value,
          label: formatDuration(value),
        }))}
        value={durationMinutes}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ slider: { minHeight: MIN_TOUCH_SIZE } });
