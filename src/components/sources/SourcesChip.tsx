import { partitionSources, type Episode } from '@hereabouts/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/format';
import { Chip } from '../controls/Chip';
import { BottomSheet } from '../sheets/BottomSheet';
import { SourceList } from './SourceList';

interface SourcesChipProps {
  episode: Episode;
  tone?: 'secondary' | 'muted';
}

/** The "Sources · 3" chip and the sheet that it opens. */
export function SourcesChip({
  episode,
  tone = 'secondary',
}: SourcesChipProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { citedSources } = partitionSources(episode);
  return (
    <>
      <Chip
        tone={tone}
        icon="book-open-variant-outline"
        label={joinDetails(t('common.sources'), String(citedSources.length))}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('common.sources')}
        onClose={() => setIsSheetVisible(false)}
      >
        <SourceList episode={episode} />
      </BottomSheet>
    </>
  );
}
