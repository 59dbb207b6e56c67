import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { SkeletonList } from '../../components/feedback/SkeletonList';
import { TabScreen } from '../../components/layout/TabScreen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { SavedList } from './components/SavedList';

export const SavedScreen = observer(function SavedScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { savedPlaces } = useStores();
  const { firstLoad, items } = savedPlaces;
  const title = t('common.tabs.saved');

  if (items.length > 0) {
    return (
      <TabScreen
        title={title}
        subtitle={t('common.placeCount', { count: items.length })}
        isScrollable={false}
      >
        <SavedList />
      </TabScreen>
    );
  }
  return (
    <TabScreen title={title}>
      {firstLoad.status === 'pending' && <SkeletonList rowCount={4} />}
      {firstLoad.status === 'failed' && (
        <ErrorState
          errorCode={firstLoad.errorCode}
          onRetry={() => savedPlaces.refreshFromServer()}
        />
      )}
      {firstLoad.status === 'ready' && (
        <EmptyState
          icon="bookmark-outline"
          title={t('saved.emptyTitle')}
          message={t('saved.emptyMessage')}
        >
          <Button
            variant="muted"
            icon="map-outline"
            label={t('saved.openMap')}
            onPress={() => navigation.navigate('Map')}
          />
        </EmptyState>
      )}
    </TabScreen>
  );
});
