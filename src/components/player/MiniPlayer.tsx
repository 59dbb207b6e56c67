import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { useVisibleValue } from '../../hooks/useVisibleValue';
import { getFloatingStyle } from '../../theme/surfaces';
import { useIsStacked } from '../../theme/textScale';
import { RADII, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { IconAction } from '../controls/IconAction';
import { Touchable } from '../controls/Touchable';
import { ProgressBar } from '../feedback/ProgressBar';
import { Icon } from '../Icon';
import { PlaceThumbnail } from '../place/PlaceThumbnail';
import { MAX_TEXT_SCALE, MiniPlayerText } from './MiniPlayerText';
import { usePlaybackAction } from './usePlaybackAction';

const THUMBNAIL_SIZE = 44;

/** Has its own side and bottom margins. Absent without a walk or a narration. */
export const MiniPlayer = observer(function MiniPlayer() {
  const { t } = useTranslation();
  const palette = usePalette();
  const isStacked = useIsStacked();
  const navigation = useAppNavigation();
  const { player, walk } = useStores();
  const playbackAction = usePlaybackAction();
  const place = walk.isActive
    ? player.place
    : (player.place ?? player.failedNarration?.place);

  if (!place && !walk.isActive) {
    return null;
  }
  const thumbnail = place ? (
    <PlaceThumbnail place={place} size={THUMBNAIL_SIZE} />
  ) : (
    <View style={[styles.walkIcon, { backgroundColor: palette.accentSoft }]}>
      <Icon name="walk" color="accentText" />
    </View>
  );
  return (
    <View style={[styles.card, getFloatingStyle(palette)]}>
      <View style={styles.row}>
        <Touchable
          accessibilityHint={t('player.open')}
          // The map opens above the player, which must not be stacked twice.
          onPress={() =>
            navigation.navigate('Player', undefined, { pop: true })
          }
          style={styles.summary}
        >
          {!isStacked && thumbnail}
          <MiniPlayerText place={place} />
        </Touchable>
        <IconAction
          {...playbackAction}
          color="text"
          maxScale={MAX_TEXT_SCALE}
          style={styles.action}
        />
        {player.episode && <PlaybackProgress />}
      </View>
    </View>
  );
});

const PlaybackProgress = observer(function PlaybackProgress() {
  const { t } = useTranslation();
  const { player } = useStores();
  const positionMs = useVisibleValue(() => player.positionMs);
  return (
    // The status line already gives screen readers the remaining time.
    <View aria-hidden style={styles.progress}>
      <ProgressBar
        label={t('player.position')}
        fraction={positionMs / player.durationMs}
        height={3}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.sm,
    borderRadius: RADII.card,
  },
  row: { flexDirection: 'row', borderRadius: RADII.card, overflow: 'hidden' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    paddingLeft: SPACING.md,
  },
  walkIcon: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
  },
  action: { minWidth: 68, paddingHorizontal: SPACING.md },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
