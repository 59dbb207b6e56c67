import type { Place } from '@hereabouts/contracts';
import type { TFunction } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../hooks/useStores';
import type { DownloadTarget } from '../../stores/content/manifest';
import type { Download } from '../../stores/library/downloads/describeDownload';
import { useAppColorScheme } from '../../theme/usePalette';
import { IconAction, type IconActionProps } from '../controls/IconAction';
import { DownloadSheet } from './DownloadSheet';
import { getDownloadedFraction } from './downloadStatus';

function getAppearance(
  download: Download | undefined,
  t: TFunction,
): Pick<IconActionProps, 'icon' | 'label' | 'color'> {
  switch (download?.state) {
    case undefined:
      return { icon: 'tray-arrow-down', label: t('downloads.download') };
    case 'queued':
      return { icon: 'clock-outline', label: t('downloads.waiting') };
    case 'downloading':
      return {
        icon: 'progress-download',
        label: t('downloads.percentage', {
          value: Math.floor(getDownloadedFraction(download) * 100),
        }),
      };
    case 'ready':
      return download.isOutdated
        ? { icon: 'update', label: t('downloads.update'), color: 'accentText' }
        : {
            icon: 'check-circle',
            label: t('downloads.status.ready'),
            color: 'onSecondary',
          };
    case 'failed':
      return {
        icon: 'alert-circle-outline',
        label: t('downloads.stopped'),
        color: 'danger',
      };
  }
}

interface DownloadActionProps extends Pick<
  IconActionProps,
  'isFilled' | 'isInline' | 'style'
> {
  place: Place;
}

/** Starts a place's download. Afterwards it shows the state and opens `DownloadSheet`. */
export const DownloadAction = observer(function DownloadAction({
  place,
  ...layoutProps
}: DownloadActionProps): ReactElement {
  const { t } = useTranslation();
  const { downloads } = useStores();
  const colorScheme = useAppColorScheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const target: DownloadTarget = { type: 'place', id: place.id };
  const download = downloads.getDownload(target);

  function startDownload(): void {
    downloads.downloadPlace(place, colorScheme);
    // The sheet explains why the download does not begin.
    setIsSheetVisible(downloads.getDownload(target)?.waitingFor !== undefined);
  }

  return (
    <>
      <IconAction
        {...layoutProps}
        {...getAppearance(download, t)}
        onPress={download ? () => setIsSheetVisible(true) : startDownload}
      />
      <DownloadSheet
        download={isSheetVisible ? download : undefined}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
});
