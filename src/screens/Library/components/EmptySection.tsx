import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { SkeletonList } from '../../../components/feedback/SkeletonList';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import type { LibrarySection } from '../libraryItems';

const SECTION_ICONS = {
  walks: 'walk',
  downloads: 'tray-arrow-down',
  reports: 'flag-outline',
} as const;

/** A section without rows: loading, failed to load, or empty. */
export const EmptySection = observer(function EmptySection({
  section,
}: {
  section: LibrarySection;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { reports, walkHistory } = useStores();
  const syncedStore = { walks: walkHistory, downloads: undefined, reports }[
    section
  ];

  if (syncedStore?.firstLoad.status === 'pending') {
    return <SkeletonList rowCount={4} />;
  }
  if (syncedStore?.firstLoad.status === 'failed') {
    return (
      <ErrorState
        errorCode={syncedStore.firstLoad.errorCode}
        onRetry={() => syncedStore.refreshFromServer()}
      />
    );
  }
  return (
    <EmptyState
      icon={SECTION_ICONS[section]}
      title={t(`library.empty.${section}.title`)}
      message={t(`library.empty.${section}.message`)}
    >
      {section !== 'reports' && (
        <Button
          variant="muted"
          label={t(`library.empty.${section}.action`)}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: section === 'walks' ? 'Home' : 'Routes',
            })
          }
        />
      )}
    </EmptyState>
  );
});
