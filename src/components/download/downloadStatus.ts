import type { Download } from '../../stores/library/downloads/describeDownload';

/** One name for each case that has its own text. */
export type DownloadStatus =
  | 'queued'
  | 'connection'
  | 'wifi'
  | 'preparing'
  | 'downloading'
  | 'ready'
  | 'outdated'
  | 'interrupted'
  | 'storageFull';

export function getDownloadStatus(download: Download): DownloadStatus {
  switch (download.state) {
    case 'queued':
      return download.waitingFor ?? 'queued';
    case 'downloading':
      return download.progress ? 'downloading' : 'preparing';
    case 'ready':
      return download.isOutdated ? 'outdated' : 'ready';
    case 'failed':
      return download.failure ?? 'interrupted';
  }
}

export function getDownloadedFraction({ progress }: Download): number {
  return progress?.totalBytes
    ? progress.downloadedBytes / progress.totalBytes
    : 0;
}
