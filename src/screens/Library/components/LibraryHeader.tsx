import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Banner } from '../../../components/feedback/Banner';
import { ScreenTitle } from '../../../components/layout/ScreenTitle';
import { Typography } from '../../../components/Typography';
import { useFormat } from '../../../hooks/useFormat';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/tokens';
import { LIBRARY_SECTIONS, type LibrarySection } from '../libraryItems';

/** The three German labels must fit in one row on a 360 pt screen. */
const MAX_SECTION_LABEL_SCALE = 1.15;

interface LibraryHeaderProps {
  section: LibrarySection;
  onSelectSection(section: LibrarySection): void;
}

export const LibraryHeader = observer(function LibraryHeader({
  section,
  onSelectSection,
}: LibraryHeaderProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormat();
  const { downloads, network } = useStores();
  return (
    <View style={styles.header}>
      <ScreenTitle variant="display" title={t('common.tabs.library')} />
      {!network.isOnline && (
        <Banner icon="cloud-off-outline" message={t('library.offline')} />
      )}
      <SegmentedControl
        label={t('common.tabs.library')}
        options={LIBRARY_SECTIONS.map((value) => ({
          value,
          label: t(`library.sections.${value}`),
        }))}
        value={section}
        maxScale={MAX_SECTION_LABEL_SCALE}
        onChange={onSelectSection}
      />
      {section === 'downloads' && downloads.items.length > 0 && (
        <Typography variant="caption" color="textMuted">
          {t('library.downloadSummary', {
            count: downloads.items.length,
            size: formatBytes(downloads.totalBytes),
          })}
        </Typography>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingBottom: SPACING.lg },
});
