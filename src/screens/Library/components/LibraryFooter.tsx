import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { ThumbnailAttribution } from '../../../components/map/ThumbnailAttribution';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/tokens';
import type { LibrarySection } from '../libraryItems';

/** The attribution of the map thumbnails, and the next page of walks. */
export const LibraryFooter = observer(function LibraryFooter({
  section,
}: {
  section: LibrarySection;
}) {
  const { t } = useTranslation();
  const { walkHistory } = useStores();
  const { hasMoreWalks, isLoadingMore, loadMoreErrorCode } = walkHistory;
  if (section === 'reports') {
    return null;
  }
  return (
    <View style={styles.footer}>
      <ThumbnailAttribution />
      {section === 'walks' && hasMoreWalks && (
        <>
          {loadMoreErrorCode && (
            <Banner
              tone="accentSoft"
              message={t(`errors.${loadMoreErrorCode}`)}
            />
          )}
          <Button
            variant="muted"
            label={t('library.olderWalks')}
            isBusy={isLoadingMore}
            onPress={() => walkHistory.loadMoreWalks()}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  footer: { gap: SPACING.md },
});
