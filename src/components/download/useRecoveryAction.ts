import { useTranslation } from 'react-i18next';
import { useStores } from '../../hooks/useStores';
import type { Download } from '../../stores/library/downloads/describeDownload';
import { useAppColorScheme } from '../../theme/usePalette';
import type { IconActionProps } from '../controls/IconAction';
import { getDownloadStatus } from './downloadStatus';

/** The action that resolves a waiting, failed or outdated download. */
export function useRecoveryAction(
  download: Download | undefined,
): Pick<IconActionProps, 'icon' | 'label' | 'onPress'> | undefined {
  const { t } = useTranslation();
  const { downloads } = useStores();
  const colorScheme = useAppColorScheme();
  if (!download) {
    return undefined;
  }
  const { target } = download;
  switch (getDownloadStatus(download)) {
    case 'wifi':
      return {
        icon: 'tray-arrow-down',
        label: t('downloads.downloadNow'),
        onPress: () => downloads.allowMobileData(target),
      };
    case 'interrupted':
    case 'storageFull':
      return {
        icon: 'refresh',
        label: t('downloads.retry'),
        onPress: () => downloads.retryDownload(target),
      };
    case 'outdated':
      return {
        icon: 'update',
        label: t('downloads.update'),
        onPress: () => downloads.updateDownload(target, colorScheme),
      };
    default:
      return undefined;
  }
}
