import { SECOND_MS } from '@hereabouts/contracts';
import Slider from '@react-native-community/slider';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import { formatClockTime } from '../../../i18n/format';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_MS = 10 * SECOND_MS;

export const SeekBar = observer(function SeekBar() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { player } = useStores();
  const [dragPositionMs, setDragPositionMs] = useState<number>();
  const positionMs = dragPositionMs ?? player.positionMs;
  const position = formatClockTime(positionMs);
  const duration = formatClockTime(player.durationMs);
  const isDisabled = player.durationMs === 0;
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('player.position')}
      aria-valuetext={t('player.positionValue', { position, duration })}
      aria-disabled={isDisabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        player.seekToPosition(positionMs + direction * ACCESSIBILITY_STEP_MS);
      }}
      style={styles.row}
    >
      <TimeLabel time={position} />
      <View aria-hidden style={styles.track}>
        <Slider
          value={positionMs}
          // The slider requires a range that is not empty.
          maximumValue={Math.max(1, player.durationMs)}
          disabled={isDisabled}
          tapToSeek
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.border}
          thumbTintColor={isDisabled ? palette.border : palette.accent}
          onSlidingStart={setDragPositionMs}
          onValueChange={(valueMs) =>
            dragPositionMs !== undefined && setDragPositionMs(valueMs)
          }
          onSlidingComplete={(valueMs) => {
            player.seekToPosition(valueMs);
            setDragPositionMs(undefined);
          }}
          style={styles.slider}
        />
      </View>
      <TimeLabel time={duration} />
    </View>
  );
});

function TimeLabel({ time }: { time: string }): ReactElement {
  return (
    <Typography variant="caption" color="textMuted" style={styles.time}>
      {time}
    </Typography>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
  track: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
  time: { fontVariant: ['tabular-nums'] },
});
