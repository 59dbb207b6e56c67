import type { Question } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useAnswerAction } from '../../../components/answer/useAnswerAction';
import { PlaceRow } from '../../../components/place/PlaceRow';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import { joinDetails } from '../../../i18n/format';

interface HistoryRowProps {
  question: Question;
  isPlayDisabled: boolean;
  onPress(): void;
}

export const HistoryRow = observer(function HistoryRow({
  question,
  isPlayDisabled,
  onPress,
}: HistoryRowProps) {
  const { t } = useTranslation();
  const { answerPlayer, episodes, places } = useStores();
  const { answerEpisodeId, placeId, text } = question;
  const place = places.getPlace(placeId);
  const answer = answerEpisodeId
    ? episodes.getEpisodeById(answerEpisodeId)
    : undefined;
  const answerAction = useAnswerAction(answer);
  return (
    <PlaceRow
      place={place}
      title={text}
      subtitle={joinDetails(place?.name, !answerEpisodeId && t('ask.noAnswer'))}
      onPress={onPress}
      action={
        answerAction && {
          ...answerAction,
          accessibilityLabel: `${answerAction.label}: ${text}`,
          color: 'accentText',
          isDisabled: isPlayDisabled,
        }
      }
    >
      {answer && answerPlayer.failedEpisodeId === answer.id && (
        <Typography role="alert" variant="caption" color="danger">
          {t('ask.audioFailed')}
        </Typography>
      )}
    </PlaceRow>
  );
});
