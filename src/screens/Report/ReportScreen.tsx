import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/feedback/ErrorState';
import { SkeletonText } from '../../components/feedback/SkeletonText';
import { StackScreen } from '../../components/layout/StackScreen';
import { useRequest } from '../../hooks/useRequest';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/types';
import { ReportConfirmation } from './components/ReportConfirmation';
import { ReportForm } from './components/ReportForm';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { episodeId, sentenceIndex } = route.params;
  const { t } = useTranslation();
  const { episodes } = useStores();
  const [isSubmitted, setIsSubmitted] = useState(false);
  // A snapshot, so that a correction cannot change the selected sentences.
  const { data, isLoading, errorCode, retryRequest } = useRequest(
    useCallback(
      () => episodes.loadEpisodesById([episodeId]),
      [episodeId, episodes],
    ),
  );
  const episode = data?.at(0);

  if (isSubmitted) {
    return <ReportConfirmation />;
  }
  if (episode) {
    return (
      <ReportForm
        episode={episode}
        // `sentenceIndex` does not apply to a corrected version.
        initialSentenceIndex={
          episode.id === episodeId ? sentenceIndex : undefined
        }
        onSubmitted={() => setIsSubmitted(true)}
      />
    );
  }
  return (
    <StackScreen title={t('report.title')} backLink="cancel">
      {isLoading ? (
        <SkeletonText lineCount={8} />
      ) : (
        <ErrorState
          errorCode={errorCode ?? 'notFound'}
          onRetry={errorCode && retryRequest}
        />
      )}
    </StackScreen>
  );
}
