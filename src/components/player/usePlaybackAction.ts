import { useTranslation } from 'react-i18next';
import { useStores } from '../../hooks/useStores';
import type { IconName } from '../Icon';

interface PlaybackAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** The props of the player's main button. The caller must be an `observer`. */
export function usePlaybackAction(): PlaybackAction {
  const { t } = useTranslation();
  const { player, walk } = useStores();
  if (player.narration || walk.isActive) {
    const command = player.isPaused ? 'play' : 'pause';
    return {
      icon: command,
      label: t(`common.${command}`),
      onPress: () => player.togglePlayback(),
    };
  }
  if (player.failedNarration) {
    return {
      icon: 'refresh',
      label: t('common.retry'),
      onPress: () => player.retryNarration(),
    };
  }
  return {
    icon: 'replay',
    label: t('player.replay'),
    onPress: () => player.replayNarration(),
  };
}
