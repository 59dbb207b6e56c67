import {
  makeAutoObservable,
  observableRef,
  observableShallow,
  reaction,
  runInAction,
} from 'mobx';
import pLimit from 'p-limit';
import type { Unsubscribe } from '../../../services/system';
import { runInBackground } from '../../backgroundTask';
import {
  getTargetKey,
  listMediaUrls,
  type DownloadTarget,
  type Manifest,
} from '../../content/manifest';
import type { Collection } from '../../storage/RecordStorage';
import {
  downloadJobSchema,
  getCurrentRequest,
  getWaitReason,
  type DownloadContext,
  type DownloadJob,
} from './downloadJob';
import { DownloadTransfer } from './DownloadTransfer';

/** Stores unfinished downloads and runs them one at a time. */
export class DownloadQueue {
  private readonly jobsByKey = new Map<string, DownloadJob>();
  private active: { job: DownloadJob; transfer: DownloadTransfer } | undefined =
    undefined;
  /** A cleanup during a transfer would delete the tiles that it has fetched. */
  private readonly runExclusiveTask = pLimit(1);
  private readonly collection: Collection<DownloadJob>;
  private stopWatchingJobs?: Unsubscribe;

  constructor(private readonly context: DownloadContext) {
    const { media, storage } = context;
    this.collection = storage.openCollection('downloadJobs', downloadJobSchema);
    makeAutoObservable<
      this,
      'active' | 'collection' | 'context' | 'jobsByKey' | 'runExclusiveTask'
    >(this, {
      active: observableRef,
      collection: false,
      context: false,
      jobsByKey: observableShallow,
      runExclusiveTask: false,
    });
    media.references.addSource(() => this.active?.transfer.mediaUrls ?? []);
  }

  get jobs(): DownloadJob[] {
    return [...this.jobsByKey.values()];
  }

  getJob(target: DownloadTarget): DownloadJob | undefined {
    return this.jobsByKey.get(getTargetKey(target));
  }

  getTransfer(job: DownloadJob): DownloadTransfer | undefined {
    return this.active?.job === job ? this.active.transfer : undefined;
  }

  async start(): Promise<void> {
    const jobs = await this.collection.readAllRecords();
    runInAction(() => jobs.forEach((job) => this.setJob(job)));
    if (jobs.every(({ failure }) => failure)) {
      this.deleteUnusedFiles(undefined);
    }
    this.stopWatchingJobs = reaction(
      () => this.findRunnableJob(),
      (job) => this.activateJob(job),
      { fireImmediately: true },
    );
  }

  stop(): void {
    this.stopWatchingJobs?.();
    this.activateJob(undefined);
  }

  saveJob(job: DownloadJob): Promise<void> {
    this.setJob(job);
    return this.collection.writeRecord(getTargetKey(job.request.target), job);
  }

  deleteJob(target: DownloadTarget): Promise<void> {
    this.jobsByKey.delete(getTargetKey(target));
    return this.collection.deleteRecords([getTargetKey(target)]);
  }

  /** Deletes the tiles, and the media of `oldManifest`, that no download holds. */
  deleteUnusedFiles(oldManifest: Manifest | undefined): void {
    const { media, services, tiles } = this.context;
    const urls = oldManifest ? listMediaUrls(oldManifest) : [];
    const cleanup = this.runExclusiveTask(async () => {
      await media.deleteUnreferencedFiles(urls);
      await tiles.deleteUnreferencedTiles();
    });
    runInBackground(cleanup, services);
  }

  /** A changed job moves to the end, so it never preempts the running one. */
  private setJob(job: DownloadJob): void {
    const key = getTargetKey(job.request.target);
    this.jobsByKey.delete(key);
    this.jobsByKey.set(key, job);
  }

  private findRunnableJob(): DownloadJob | undefined {
    return this.jobs.find(
      (job) => !job.failure && !getWaitReason(this.context, job),
    );
  }

  private activateJob(job: DownloadJob | undefined): void {
    this.active?.transfer.cancelTransfer();
    this.active = undefined;
    if (job) {
      const transfer = new DownloadTransfer(this.context);
      this.active = { job, transfer };
      runInBackground(
        this.runExclusiveTask(() => this.runJob(job, transfer)),
        this.context.services,
      );
    }
  }

  private async runJob(
    job: DownloadJob,
    transfer: DownloadTransfer,
  ): Promise<void> {
    try {
      await this.completeJob(job, transfer);
    } catch {
      const isStorageFull = await transfer.isStorageFull().catch(() => false);
      if (!transfer.isCancelled) {
        const failure = isStorageFull ? 'storageFull' : 'interrupted';
        await this.saveJob({ ...job, failure });
      }
    }
  }

  private async completeJob(
    { request, isRepair }: DownloadJob,
    transfer: DownloadTransfer,
  ): Promise<void> {
    const { manifests, routes } = this.context;
    const { target } = request;
    if (target.type === 'route') {
      // Sights and tiles are selected along the walking line.
      await routes.measureRoute(target.id);
    }
    const oldManifest = manifests.getManifest(target);
    const manifest = await (isRepair
      ? transfer.downloadManifest(request, oldManifest)
      : transfer.downloadManifest(getCurrentRequest(this.context, request)));
    await manifests.saveManifest(manifest);
    if (!transfer.isCancelled) {
      await this.deleteJob(target);
    }
    if (oldManifest) {
      this.deleteUnusedFiles(oldManifest);
    }
  }
}
