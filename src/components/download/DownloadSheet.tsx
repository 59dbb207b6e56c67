import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../hooks/useStores';
import type { Download } from '../../stores/library/downloads/describeDownload';
import { Button } from '../controls/Button';
import { BottomSheet } from '../sheets/BottomSheet';
import { DownloadStatusLine } from './DownloadStatusLine';
import { useRecoveryAction } from './useRecoveryAction';

interface DownloadSheetProps {
  /** The sheet is visible while this is defined. */
  download: Download | undefined;
  onClose(): void;
}

/** A download's state with all of its actions. */
export function DownloadSheet({
  download,
  onClose,
}: DownloadSheetProps): ReactElement {
  const { t } = useTranslation();
  const { downloads } = useStores();
  const recoveryAction = useRecoveryAction(download);
  const isFinished = download?.state === 'ready';

  function discardDownload({ target }: Download): Promise<void> {
    onClose();
    return isFinished
      ? downloads.deleteDownload(target)
      : downloads.cancelDownload(target);
  }

  return (
    <BottomSheet
      isVisible={download !== undefined}
      title={download?.title ?? ''}
      onClose={onClose}
      footer={
        download && (
          <>
            {recoveryAction && <Button {...recoveryAction} />}
            <Button
              variant="danger"
              label={isFinished ? t('downloads.delete') : t('downloads.cancel')}
              onPress={() => discardDownload(download)}
            />
            <Button
              variant="muted"
              label={t('common.close')}
              onPress={onClose}
            />
          </>
        )
      }
    >
      {download && <DownloadStatusLine download={download} />}
    </BottomSheet>
  );
}
