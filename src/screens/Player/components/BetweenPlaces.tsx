import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { IconLabel } from '../../../components/IconLabel';
import { ScreenTitle } from '../../../components/layout/ScreenTitle';
import { usePlaybackAction } from '../../../components/player/usePlaybackAction';
import { useWalkTexts } from '../../../components/player/useWalkTexts';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStores } from '../../../hooks/useStores';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { PlayablePlaces } from './PlayablePlaces';
import { ScrollingActions } from './PlayerActions';
import { InterruptionBanner, WarningBanners } from './PlayerBanners';
import { RouteProgress } from './RouteProgress';

function useHeading(): { title: string; subtitle?: string } {
  const { t } = useTranslation();
  const { guide, location, player, routeProgress } = useStores();
  if (player.isPaused) {
    return {
      title: t('guide.notification.paused'),
      subtitle: t('guide.notification.pausedHint'),
    };
  }
  if (routeProgress.isFinished) {
    return {
      title: t('player.routeFinished'),
      subtitle: t('player.routeFinishedHint'),
    };
  }
  if (location.problem) {
    return { title: t('home.location.blocked.title') };
  }
  return {
    title: t('guide.notification.walking'),
    subtitle: guide.nextPlace
      ? t('guide.notification.walkingHint')
      : t('player.nothingAhead'),
  };
}

export const BetweenPlaces = observer(function BetweenPlaces() {
  const { t } = useTranslation();
  const { player } = useStores();
  const { formatWalkFigures } = useWalkTexts();
  const playbackAction = usePlaybackAction();
  const heading = useHeading();
  useAnnouncement(heading.title);
  return (
    <>
      <View style={styles.header}>
        <View style={styles.statusRow}>
          <IconLabel icon="walk" label={formatWalkFigures()} />
          {!player.isPaused && (
            <View>
              <Chip {...playbackAction} />
            </View>
          )}
        </View>
        <ScreenTitle {...heading} />
      </View>
      <InterruptionBanner />
      {player.isPaused && <Button {...playbackAction} />}
      <WarningBanners />
      <RouteProgress />
      <PlayablePlaces />
      {player.lastNarration && (
        <Button
          variant="text"
          icon="replay"
          label={t('player.replayPlace', {
            name: player.lastNarration.place.name,
          })}
          onPress={() => player.replayNarration()}
          style={styles.replay}
        />
      )}
      <ScrollingActions />
    </>
  );
});

const styles = StyleSheet.create({
  header: { marginTop: -SPACING.sm },
  statusRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  replay: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: -SPACING.sm,
  },
});
