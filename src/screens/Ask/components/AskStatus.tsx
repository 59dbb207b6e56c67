import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { useStores } from '../../../hooks/useStores';
import type { AskStore } from '../../../stores/questions/AskStore';
import { useIsStacked } from '../../../theme/textScale';
import { SPACING } from '../../../theme/tokens';

/** The open microphone, the reason why nothing can be asked, or an introduction. */
export const AskStatus = observer(function AskStatus({
  ask,
}: {
  ask: AskStore;
}) {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const { network, questions } = useStores();
  const hasQuestions =
    ask.displayedQuestionText !== undefined || questions.history.length > 0;

  function renderStatus(): ReactElement | null {
    if (ask.dictation.isListening) {
      // Not announced, because the recogniser would hear the screen reader.
      return (
        <EmptyState
          icon="microphone"
          tone="accentSoft"
          title={t('ask.dictation.listening')}
          message={t('ask.dictation.listeningHint')}
          isCompact={hasQuestions}
        />
      );
    }
    if (!network.isOnline) {
      return (
        <ErrorState
          errorCode="offline"
          message={t('ask.offline')}
          isCompact={hasQuestions}
        />
      );
    }
    if (!ask.place) {
      return (
        <EmptyState
          icon="map-marker-question-outline"
          title={t('ask.noPlace.title')}
          message={t('ask.noPlace.message')}
          isCompact={hasQuestions}
        />
      );
    }
    return hasQuestions ? null : (
      <EmptyState
        icon="chat-question-outline"
        title={t('ask.intro.title')}
        message={t('ask.intro.message')}
        isCompact
      />
    );
  }

  const status = renderStatus();
  return (
    status && (
      <View style={!hasQuestions && !isStacked && styles.padded}>{status}</View>
    )
  );
});

const styles = StyleSheet.create({ padded: { paddingTop: 2 * SPACING.xl } });
