import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { IconAction } from '../../../components/controls/IconAction';
import { usePlaybackAction } from '../../../components/player/usePlaybackAction';
import { useStores } from '../../../hooks/useStores';
import { useIsStacked } from '../../../theme/textScale';
import { SPACING } from '../../../theme/tokens';
import { usePlayerLayout } from '../usePlayerLayout';
import { SeekBar } from './SeekBar';

export const PlaybackControls = observer(function PlaybackControls() {
  const { t } = useTranslation();
  const { player } = useStores();
  const isStacked = useIsStacked();
  const isMinimal = usePlayerLayout() === 'minimal';
  const { icon, ...playbackAction } = usePlaybackAction();
  const mainButton = (
    <Button
      {...playbackAction}
      icon={isStacked ? undefined : icon}
      size={isStacked ? 'regular' : 'large'}
      style={styles.mainButton}
    />
  );

  if (!player.narration) {
    return mainButton;
  }
  return (
    <>
      {/* A drag must not continue into the next episode. */}
      <SeekBar key={player.episode?.id} />
      {isMinimal && mainButton}
      <View style={styles.row}>
        <IconAction
          icon="replay"
          label={t('player.replay')}
          color="text"
          isInline={isMinimal}
          isDisabled={!player.episode}
          onPress={() => player.replayNarration()}
          style={styles.sideAction}
        />
        {!isMinimal && <View style={styles.center}>{mainButton}</View>}
        <IconAction
          icon="skip-next-outline"
          label={t('player.skip')}
          color="text"
          isInline={isMinimal}
          onPress={() => player.skipNarration()}
          style={styles.sideAction}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: SPACING.sm,
  },
  center: { flex: 1 },
  mainButton: { minHeight: 58 },
  sideAction: { minWidth: 76 },
});
