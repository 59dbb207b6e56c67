import { z } from 'zod';
import type { ContentContext } from '../../content/contentStores';
import {
  downloadRequestSchema,
  type DownloadRequest,
} from '../../content/manifest';
import type { RouteStore } from '../RouteStore';

export type DownloadContext = ContentContext & { routes: RouteStore };

/** A download that has not finished. */
export const downloadJobSchema = z.object({
  request: downloadRequestSchema,
  /** Fetches only the missing files of the finished download. */
  isRepair: z.boolean(),
  /** The user chose "Download now". */
  allowsMobileData: z.boolean(),
  failure: z.enum(['storageFull', 'interrupted']).optional(),
});
export type DownloadJob = z.infer<typeof downloadJobSchema>;

/** Applies the current language and the target's current name and stops. */
export function getCurrentRequest(
  { places, preferences, routes }: DownloadContext,
  request: DownloadRequest,
): DownloadRequest {
  const { target, colorScheme, requestedAt } = request;
  const route =
    target.type === 'route' ? routes.getRoute(target.id) : undefined;
  const { stopPlaceIds, pathPolyline } = route ?? request;
  return {
    target,
    title: (route ?? places.getPlace(target.id))?.name ?? request.title,
    language: preferences.values.language,
    colorScheme,
    stopPlaceIds,
    pathPolyline,
    requestedAt,
  };
}

/** What keeps a queued job from running, apart from the jobs before it. */
export function getWaitReason(
  { network, preferences }: DownloadContext,
  job: DownloadJob,
): 'connection' | 'wifi' | undefined {
  if (!network.isOnline) {
    return 'connection';
  }
  return job.allowsMobileData || preferences.canAutoDownload
    ? undefined
    : 'wifi';
}
