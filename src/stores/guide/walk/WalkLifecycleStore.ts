import { SECOND_MS, type Route, type WalkSession } from '@hereabouts/contracts';
import {
  computedStruct,
  makeAutoObservable,
  observableRef,
  reaction,
  runInAction,
} from 'mobx';
import { v4 as createUuid } from 'uuid';
import type { Unsubscribe } from '../../../services/system';
import type { LibraryContext } from '../../library/libraryStores';
import type { Collection } from '../../storage/RecordStorage';
import type { DeadlineClock } from '../DeadlineClock';
import type { PermissionsStore } from '../PermissionsStore';
import { combineSubscriptions, runEffectWhile } from '../subscriptions';
import {
  createWalkSession,
  walkRecordSchema,
  type WalkRecord,
} from './walkRecord';
import type { WalkStore } from './WalkStore';

const RECORD_ID = 'current';
/** Keeps the displayed minutes current while the user stands still. */
const DURATION_UPDATE_INTERVAL_MS = 30 * SECOND_MS;

type Context = LibraryContext & {
  deadlineClock: DeadlineClock;
  permissions: PermissionsStore;
  walk: WalkStore;
};

/** Starts, stores, continues and ends walks. Other stores follow `walk.isActive`. */
export class WalkLifecycleStore {
  /** The walk that just ended, until Home dismisses it. */
  summary: WalkSession | undefined = undefined;
  private interruptedRecord: WalkRecord | undefined = undefined;
  private readonly collection: Collection<WalkRecord>;
  private unsubscribe?: Unsubscribe;

  constructor(private readonly context: Context) {
    this.collection = context.storage.openCollection(
      'activeWalk',
      walkRecordSchema,
    );
    makeAutoObservable<
      this,
      'collection' | 'context' | 'interruptedRecord' | 'playedIds'
    >(this, {
      collection: false,
      context: false,
      interruptedRecord: observableRef,
      playedIds: computedStruct,
      summary: observableRef,
    });
    context.places.references.addSource(() => this.playedIds.placeIds);
    context.episodes.references.addSource(() => this.playedIds.episodeIds);
  }

  /** A walk that the app's last launch did not end. */
  get interruptedWalk(): WalkSession | undefined {
    const { language } = this.context.preferences.values;
    return (
      this.interruptedRecord &&
      createWalkSession(this.interruptedRecord, language)
    );
  }

  /** The unfinished walk's content, which must survive a kill. */
  private get playedIds(): { placeIds: string[]; episodeIds: string[] } {
    const session = this.context.walk.session ?? this.interruptedWalk;
    return {
      placeIds: session?.playedPlaceIds ?? [],
      episodeIds: session?.playedEpisodeIds ?? [],
    };
  }

  async start(): Promise<void> {
    const { deadlineClock, walk } = this.context;
    const storedRecord = await this.collection.readRecord(RECORD_ID);
    runInAction(() => {
      this.interruptedRecord = storedRecord;
      this.unsubscribe = combineSubscriptions(
        reaction(
          () => walk.record,
          (record) => record && this.collection.writeRecord(RECORD_ID, record),
        ),
        runEffectWhile(
          () => walk.isActive,
          () =>
            deadlineClock.startInterval(
              () => walk.updateRecord(),
              DURATION_UPDATE_INTERVAL_MS,
            ),
        ),
      );
    });
  }

  stop(): void {
    this.unsubscribe?.();
  }

  /**
   * Resolves with false when the location permission is refused. A walk in
   * progress takes `route` and goes on; an interrupted one is ended first.
   */
  async startWalk(route?: Route): Promise<boolean> {
    const isPermitted = await this.requestPermissions();
    if (isPermitted) {
      this.activateNewRecord(route);
    }
    return isPermitted;
  }

  /** Continues `interruptedWalk`. Resolves with whether a walk is active. */
  async continueWalk(): Promise<boolean> {
    if (await this.requestPermissions()) {
      this.activateInterruptedRecord();
    }
    return this.context.walk.isActive;
  }

  /** Ends the active or the interrupted walk, and sets `summary` at once. */
  async endWalk(): Promise<void> {
    const { preferences, walk, walkHistory } = this.context;
    walk.updateRecord();
    const record = walk.record ?? this.interruptedRecord;
    if (!record) {
      return;
    }
    walk.setRecord(undefined);
    this.interruptedRecord = undefined;
    this.summary = {
      ...createWalkSession(record, preferences.values.language),
      endedAt: new Date(record.updatedAtMs).toISOString(),
    };
    await walkHistory.saveWalk(this.summary);
    // A walk that started meanwhile has replaced the stored record.
    if (!walk.isActive) {
      await this.collection.deleteRecords([RECORD_ID]);
    }
  }

  dismissSummary(): void {
    this.summary = undefined;
  }

  private async requestPermissions(): Promise<boolean> {
    const { permissions } = this.context;
    if (!(await permissions.requestPermission('location'))) {
      return false;
    }
    await permissions.offerPermission('backgroundLocation');
    await permissions.offerPermission('notifications');
    return true;
  }

  private activateNewRecord(route: Route | undefined): void {
    const { services, walk } = this.context;
    if (!walk.isActive) {
      this.endWalk();
      this.dismissSummary();
      walk.setRecord({
        id: createUuid(),
        startedAtMs: services.clock.getTimeMs(),
        updatedAtMs: services.clock.getTimeMs(),
        inactiveMs: 0,
        playedEpisodes: [],
        reachedStopIds: [],
        pathPolyline: '',
        distanceM: 0,
      });
    }
    if (route && route.id !== walk.record?.routeId) {
      walk.updateRecord({
        routeId: route.id,
        title: route.name,
        reachedStopIds: [],
      });
    }
  }

  private activateInterruptedRecord(): void {
    const { walk } = this.context;
    if (this.interruptedRecord) {
      walk.resumeRecord(this.interruptedRecord);
      this.interruptedRecord = undefined;
    }
  }
}
