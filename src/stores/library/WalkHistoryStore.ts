import {
  getErrorCode,
  walkSessionSchema,
  type ApiErrorCode,
  type WalkSession,
} from '@hereabouts/contracts';
import { makeAutoObservable, runInAction } from 'mobx';
import { runInBackground } from '../backgroundTask';
import type { ContentContext } from '../content/contentStores';
import { SyncedRecords, type FirstLoad } from './SyncedRecords';
import { sortNewestFirst } from './timestamps';

/** Older walks stay on the server, which bounds storage and start-up time. */
export const MAX_STORED_WALK_COUNT = 200;

interface NextPage {
  cursor: string;
  /** The start time of the last walk on the page before. */
  beforeMs: number;
}

export class WalkHistoryStore {
  isLoadingMore = false;
  loadMoreErrorCode: ApiErrorCode | undefined = undefined;
  private nextPage: NextPage | undefined = undefined;
  /** The slugs of shared walks that are in progress and have no record yet. */
  private readonly unsavedShareSlugs = new Map<string, string | undefined>();
  private readonly records: SyncedRecords<WalkSession>;

  constructor(private readonly context: ContentContext) {
    this.records = new SyncedRecords(context, {
      name: 'walks',
      schema: walkSessionSchema,
      getId: ({ id }) => id,
    });
    makeAutoObservable<this, 'context'>(this, { context: false });
    // A walk's row can show the photo of its first place.
    context.places.references.addSource(() =>
      this.storedWalks.flatMap(({ playedPlaceIds }) =>
        playedPlaceIds.slice(0, 1),
      ),
    );
    context.places.lazyReferences.addSource(() =>
      this.storedWalks.flatMap(({ playedPlaceIds }) => playedPlaceIds),
    );
    context.episodes.references.addSource(() =>
      this.storedWalks.flatMap(({ playedEpisodeIds }) => playedEpisodeIds),
    );
  }

  /** Newest first. */
  get items(): WalkSession[] {
    return sortNewestFirst(this.records.values, ({ startedAt }) => startedAt);
  }

  get firstLoad(): FirstLoad {
    return this.records.firstLoad;
  }

  get hasMoreWalks(): boolean {
    return this.nextPage !== undefined;
  }

  getWalk(walkId: string): WalkSession | undefined {
    return this.records.getRecord(walkId);
  }

  isShared(walkId: string): boolean {
    return this.getShareSlug(walkId) !== undefined;
  }

  async start(): Promise<void> {
    await this.records.start();
    const oldIds = this.items.slice(MAX_STORED_WALK_COUNT).map(({ id }) => id);
    await this.records.evictRecords(
      oldIds.filter((id) => !this.records.isPending(id)),
    );
  }

  /** Never rejects: a failure shows in `firstLoad`. */
  refreshFromServer(): Promise<void> {
    return runInBackground(this.loadPage(undefined), this.context.services);
  }

  /** Never rejects: a failure shows in `loadMoreErrorCode`. */
  async loadMoreWalks(): Promise<void> {
    if (this.isLoadingMore) {
      return;
    }
    this.isLoadingMore = true;
    this.loadMoreErrorCode = undefined;
    const walkCount = this.items.length;
    let errorCode: ApiErrorCode | undefined;
    try {
      // A page may hold only walks that the phone already has.
      while (this.nextPage && this.items.length <= walkCount) {
        await this.loadPage(this.nextPage);
      }
    } catch (error) {
      errorCode = getErrorCode(error);
    }
    runInAction(() => {
      this.isLoadingMore = false;
      this.loadMoreErrorCode = errorCode;
    });
  }

  /**
   * Fills `episodes.getEpisodesById` and `places.getPlaces` for a past walk.
   * Rejects with an `ApiError` when a transcript is unavailable.
   */
  async loadWalkContent(walk: WalkSession): Promise<void> {
    const { episodes, places, services } = this.context;
    runInBackground(places.loadPlaces(walk.playedPlaceIds), services);
    await episodes.loadEpisodesById(walk.playedEpisodeIds);
  }

  saveWalk(walk: WalkSession): Promise<void> {
    const shareSlug = this.getShareSlug(walk.id);
    this.unsavedShareSlugs.delete(walk.id);
    return this.records.saveRecord({ ...walk, shareSlug }, 'saveWalk', {
      walk,
    });
  }

  deleteWalk(walkId: string): Promise<void> {
    return this.records.deleteRecord(walkId, 'deleteWalk', { walkId });
  }

  /** Shares a past walk or one in progress. Rejects with an `ApiError`. */
  async shareWalk(walk: WalkSession): Promise<void> {
    const { i18n, services } = this.context;
    const { shareSlug, url } = await services.api.callFunction('shareWalk', {
      walk,
    });
    await this.setShareSlug(walk.id, shareSlug);
    const title = walk.title ?? i18n.t('sync.untitledWalk');
    await services.shareSheet.shareLink({ title, url });
  }

  /** Rejects with an `ApiError`. */
  async stopSharingWalk(walkId: string): Promise<void> {
    await this.context.services.api.callFunction('stopSharingWalk', { walkId });
    await this.setShareSlug(walkId, undefined);
  }

  private get storedWalks(): WalkSession[] {
    return this.items.slice(0, MAX_STORED_WALK_COUNT);
  }

  private getShareSlug(walkId: string): string | undefined {
    const walk = this.getWalk(walkId);
    return walk ? walk.shareSlug : this.unsavedShareSlugs.get(walkId);
  }

  private async setShareSlug(
    walkId: string,
    shareSlug: string | undefined,
  ): Promise<void> {
    const walk = this.getWalk(walkId);
    if (walk) {
      await this.records.saveAcceptedRecord({ ...walk, shareSlug });
    } else {
      this.unsavedShareSlugs.set(walkId, shareSlug);
    }
  }

  private loadPage(page: NextPage | undefined): Promise<void> {
    const { api } = this.context.services;
    return this.records.refreshRecords(async () => {
      const { walks, nextCursor } = await api.callFunction('listWalks', {
        cursor: page?.cursor,
      });
      const lastWalk = walks.at(-1);
      const nextPage =
        nextCursor && lastWalk
          ? { cursor: nextCursor, beforeMs: Date.parse(lastWalk.startedAt) }
          : undefined;
      runInAction(() => {
        this.nextPage = nextPage;
      });
      return {
        values: walks,
        isInRange: ({ startedAt }) =>
          Date.parse(startedAt) < (page?.beforeMs ?? Infinity) &&
          Date.parse(startedAt) > (nextPage?.beforeMs ?? -Infinity),
      };
    });
  }
}
