import {
  getErrorCode,
  type ApiErrorCode,
  type ApiRequest,
} from '@hereabouts/contracts';
import {
  makeAutoObservable,
  observableShallow,
  reaction,
  runInAction,
} from 'mobx';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { Unsubscribe } from '../../services/system';
import { getRetryDelayMs } from '../../utils/retryDelay';
import type { UserContext } from '../context';
import type { Collection } from '../storage/RecordStorage';

const entrySchema = z.object({
  changeId: z.uuid(),
  sequenceNumber: z.int(),
  /** Entries with the same key are sent in order, one at a time. */
  recordKey: z.string(),
  name: z.enum([
    'updatePreferences',
    'savePlace',
    'deleteSavedPlace',
    'saveRoute',
    'deleteRoute',
    'saveWalk',
    'deleteWalk',
    'submitReport',
  ]),
  request: z.record(z.string(), z.unknown()),
});
type Entry = z.infer<typeof entrySchema>;
export type ChangeName = Entry['name'];
export type ChangeRequest<Name extends ChangeName> = Omit<
  ApiRequest<Name>,
  'changeId'
>;

/** Sending the same request again cannot succeed after these. */
const FINAL_ERROR_CODES: ApiErrorCode[] = [
  'invalidRequest',
  'limitExceeded',
  'notFound',
  'permissionDenied',
];
const MAX_CONCURRENT_REQUEST_COUNT = 3;

/** The persistent queue through which every change reaches the server. */
export class OutboxStore {
  /** Rises with each change that the server refuses for good. */
  refusalCount = 0;
  private entries: Entry[] = [];
  private lastSequenceNumber = 0;
  /** The sequence number of the latest change to each record since start. */
  private readonly latestChanges = new Map<string, number>();
  private readonly sendingIds = new Set<string>();
  private readonly failureCounts = new Map<string, number>();
  private readonly retryTimers = new Map<string, Unsubscribe>();
  private stopWatchingNetwork: Unsubscribe | undefined = undefined;
  private readonly collection: Collection<Entry>;

  constructor(private readonly context: UserContext) {
    this.collection = context.storage.openCollection('outbox', entrySchema);
    makeAutoObservable<this, 'collection' | 'context' | 'entries'>(this, {
      collection: false,
      context: false,
      entries: observableShallow,
    });
  }

  get pendingCount(): number {
    return this.entries.length;
  }

  isPending(recordKey: string): boolean {
    return this.entries.some((entry) => entry.recordKey === recordKey);
  }

  async start(): Promise<void> {
    const entries = await this.collection.readAllRecords();
    runInAction(() => {
      this.entries = entries.sort(
        (left, right) => left.sequenceNumber - right.sequenceNumber,
      );
      this.lastSequenceNumber = entries.at(-1)?.sequenceNumber ?? 0;
      this.stopWatchingNetwork = reaction(
        () => this.context.network.isOnline,
        () => {
          this.cancelRetryTimers();
          this.sendDueEntries();
        },
        { fireImmediately: true },
      );
    });
  }

  stop(): void {
    this.stopWatchingNetwork?.();
    this.stopWatchingNetwork = undefined;
    this.cancelRetryTimers();
  }

  /** Resolves when the change is stored on the phone. */
  async enqueueChange<Name extends ChangeName>(
    recordKey: string,
    name: Name,
    request: ChangeRequest<Name>,
  ): Promise<void> {
    this.markRecordChanged(recordKey);
    const entry = {
      changeId: createUuid(),
      sequenceNumber: this.lastSequenceNumber,
      recordKey,
      name,
      request,
    };
    this.entries.push(entry);
    await this.collection.writeRecord(entry.changeId, entry);
    this.sendDueEntries();
  }

  /** Protects a record from the replies of refreshes that are under way. */
  markRecordChanged(recordKey: string): void {
    this.lastSequenceNumber += 1;
    this.latestChanges.set(recordKey, this.lastSequenceNumber);
  }

  /**
   * Call this before requesting the server's state. The returned predicate is
   * true for records whose local state may be newer than the reply.
   */
  trackLocalChanges(): (recordKey: string) => boolean {
    const pendingKeys = new Set(this.entries.map(({ recordKey }) => recordKey));
    const { lastSequenceNumber } = this;
    return (recordKey) =>
      pendingKeys.has(recordKey) ||
      (this.latestChanges.get(recordKey) ?? 0) > lastSequenceNumber;
  }

  private get canSend(): boolean {
    return (
      this.stopWatchingNetwork !== undefined && this.context.network.isOnline
    );
  }

  private sendDueEntries(): void {
    const visitedKeys = new Set<string>();
    for (const entry of this.entries) {
      if (
        !this.canSend ||
        this.sendingIds.size >= MAX_CONCURRENT_REQUEST_COUNT
      ) {
        return;
      }
      const { changeId, recordKey } = entry;
      if (
        !visitedKeys.has(recordKey) &&
        !this.sendingIds.has(changeId) &&
        !this.retryTimers.has(changeId)
      ) {
        this.sendEntry(entry);
      }
      visitedKeys.add(recordKey);
    }
  }

  private async sendEntry({ changeId, name, request }: Entry): Promise<void> {
    this.sendingIds.add(changeId);
    try {
      await this.context.services.api.callFunction(name, {
        ...request,
        changeId,
      } as ApiRequest<ChangeName>);
      await this.removeEntry(changeId);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (FINAL_ERROR_CODES.includes(errorCode)) {
        await this.removeEntry(changeId);
        this.reportRefusal(errorCode);
      } else {
        this.scheduleRetry(changeId);
      }
    }
    runInAction(() => this.sendingIds.delete(changeId));
    this.sendDueEntries();
  }

  private reportRefusal(errorCode: ApiErrorCode): void {
    const { i18n, toasts } = this.context;
    this.refusalCount += 1;
    toasts.showToast({
      message: i18n.t(
        errorCode === 'limitExceeded'
          ? 'sync.accountFull'
          : 'sync.changeRefused',
      ),
      isError: true,
    });
  }

  private async removeEntry(changeId: string): Promise<void> {
    await this.collection.deleteRecords([changeId]);
    runInAction(() => {
      this.entries = this.entries.filter(
        (entry) => entry.changeId !== changeId,
      );
      this.failureCounts.delete(changeId);
    });
  }

  private scheduleRetry(changeId: string): void {
    if (!this.canSend) {
      return;
    }
    const failureCount = this.failureCounts.get(changeId) ?? 0;
    this.failureCounts.set(changeId, failureCount + 1);
    this.retryTimers.set(
      changeId,
      this.context.services.clock.startTimer(
        () => this.retryEntry(changeId),
        getRetryDelayMs(failureCount),
      ),
    );
  }

  private retryEntry(changeId: string): void {
    this.retryTimers.delete(changeId);
    this.sendDueEntries();
  }

  private cancelRetryTimers(): void {
    this.retryTimers.forEach((cancelTimer) => cancelTimer());
    this.retryTimers.clear();
  }
}
