import type { Episode } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { AnswerText } from '../../../components/answer/AnswerText';
import { useAnswerAction } from '../../../components/answer/useAnswerAction';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import { Banner } from '../../../components/feedback/Banner';
import { SkeletonText } from '../../../components/feedback/SkeletonText';
import { IconLabel } from '../../../components/IconLabel';
import { Card } from '../../../components/lists/Card';
import { SourcesChip } from '../../../components/sources/SourcesChip';
import { Typography } from '../../../components/Typography';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import type { AskStore } from '../../../stores/questions/AskStore';
import { useIsStacked } from '../../../theme/textScale';

/** The pending, failed or selected question, with its answer. */
export const QuestionCard = observer(function QuestionCard({
  ask,
}: {
  ask: AskStore;
}) {
  const { t } = useTranslation();
  const { places } = useStores();
  const place =
    ask.selectedQuestion && places.getPlace(ask.selectedQuestion.placeId);
  useAnnouncement(ask.request.isPending ? t('ask.waiting') : undefined);

  if (!ask.displayedQuestionText) {
    return null;
  }
  return (
    <Card isPadded>
      {place && place.id !== ask.place?.id && (
        <IconLabel
          icon="map-marker-outline"
          label={place.name}
          color="textMuted"
        />
      )}
      <Typography role="heading" variant="itemTitle">
        {ask.displayedQuestionText}
      </Typography>
      <QuestionOutcome ask={ask} />
    </Card>
  );
});

const QuestionOutcome = observer(function QuestionOutcome({
  ask,
}: {
  ask: AskStore;
}) {
  const { t } = useTranslation();
  const { episodes } = useStores();
  const { errorCode, isPending } = ask.request;
  const answerId = ask.selectedQuestion?.answerEpisodeId;

  if (isPending) {
    return (
      <>
        <IconLabel icon="book-search-outline" label={t('ask.waiting')} />
        <SkeletonText />
      </>
    );
  }
  if (errorCode) {
    return (
      <Banner
        tone="danger"
        message={t(`errors.${errorCode}`)}
        action={{
          label: t('common.retry'),
          onPress: () => ask.retryQuestion(),
        }}
      />
    );
  }
  if (!answerId) {
    return (
      <>
        <Banner icon="book-search-outline" message={t('ask.noAnswer')} />
        <Typography color="textMuted">{t('ask.noAnswerHint')}</Typography>
      </>
    );
  }
  if (episodes.isRemoved(answerId)) {
    return <Banner message={t('errors.notFound')} />;
  }
  const answer = episodes.getEpisodeById(answerId);
  return answer ? <Answer ask={ask} answer={answer} /> : <SkeletonText />;
});

const Answer = observer(function Answer({
  ask,
  answer,
}: {
  ask: AskStore;
  answer: Episode;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const answerAction = useAnswerAction(answer);
  // Large text would push Pause off the screen.
  const areControlsFirst = useIsStacked();
  return (
    <>
      {!areControlsFirst && <AnswerText answer={answer} />}
      <ChipGroup>
        {answerAction && (
          <Chip
            tone={ask.isQuestionInProgress ? 'muted' : 'accent'}
            isDisabled={ask.dictation.isListening}
            {...answerAction}
          />
        )}
        <SourcesChip episode={answer} />
        <Chip
          label={t('player.report')}
          onPress={() =>
            navigation.navigate('Report', { episodeId: answer.id })
          }
        />
      </ChipGroup>
      {areControlsFirst && <AnswerText answer={answer} />}
    </>
  );
});
