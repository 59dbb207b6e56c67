import { makeAutoObservable, observableRef } from 'mobx';
import { z } from 'zod';
import type { Unsubscribe } from '../../services/system';
import { runInBackground } from '../backgroundTask';
import type { UserContext } from '../context';
import type { Collection } from '../storage/RecordStorage';
import { RequestDeduplicator } from './RequestDeduplicator';
import {
  SECOND_MS,
  tileAccessSchema,
  type ColorScheme,
  type TileAccess,
} from '@hereabouts/contracts';

const entrySchema = tileAccessSchema.extend({ renewAtMs: z.number() });
type Entry = z.infer<typeof entrySchema>;

/** The map stays blank without a token, so a failed renewal is soon repeated. */
const RETRY_DELAY_MS = 30 * SECOND_MS;

/** The signed tile URLs, renewed halfway through their lifetime. */
export class TileAccessCache {
  private entry: Entry | undefined = undefined;
  private isStopped = false;
  private cancelTimer?: Unsubscribe;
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
  }

  stop(): void {
    this.isStopped = true;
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
    try {
      return this.entry && this.getTimeUntilRenewalMs() > 0
        ? this.entry
        : await this.requests.runRequest('access', () => this.fetchAccess());
    } finally {
      this.scheduleRenewal();
    }
  }

  private getTimeUntilRenewalMs(): number {
    const { clock } = this.context.services;
    return this.entry ? this.entry.renewAtMs - clock.getTimeMs() : 0;
  }

  private async fetchAccess(): Promise<TileAccess> {
    const { api, clock } = this.context.services;
    const access = await api.callFunction('getTileAccess', {});
    const renewAtMs = (clock.getTimeMs() + Date.parse(access.expiresAt)) / 2;
    const entry = { ...access, renewAtMs };
    this.setEntry(entry);
    await this.collection.writeRecord('current', entry);
    return entry;
  }

  private scheduleRenewal(): void {
    const { network, services } = this.context;
    this.cancelTimer?.();
    if (!this.isStopped && network.isOnline) {
      this.cancelTimer = services.clock.startTimer(
        () => runInBackground(this.loadAccess(), services),
        Math.max(this.getTimeUntilRenewalMs(), RETRY_DELAY_MS),
      );
    }
  }

  private setEntry(entry: Entry | undefined): void {
    this.entry = entry;
  }
}
