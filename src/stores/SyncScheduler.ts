import { MINUTE_MS } from '@hereabouts/contracts';
import { reaction, when } from 'mobx';
import type { Unsubscribe } from '../services/system';
import { runInBackground } from './backgroundTask';
import type { Stores } from './createStores';

/** A walker unlocks the phone at many places, and a sync fetches every list. */
const WALK_SYNC_INTERVAL_MS = 30 * MINUTE_MS;

/** Decides when a user's stores fetch the server's state. */
export class SyncScheduler {
  /** Absent while a sync is due. */
  private syncedAtMs: number | undefined = undefined;
  private runningSyncCount = 0;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly stores: Stores) {}

  start(): void {
    const { appState, network, outbox } = this.stores;
    const hasStoredChanges = outbox.pendingCount > 0;
    this.subscriptions = [
      reaction(
        // After a refusal, the sync restores the server's version.
        () => [network.isOnline, outbox.refusalCount],
        () => this.requestSync(),
        { fireImmediately: true },
      ),
      reaction(
        () => appState.isForeground,
        (isForeground) =>
          isForeground && !this.isThrottled() && this.syncStores(),
      ),
      // A lost session keeps unsent changes without their records, and a sync
      // skips those records until the changes are sent.
      when(
        () => outbox.pendingCount === 0,
        () => hasStoredChanges && this.requestSync(),
      ),
    ];
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** A failed sync keeps the local state; the next one tries again. */
  async syncStores(): Promise<void> {
    const { network, services, startOrder } = this.stores;
    if (!network.isOnline) {
      return;
    }
    this.syncedAtMs = services.clock.getTimeMs();
    this.runningSyncCount += 1;
    await Promise.all(
      startOrder.map((store) =>
        runInBackground(store.refreshFromServer?.(), services),
      ),
    );
    this.runningSyncCount -= 1;
  }

  /** A sync during which a call has failed counts as incomplete. */
  recordCallFailure(): void {
    if (this.runningSyncCount > 0) {
      this.syncedAtMs = undefined;
    }
  }

  /** In the background, where nobody sees the lists, the sync is deferred. */
  private requestSync(): void {
    this.syncedAtMs = undefined;
    if (this.stores.appState.isForeground) {
      this.syncStores();
    }
  }

  private isThrottled(): boolean {
    const { services, walk } = this.stores;
    return (
      walk.isActive &&
      this.syncedAtMs !== undefined &&
      services.clock.getTimeMs() - this.syncedAtMs < WALK_SYNC_INTERVAL_MS
    );
  }
}
