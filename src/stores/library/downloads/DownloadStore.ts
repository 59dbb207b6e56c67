import {
  getSum,
  type ApiResponse,
  type ColorScheme,
  type Place,
  type Position,
  type Route,
} from '@hereabouts/contracts';
import { makeAutoObservable, reaction, runInAction } from 'mobx';
import type { Unsubscribe } from '../../../services/system';
import { runInBackground } from '../../backgroundTask';
import {
  downloadRequestSchema,
  listAudioUrls,
  listPhotoUrls,
  type DownloadRequest,
  type DownloadTarget,
  type Manifest,
} from '../../content/manifest';
import { getTimestamp, sortNewestFirst } from '../timestamps';
import { describeDownload, type Download } from './describeDownload';
import type { DownloadContext, DownloadJob } from './downloadJob';
import { DownloadQueue } from './DownloadQueue';
import {
  listDownloadedPlaces,
  removeDuplicatePlaces,
} from './listDownloadedPlaces';

/** The places and routes that the user has downloaded or asked to download. */
export class DownloadStore {
  /** The size of the finished downloads, in which a shared file counts once. */
  totalBytes = 0;
  private readonly queue: DownloadQueue;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly context: DownloadContext) {
    this.queue = new DownloadQueue(context);
    makeAutoObservable<this, 'context' | 'subscriptions'>(this, {
      context: false,
      subscriptions: false,
    });
    // The Library shows a place's photo before its download has finished.
    context.places.references.addSource(() =>
      this.queue.jobs.flatMap(({ request }) => request.stopPlaceIds),
    );
  }

  /** Newest first. */
  get items(): Download[] {
    const requests = [
      ...this.queue.jobs.map(({ request }) => request),
      ...this.context.manifests.items.filter(
        ({ target }) => !this.queue.getJob(target),
      ),
    ];
    return sortNewestFirst(requests, ({ requestedAt }) => requestedAt).map(
      (request) => describeDownload(this.context, this.queue, request),
    );
  }

  /** Every downloaded place, without areas. */
  get places(): Place[] {
    const { items } = this.context.manifests;
    return removeDuplicatePlaces(items.flatMap(({ places }) => places));
  }

  /** The offline counterpart of the callable with this name. */
  listNearbyPlaces(position: Position): ApiResponse<'listNearbyPlaces'> {
    return listDownloadedPlaces(this.context.manifests.items, position);
  }

  getDownload(target: DownloadTarget): Download | undefined {
    const request =
      this.queue.getJob(target)?.request ??
      this.context.manifests.getManifest(target);
    return request && describeDownload(this.context, this.queue, request);
  }

  async start(): Promise<void> {
    const { manifests, routes, services } = this.context;
    await this.queue.start();
    this.subscriptions = [
      reaction(
        () => manifests.items,
        () => runInBackground(this.measureTotalBytes(), services),
        { fireImmediately: true },
      ),
      reaction(
        () => this.listIncompleteManifests(),
        (incompleteManifests) =>
          incompleteManifests.forEach((manifest) =>
            this.enqueueRepair(manifest),
          ),
        { fireImmediately: true },
      ),
      reaction(
        () => routes.items,
        (_, previousRoutes) =>
          previousRoutes
            .filter(({ id }) => !routes.getRoute(id))
            .forEach(({ id }) => this.deleteDownload({ type: 'route', id })),
      ),
    ];
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.queue.stop();
  }

  /** Fetches the photos that finished downloads lack, without changing their state. */
  async refreshFromServer(): Promise<void> {
    const { manifests, media, preferences } = this.context;
    const missingUrls = manifests.items
      .flatMap(listPhotoUrls)
      .filter((url) => !media.hasFile(url));
    for (const url of missingUrls) {
      if (preferences.canAutoDownload) {
        await media.loadFile(url).catch(() => undefined);
      }
    }
  }

  downloadPlace(place: Place, colorScheme: ColorScheme): Promise<void> {
    this.context.places.addMissingPlaces([place]);
    return this.enqueueDownload({
      target: { type: 'place', id: place.id },
      title: place.name,
      colorScheme,
      stopPlaceIds: [place.id],
      pathPolyline: '',
    });
  }

  downloadRoute(route: Route, colorScheme: ColorScheme): Promise<void> {
    return this.enqueueDownload({
      target: { type: 'route', id: route.id },
      title: route.name,
      colorScheme,
      stopPlaceIds: route.stopPlaceIds,
      pathPolyline: route.pathPolyline,
    });
  }

  /** The finished version stays playable until the update is complete. */
  async updateDownload(
    target: DownloadTarget,
    colorScheme: ColorScheme,
  ): Promise<void> {
    const download = this.getDownload(target);
    if (download) {
      const request = downloadRequestSchema.parse(download);
      await this.enqueueDownload({ ...request, colorScheme });
    }
  }

  /** "Download now": lets this download use mobile data. */
  allowMobileData(target: DownloadTarget): Promise<void> {
    return this.updateJob(target, { allowsMobileData: true });
  }

  retryDownload(target: DownloadTarget): Promise<void> {
    return this.updateJob(target, { failure: undefined });
  }

  /** Cancelling an update keeps the finished version. */
  async cancelDownload(target: DownloadTarget): Promise<void> {
    await this.queue.deleteJob(target);
    this.queue.deleteUnusedFiles(undefined);
  }

  async deleteDownload(target: DownloadTarget): Promise<void> {
    if (!this.getDownload(target)) {
      return;
    }
    const { manifests } = this.context;
    const manifest = manifests.getManifest(target);
    await Promise.all([
      this.queue.deleteJob(target),
      manifests.deleteManifest(target),
    ]);
    this.queue.deleteUnusedFiles(manifest);
  }

  private enqueueDownload(
    request: Omit<DownloadRequest, 'language' | 'requestedAt'>,
  ): Promise<void> {
    const { preferences, services } = this.context;
    return this.queue.saveJob({
      request: {
        ...request,
        language: preferences.values.language,
        requestedAt: getTimestamp(services.clock),
      },
      isRepair: false,
      allowsMobileData: false,
    });
  }

  private async updateJob(
    target: DownloadTarget,
    changes: Partial<DownloadJob>,
  ): Promise<void> {
    const job = this.queue.getJob(target);
    if (job) {
      await this.queue.saveJob({ ...job, ...changes });
    }
  }

  private async measureTotalBytes(): Promise<void> {
    const { manifests, media, tiles } = this.context;
    const tileSizes = await tiles.readTileSizes();
    runInAction(() => {
      this.totalBytes = getSum([
        ...[...manifests.mediaUrls].map((url) => media.getSizeBytes(url) ?? 0),
        ...[...manifests.tileKeys].map((key) => tileSizes.get(key) ?? 0),
      ]);
    });
  }

  /** A reviewer's correction replaces the text at once and leaves its audio missing. */
  private listIncompleteManifests(): Manifest[] {
    const { manifests, media } = this.context;
    return manifests.items.filter((manifest) =>
      listAudioUrls(manifest).some((url) => !media.hasFile(url)),
    );
  }

  private enqueueRepair(manifest: Manifest): void {
    if (!this.queue.getJob(manifest.target)) {
      this.queue.saveJob({
        request: downloadRequestSchema.parse(manifest),
        isRepair: true,
        allowsMobileData: false,
      });
    }
  }
}
