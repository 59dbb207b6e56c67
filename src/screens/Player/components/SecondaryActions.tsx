import { PLAYBACK_RATES, type Place } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  IconAction,
  type IconActionProps,
} from '../../../components/controls/IconAction';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useRootStore, useStores } from '../../../hooks/useStores';
import { joinDetails } from '../../../i18n/format';
import { SPACING } from '../../../theme/tokens';
import { useDisplayedNarration } from '../useDisplayedNarration';

const SPEED_NAMES = {
  0.75: 'slow',
  1: 'normal',
  1.25: 'fast',
  1.5: 'veryFast',
} as const;

type Appearance = Pick<IconActionProps, 'isFilled' | 'style'>;

/** Between places, Save place and Report apply to the last narration. */
export const SecondaryActions = observer(function SecondaryActions({
  isFilled = false,
}: Pick<Appearance, 'isFilled'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { player, walk } = useStores();
  const { place, episode } = useDisplayedNarration() ?? {
    place: player.lastNarration?.place,
    episode: player.lastEpisode,
  };
  const appearance = {
    isFilled,
    style: isFilled ? styles.tile : styles.action,
  };
  return (
    <View style={[styles.row, isFilled && styles.tiles]}>
      <SaveAction {...appearance} place={place} />
      {walk.isActive && <ShareAction {...appearance} />}
      <IconAction
        {...appearance}
        icon="flag-outline"
        label={t('player.report')}
        isDisabled={!episode}
        onPress={() =>
          episode &&
          navigation.navigate('Report', {
            episodeId: episode.id,
            sentenceIndex: player.episode && player.sentenceIndex,
          })
        }
      />
      <SpeedAction {...appearance} />
    </View>
  );
});

const SaveAction = observer(function SaveAction({
  place,
  ...appearance
}: Appearance & { place: Place | undefined }) {
  const { t } = useTranslation();
  const { toasts } = useRootStore();
  const { player, savedPlaces } = useStores();
  const isSaved = place !== undefined && savedPlaces.isSaved(place.id);

  function toggleSaved(target: Place): void {
    if (isSaved) {
      savedPlaces.deleteSavedPlace(target.id);
      return;
    }
    savedPlaces.savePlace(target);
    // Between places, nothing else says which place was saved.
    if (!player.narration) {
      toasts.showToast({
        message: t('player.placeSaved', { name: target.name }),
      });
    }
  }

  return (
    <IconAction
      {...appearance}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={t(isSaved ? 'player.saved' : 'player.savePlace')}
      color={isSaved ? 'accentText' : undefined}
      isDisabled={!place}
      onPress={() => place && toggleSaved(place)}
    />
  );
});

function ShareAction(appearance: Appearance): ReactElement {
  const { t } = useTranslation();
  const { toasts } = useRootStore();
  const { walk, walkHistory } = useStores();
  const { runAction, isBusy, errorCode } = useAction(
    async () => walk.session && walkHistory.shareWalk(walk.session),
  );
  useEffect(() => {
    if (errorCode) {
      toasts.showToast({ message: t(`errors.${errorCode}`), isError: true });
    }
  }, [errorCode, t, toasts]);
  return (
    <IconAction
      {...appearance}
      icon="share-variant-outline"
      label={t('share.share')}
      isBusy={isBusy}
      onPress={runAction}
    />
  );
}

const SpeedAction = observer(function SpeedAction(appearance: Appearance) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { preferences } = useStores();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { playbackRate } = preferences.values;
  const formatRate = (rate: number): string => `${formatNumber(rate)}×`;
  return (
    <>
      <IconAction
        {...appearance}
        icon="speedometer"
        label={t('player.speed', { rate: formatRate(playbackRate) })}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('player.speedTitle')}
        options={PLAYBACK_RATES.map((rate) => ({
          value: rate,
          label: joinDetails(
            t(`player.speeds.${SPEED_NAMES[rate]}`),
            formatRate(rate),
          ),
        }))}
        value={playbackRate}
        onChange={(rate) =>
          preferences.updatePreferences({ playbackRate: rate })
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: { flexGrow: 1, flexShrink: 1, minWidth: '24%' },
  tiles: { flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, minWidth: '48.5%' },
});
