import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DownloadSheet } from '../../components/download/DownloadSheet';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ListGroupItem } from '../../components/lists/ListGroup';
import { useAction } from '../../hooks/useAction';
import { useRootStore, useStores } from '../../hooks/useStores';
import type { DownloadTarget } from '../../stores/content/manifest';
import { SCREEN_MARGIN, SPACING } from '../../theme/tokens';
import { DownloadRow } from './components/DownloadRow';
import { EmptySection } from './components/EmptySection';
import { LibraryFooter } from './components/LibraryFooter';
import { LibraryHeader } from './components/LibraryHeader';
import { ReportRow } from './components/ReportRow';
import { WalkRow } from './components/WalkRow';
import {
  listLibraryItems,
  type LibraryItem,
  type LibrarySection,
} from './libraryItems';

/** The sections share one list, so that its header keeps the screen reader's focus. */
export const LibraryScreen = observer(function LibraryScreen() {
  const rootStore = useRootStore();
  const stores = useStores();
  const { downloads, network, reports, walkHistory } = stores;
  const [section, setSection] = useState<LibrarySection>('walks');
  const [sheetTarget, setSheetTarget] = useState<DownloadTarget>();
  const refresh = useAction(() => rootStore.refreshFromServer());
  const items = listLibraryItems(stores, section);

  function selectSection(selectedSection: LibrarySection): void {
    setSection(selectedSection);
    if (selectedSection === 'reports' && network.isOnline) {
      // A reviewer may have answered since the last sync.
      reports.refreshFromServer();
    }
  }

  function loadNextPage(): void {
    if (
      section === 'walks' &&
      network.isOnline &&
      !walkHistory.loadMoreErrorCode
    ) {
      walkHistory.loadMoreWalks();
    }
  }

  function renderRow(item: LibraryItem): ReactElement {
    switch (item.section) {
      case 'walks':
        return <WalkRow walk={item.walk} />;
      case 'downloads':
        return (
          <DownloadRow
            download={item.download}
            onOpenSheet={() => setSheetTarget(item.download.target)}
          />
        );
      case 'reports':
        return <ReportRow report={item.report} />;
    }
  }

  return (
    <ScreenFrame>
      <FlashList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={(item) => item.section}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={items.length}>
            {renderRow(item)}
          </ListGroupItem>
        )}
        ListHeaderComponent={
          <LibraryHeader section={section} onSelectSection={selectSection} />
        }
        ListEmptyComponent={<EmptySection section={section} />}
        ListFooterComponent={
          items.length > 0 ? <LibraryFooter section={section} /> : null
        }
        // An item that is added at the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={refresh.isBusy}
        onRefresh={refresh.runAction}
        onEndReached={loadNextPage}
        contentContainerStyle={styles.content}
      />
      <DownloadSheet
        download={sheetTarget && downloads.getDownload(sheetTarget)}
        onClose={() => setSheetTarget(undefined)}
      />
    </ScreenFrame>
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.lg,
  },
});
