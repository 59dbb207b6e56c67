import { ApiError, type Episode } from '@hereabouts/contracts';
import { useTranslation } from 'react-i18next';
import type { IconActionProps } from '../../components/controls/IconAction';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';

interface EpisodePlayback {
  action: IconActionProps;
  /** Present while the player has this episode. */
  sentenceIndex?: number;
  errorMessage?: string;
}

/** Play and Pause for one episode of a past walk. The caller must be an `observer`. */
export function useEpisodePlayback(episode: Episode): EpisodePlayback {
  const { t } = useTranslation();
  const { network, places, player } = useStores();
  const start = useAction(async () => {
    // A walk does not keep the areas of its area episodes on the phone.
    const place =
      places.getPlace(episode.placeId) ??
      (await places.loadPlaces([episode.placeId])).at(0);
    if (!place) {
      throw new ApiError('notFound', `placeId ${episode.placeId} is unknown`);
    }
    player.playEpisode(episode, place);
  });
  const isCurrent =
    (player.episode ?? player.narration?.episode)?.id === episode.id;
  const hasFailed =
    start.errorCode !== undefined ||
    player.failedNarration?.episode?.id === episode.id;
  const isPlaying = isCurrent && !player.isPaused;
  const label = isPlaying ? t('common.pause') : t('common.play');
  const failureMessage = network.isOnline
    ? t('player.failed')
    : t('errors.offline');
  return {
    action: {
      icon: isPlaying ? 'pause' : 'play-outline',
      label,
      accessibilityLabel: `${label}: ${episode.title}`,
      color: 'accentText',
      isBusy: start.isBusy || (isCurrent && player.status === 'preparing'),
      onPress: isCurrent ? () => player.togglePlayback() : start.runAction,
    },
    sentenceIndex: isCurrent ? player.sentenceIndex : undefined,
    errorMessage: hasFailed ? failureMessage : undefined,
  };
}
