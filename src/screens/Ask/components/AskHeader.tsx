import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenTitle } from '../../../components/layout/ScreenTitle';
import { PlaceThumbnail } from '../../../components/place/PlaceThumbnail';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import type { AskStore } from '../../../stores/questions/AskStore';
import { SPACING } from '../../../theme/tokens';
import { AskStatus } from './AskStatus';
import { DictationBanner } from './DictationBanner';
import { QuestionCard } from './QuestionCard';
import { QuestionField } from './QuestionField';
import { SuggestedQuestions } from './SuggestedQuestions';

/** Everything above the rows of the history. */
export const AskHeader = observer(function AskHeader({
  ask,
}: {
  ask: AskStore;
}) {
  const { t } = useTranslation();
  const { network, walk } = useStores();
  const { place } = ask;
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <ScreenTitle title={t('ask.title')} />
        {place && (
          <View style={styles.place}>
            <PlaceThumbnail place={place} size={32} isRound />
            <Typography color="textMuted" style={styles.placeName}>
              {place.name}
            </Typography>
          </View>
        )}
      </View>
      {place && (network.isOnline || ask.isQuestionInProgress) && (
        <>
          <QuestionField ask={ask} />
          <DictationBanner dictation={ask.dictation} />
        </>
      )}
      {place && network.isOnline && (
        <SuggestedQuestions ask={ask} placeId={place.id} />
      )}
      <AskStatus ask={ask} />
      <QuestionCard ask={ask} />
      {ask.earlierQuestions.length > 0 && (
        <Typography variant="heading" style={styles.historyTitle}>
          {t(walk.isActive ? 'ask.walkHistory' : 'ask.history')}
        </Typography>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  title: { gap: SPACING.sm },
  place: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  placeName: { flex: 1 },
  historyTitle: { marginVertical: SPACING.sm },
});
