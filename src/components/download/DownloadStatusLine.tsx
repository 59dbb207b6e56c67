import { getMegabytes } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/format';
import type { Download } from '../../stores/library/downloads/describeDownload';
import { ProgressBar } from '../feedback/ProgressBar';
import { IconLabel } from '../IconLabel';
import { Typography } from '../Typography';
import { getDownloadedFraction, getDownloadStatus } from './downloadStatus';

/** A download's state in words, with a progress bar while it runs. */
export function DownloadStatusLine({
  download,
}: {
  download: Download;
}): ReactElement {
  const { t } = useTranslation();
  const { formatBytes, formatNumber } = useFormat();
  const { progress, sizeBytes, state } = download;
  const status = getDownloadStatus(download);
  const statusText = t(`downloads.status.${status}`);

  if (status === 'ready') {
    return (
      <IconLabel
        icon="check-circle-outline"
        color="onSecondary"
        label={joinDetails(statusText, formatBytes(sizeBytes))}
      />
    );
  }
  const progressText =
    progress &&
    t('downloads.progress', {
      downloaded: formatNumber(getMegabytes(progress.downloadedBytes)),
      total: formatBytes(progress.totalBytes),
    });
  return (
    <View style={styles.line}>
      <Typography
        variant="caption"
        color={state === 'failed' ? 'danger' : 'textMuted'}
      >
        {joinDetails(statusText, progressText)}
      </Typography>
      {state === 'downloading' && (
        <ProgressBar
          label={statusText}
          fraction={getDownloadedFraction(download)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { gap: 6 } });
