import type { WalkSession } from '@hereabouts/contracts';
import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { SkeletonText } from '../../../components/feedback/SkeletonText';
import { NameTitle } from '../../../components/layout/NameTitle';
import { Card } from '../../../components/lists/Card';
import { useFormat } from '../../../hooks/useFormat';
import { useRequest } from '../../../hooks/useRequest';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/tokens';
import { PlayedEpisode } from './PlayedEpisode';
import { ShareControls } from './ShareControls';
import { WalkOverview } from './WalkOverview';

export const WalkContent = observer(function WalkContent({
  walk,
}: {
  walk: WalkSession;
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { formatDateTime } = useFormat();
  const { episodes, walkHistory } = useStores();
  const { errorCode, retryRequest } = useRequest(
    useCallback(() => walkHistory.loadWalkContent(walk), [walk, walkHistory]),
  );
  const loadedIds = walk.playedEpisodeIds.filter(
    (id) => episodes.getEpisodeById(id) || episodes.isRemoved(id),
  );

  function renderFooter(): ReactElement | null {
    if (walk.playedEpisodeIds.length === 0) {
      return (
        <EmptyState
          isCompact
          icon="headphones"
          title={t('library.walk.emptyTitle')}
          message={t('library.walk.emptyMessage')}
        />
      );
    }
    if (loadedIds.length === walk.playedEpisodeIds.length) {
      return null;
    }
    return errorCode ? (
      <ErrorState isCompact errorCode={errorCode} onRetry={retryRequest} />
    ) : (
      <Card isPadded>
        <SkeletonText lineCount={6} />
      </Card>
    );
  }

  return (
    <FlashList
      data={loadedIds}
      keyExtractor={(episodeId) => episodeId}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <PlayedEpisode episodeId={item} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <NameTitle
            title={walk.title ?? t('sync.untitledWalk')}
            subtitle={formatDateTime(walk.startedAt)}
          />
          <WalkOverview walk={walk} />
          <ShareControls walk={walk} />
        </View>
      }
      ListFooterComponent={renderFooter()}
      // The header must stay in view when the transcripts arrive or it grows.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.sm }}
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingBottom: SPACING.lg },
  item: { paddingBottom: SPACING.md },
});
