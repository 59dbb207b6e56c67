import type { Episode } from '@hereabouts/contracts';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../hooks/useStores';
import type { IconName } from '../Icon';

interface AnswerAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** Play or Pause; absent without `answer`. The caller must be an `observer`. */
export function useAnswerAction(
  answer: Episode | null | undefined,
): AnswerAction | undefined {
  const { t } = useTranslation();
  const { answerPlayer } = useStores();
  if (!answer) {
    return undefined;
  }
  return answerPlayer.episodeId === answer.id
    ? {
        icon: 'pause',
        label: t('common.pause'),
        onPress: () => answerPlayer.pauseAnswer(),
      }
    : {
        icon: 'play-outline',
        label: t('common.play'),
        onPress: () => answerPlayer.playAnswer(answer),
      };
}
