import { getErrorCode, type ApiErrorCode } from '@hereabouts/contracts';
import {
  compareStructural,
  makeAutoObservable,
  observableShallow,
  runInAction,
} from 'mobx';
import { z } from 'zod';
import type { AccountContext } from '../account/accountStores';
import type { ChangeName, ChangeRequest } from '../account/OutboxStore';
import type { Collection } from '../storage/RecordStorage';

/** `ready` once the list has something to show or is known to be empty. */
export type FirstLoad =
  | { status: 'pending' | 'ready' }
  | { status: 'failed'; errorCode: ApiErrorCode };

interface RecordType<Value> {
  name: string;
  schema: z.ZodType<Value>;
  getId(value: Value): string;
}

interface ServerRecords<Value> {
  values: Value[];
  /** For one page of a list: whether the page would contain a local record. */
  isInRange?(value: Value): boolean;
}

/**
 * A list that the phone stores, changes through the outbox and refreshes from
 * the server without undoing a change that the server has not seen.
 */
export class SyncedRecords<Value> {
  private readonly valuesById = new Map<string, Value>();
  private hasRefreshed = false;
  private refreshErrorCode: ApiErrorCode | undefined = undefined;
  private readonly collection: Collection<Value>;
  private readonly refreshedLists: Collection<boolean>;

  constructor(
    private readonly context: AccountContext,
    private readonly type: RecordType<Value>,
  ) {
    const { storage } = context;
    this.collection = storage.openCollection(type.name, type.schema);
    this.refreshedLists = storage.openCollection('refreshedLists', z.boolean());
    makeAutoObservable<
      this,
      'collection' | 'context' | 'refreshedLists' | 'type' | 'valuesById'
    >(this, {
      collection: false,
      context: false,
      refreshedLists: false,
      type: false,
      valuesById: observableShallow,
    });
  }

  get values(): Value[] {
    return [...this.valuesById.values()];
  }

  get firstLoad(): FirstLoad {
    if (this.hasRefreshed || this.valuesById.size > 0) {
      return { status: 'ready' };
    }
    const errorCode = this.context.network.isOnline
      ? this.refreshErrorCode
      : 'offline';
    return errorCode ? { status: 'failed', errorCode } : { status: 'pending' };
  }

  getRecord(id: string): Value | undefined {
    return this.valuesById.get(id);
  }

  isPending(id: string): boolean {
    return this.context.outbox.isPending(this.getRecordKey(id));
  }

  async start(): Promise<void> {
    const [values, hasRefreshed = false] = await Promise.all([
      this.collection.readAllRecords(),
      this.refreshedLists.readRecord(this.type.name),
    ]);
    runInAction(() => {
      this.hasRefreshed = hasRefreshed;
      for (const value of values) {
        this.valuesById.set(this.type.getId(value), value);
      }
    });
  }

  /** The outbox entry is written first, so a kill in between loses nothing. */
  async saveRecord<Name extends ChangeName>(
    value: Value,
    name: Name,
    request: ChangeRequest<Name>,
  ): Promise<void> {
    const recordKey = this.getRecordKey(this.type.getId(value));
    await Promise.all([
      this.context.outbox.enqueueChange(recordKey, name, request),
      this.writeValue(value),
    ]);
  }

  async deleteRecord<Name extends ChangeName>(
    id: string,
    name: Name,
    request: ChangeRequest<Name>,
  ): Promise<void> {
    await Promise.all([
      this.context.outbox.enqueueChange(this.getRecordKey(id), name, request),
      this.evictRecords([id]),
    ]);
  }

  /** Stores a change that the server has accepted outside the outbox. */
  saveAcceptedRecord(value: Value): Promise<void> {
    this.context.outbox.markRecordChanged(
      this.getRecordKey(this.type.getId(value)),
    );
    return this.writeValue(value);
  }

  /** Removes records from the phone only. */
  evictRecords(ids: readonly string[]): Promise<void> {
    ids.forEach((id) => this.valuesById.delete(id));
    return this.collection.deleteRecords(ids);
  }

  /** Rejects with the error of `fetchRecords`. */
  async refreshRecords(
    fetchRecords: () => Promise<ServerRecords<Value>>,
  ): Promise<void> {
    const isChangedLocally = this.context.outbox.trackLocalChanges();
    this.refreshErrorCode = undefined;
    try {
      await this.mergeRecords(await fetchRecords(), isChangedLocally);
    } catch (error) {
      runInAction(() => {
        this.refreshErrorCode = getErrorCode(error);
      });
      throw error;
    }
  }

  private async mergeRecords(
    { values, isInRange = () => true }: ServerRecords<Value>,
    isChangedLocally: (recordKey: string) => boolean,
  ): Promise<void> {
    const { getId, name } = this.type;
    const isReplaceable = (value: Value): boolean =>
      !isChangedLocally(this.getRecordKey(getId(value)));
    const serverIds = new Set(values.map(getId));
    const deletedValues = this.values.filter(
      (value) => isInRange(value) && !serverIds.has(getId(value)),
    );
    const changedValues = values.filter(
      (value) => !compareStructural(value, this.getRecord(getId(value))),
    );
    this.hasRefreshed = true;
    await Promise.all([
      this.evictRecords(deletedValues.filter(isReplaceable).map(getId)),
      ...changedValues
        .filter(isReplaceable)
        .map((value) => this.writeValue(value)),
      this.refreshedLists.writeRecord(name, true),
    ]);
  }

  private writeValue(value: Value): Promise<void> {
    const id = this.type.getId(value);
    this.valuesById.set(id, value);
    return this.collection.writeRecord(id, value);
  }

  private getRecordKey(id: string): string {
    return `${this.type.name}/${id}`;
  }
}
