import { compareShallow } from 'mobx';
import type { DownloadRequest } from '../../content/manifest';
import {
  getCurrentRequest,
  getWaitReason,
  type DownloadContext,
  type DownloadJob,
} from './downloadJob';
import type { DownloadQueue } from './DownloadQueue';
import type { DownloadProgress } from './DownloadTransfer';

interface DownloadStatus {
  state: 'queued' | 'downloading' | 'ready' | 'failed';
  /** While `queued`. Absent when only another download is ahead. */
  waitingFor?: 'connection' | 'wifi';
  /** While `downloading`, once the server has prepared the episodes. */
  progress?: DownloadProgress;
  /** While `failed`. */
  failure?: DownloadJob['failure'];
}

/** A download as screens show it. During an update, `state` is the update's. */
export interface Download extends DownloadRequest, DownloadStatus {
  /** A finished version is on the phone, whatever `state` is. */
  isPlayable: boolean;
  /** The finished version has another language, other stops or another line. */
  isOutdated: boolean;
  /** The size of the finished version, or 0. */
  sizeBytes: number;
}

function getStatus(
  context: DownloadContext,
  queue: DownloadQueue,
  job: DownloadJob | undefined,
): DownloadStatus {
  if (!job) {
    return { state: 'ready' };
  }
  if (job.failure) {
    return { state: 'failed', failure: job.failure };
  }
  const transfer = queue.getTransfer(job);
  return transfer
    ? { state: 'downloading', progress: transfer.progress }
    : { state: 'queued', waitingFor: getWaitReason(context, job) };
}

function hasSameContent(
  left: DownloadRequest,
  right: DownloadRequest,
): boolean {
  return (
    left.language === right.language &&
    left.pathPolyline === right.pathPolyline &&
    compareShallow(left.stopPlaceIds, right.stopPlaceIds)
  );
}

export function describeDownload(
  context: DownloadContext,
  queue: DownloadQueue,
  request: DownloadRequest,
): Download {
  const manifest = context.manifests.getManifest(request.target);
  const current = getCurrentRequest(context, request);
  return {
    ...current,
    ...getStatus(context, queue, queue.getJob(request.target)),
    language: (manifest ?? current).language,
    isPlayable: manifest !== undefined,
    isOutdated: manifest !== undefined && !hasSameContent(manifest, current),
    sizeBytes: manifest?.sizeBytes ?? 0,
  };
}
