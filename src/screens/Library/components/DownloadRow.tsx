import { LANGUAGE_NAMES } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconActionProps } from '../../../components/controls/IconAction';
import { getDownloadStatus } from '../../../components/download/downloadStatus';
import { DownloadStatusLine } from '../../../components/download/DownloadStatusLine';
import { useRecoveryAction } from '../../../components/download/useRecoveryAction';
import { ListRow } from '../../../components/lists/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useStores } from '../../../hooks/useStores';
import { joinDetails } from '../../../i18n/format';
import type { Download } from '../../../stores/library/downloads/describeDownload';
import { PathThumbnail } from './PathThumbnail';

interface DownloadRowProps {
  download: Download;
  /** `DownloadSheet` confirms a deletion, and has the actions that the row lacks. */
  onOpenSheet(): void;
}

export function DownloadRow({
  download,
  onOpenSheet,
}: DownloadRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatBytes } = useFormat();
  const { downloads } = useStores();
  const recoveryAction = useRecoveryAction(download);
  const { isPlayable, language, sizeBytes, state, target, title } = download;
  const isUpToDate = getDownloadStatus(download) === 'ready';
  const removalAction: IconActionProps =
    state === 'ready'
      ? {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          onPress: onOpenSheet,
        }
      : {
          icon: 'close',
          label: t('common.cancel'),
          onPress: () => downloads.cancelDownload(target),
        };
  const action = recoveryAction ?? removalAction;
  const details = joinDetails(
    t(`library.downloadType.${target.type}`),
    LANGUAGE_NAMES[language],
    formatBytes(sizeBytes),
  );

  function openTarget(): void {
    if (target.type === 'route') {
      navigation.navigate('RouteDetail', { routeId: target.id });
    } else {
      navigation.navigate('PlaceDetail', { placeId: target.id });
    }
  }

  return (
    <ListRow
      title={title}
      subtitle={isPlayable ? details : undefined}
      leading={
        <PathThumbnail
          pathPolyline={download.pathPolyline}
          fallbackPlaceId={download.stopPlaceIds.at(0)}
        />
      }
      action={{
        ...action,
        accessibilityLabel: `${action.label}: ${title}`,
        color: recoveryAction && 'accentText',
      }}
      onPress={isUpToDate ? openTarget : onOpenSheet}
    >
      {!isUpToDate && <DownloadStatusLine download={download} />}
    </ListRow>
  );
}
