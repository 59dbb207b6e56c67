import { joinSentences, type Episode } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../hooks/useStores';
import { Banner } from '../feedback/Banner';
import { Typography } from '../Typography';

/** What Ask or Camera says, with a warning when its audio has failed. */
export const AnswerText = observer(function AnswerText({
  answer,
}: {
  answer: Episode;
}) {
  const { t } = useTranslation();
  const { answerPlayer } = useStores();
  return (
    <>
      <Typography variant="transcript">
        {joinSentences(answer.sentences)}
      </Typography>
      {answerPlayer.failedEpisodeId === answer.id && (
        <Banner
          tone="accentSoft"
          icon="volume-off"
          message={t('ask.audioFailed')}
        />
      )}
    </>
  );
});
