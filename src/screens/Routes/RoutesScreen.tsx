import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { SkeletonList } from '../../components/feedback/SkeletonList';
import { TabScreen } from '../../components/layout/TabScreen';
import { ThumbnailAttribution } from '../../components/map/ThumbnailAttribution';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/tokens';
import { RouteCard } from './components/RouteCard';

export const RoutesScreen = observer(function RoutesScreen() {
  const { t } = useTranslation();
  const { routes } = useStores();
  const { firstLoad, items } = routes;
  const title = t('common.tabs.routes');

  if (items.length > 0) {
    return (
      <TabScreen title={title} isScrollable={false}>
        <FlashList
          data={items}
          keyExtractor={({ id }) => id}
          // A new route at the top must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
          ListHeaderComponent={CreateRouteButtons}
          ListFooterComponent={ThumbnailAttribution}
          renderItem={({ item }) => <RouteCard route={item} />}
        />
      </TabScreen>
    );
  }
  return (
    <TabScreen title={title}>
      <CreateRouteButtons />
      {firstLoad.status === 'pending' && <SkeletonList />}
      {firstLoad.status === 'failed' && (
        <ErrorState
          isCompact
          errorCode={firstLoad.errorCode}
          onRetry={() => routes.refreshFromServer()}
        />
      )}
      {firstLoad.status === 'ready' && (
        <EmptyState
          icon="map-marker-path"
          title={t('routes.emptyTitle')}
          message={t('routes.emptyMessage')}
        />
      )}
    </TabScreen>
  );
});

function CreateRouteButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ButtonRow>
      <Button
        icon="creation-outline"
        label={t('routes.suggest.title')}
        onPress={() => navigation.navigate('SuggestRoute')}
      />
      <Button
        variant="muted"
        icon="plus"
        label={t('routes.new')}
        onPress={() => navigation.navigate('RouteEditor')}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.lg } });
