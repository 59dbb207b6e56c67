import {
  HOUR_MS,
  tileAccessSchema,
  type ColorScheme,
  type TileAccess,
} from '@hereabouts/contracts';
import { makeAutoObservable, observableRef, reaction } from 'mobx';
import { z } from 'zod';
import type { Unsubscribe } from '../../services/system';
import { getRetryDelayMs } from '../../utils/retryDelay';
import { runInBackground } from '../backgroundTask';
import type { UserContext } from '../context';
import type { Collection } from '../storage/RecordStorage';
import { RequestDeduplicator } from './RequestDeduplicator';

const entrySchema = tileAccessSchema.extend({ renewAtMs: z.number() });
type Entry = z.infer<typeof entrySchema>;

/** Far below a token's lifetime, because a new server secret invalidates it. */
const RENEWAL_INTERVAL_MS = 12 * HOUR_MS;

/** The signed tile URLs. */
export class TileAccessCache {
  private entry: Entry | undefined = undefined;
  private isStopped = false;
  private cancelTimer?: Unsubscribe;
  private unsubscribe?: Unsubscribe;
  private readonly requests = new RequestDeduplicator<TileAccess>();
  private readonly collection: Collection<Entry>;

  constructor(private readonly context: UserContext) {
    this.collection = context.storage.openCollection('tileAccess', entrySchema);
    makeAutoObservable<this, 'collection' | 'context' | 'entry'>(this, {
      collection: false,
      context: false,
      entry: observableRef,
    });
  }

  async start(): Promise<void> {
    this.setEntry(await this.collection.readRecord('current'));
    this.unsubscribe = reaction(
      () => this.canRenew,
      (canRenew) => (canRenew ? this.renewAccess(0) : this.cancelTimer?.()),
      { fireImmediately: true },
    );
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe?.();
    this.cancelTimer?.();
  }

  /** Observable. Absent while offline or without a valid token. */
  getUrlTemplate(colorScheme: ColorScheme): string | undefined {
    const { network, services } = this.context;
    return network.isOnline &&
      this.entry &&
      Date.parse(this.entry.expiresAt) > services.clock.getTimeMs()
      ? this.entry.urlTemplates[colorScheme]
      : undefined;
  }

  /** Rejects with an `ApiError`. */
  async loadAccess(): Promise<TileAccess> {
    return this.entry && this.getTimeUntilRenewalMs() > 0
      ? this.entry
      : this.requests.runRequest('access', () => this.fetchAccess());
  }

  /** No map needs a token in the background; a download loads its own. */
  private get canRenew(): boolean {
    const { appState, network } = this.context;
    return !this.isStopped && appState.isForeground && network.isOnline;
  }

  private getTimeUntilRenewalMs(): number {
    const { clock } = this.context.services;
    return this.entry ? this.entry.renewAtMs - clock.getTimeMs() : 0;
  }

  private async fetchAccess(): Promise<TileAccess> {
    const { api, clock } = this.context.services;
    const access = await api.callFunction('getTileAccess', {});
    const renewAtMs = clock.getTimeMs() + RENEWAL_INTERVAL_MS;
    const entry = { ...access, renewAtMs };
    this.setEntry(entry);
    await this.collection.writeRecord('current', entry);
    return entry;
  }

  private async renewAccess(retryCount: number): Promise<void> {
    await runInBackground(this.loadAccess(), this.context.services);
    const remainingMs = this.getTimeUntilRenewalMs();
    if (remainingMs > 0) {
      this.scheduleRenewal(remainingMs, 0);
    } else {
      this.scheduleRenewal(getRetryDelayMs(retryCount), retryCount + 1);
    }
  }

  private scheduleRenewal(delayMs: number, retryCount: number): void {
    this.cancelTimer?.();
    if (this.canRenew) {
      this.cancelTimer = this.context.services.clock.startTimer(
        () => this.renewAccess(retryCount),
        delayMs,
      );
    }
  }

  private setEntry(entry: Entry | undefined): void {
    this.entry = entry;
  }
}
