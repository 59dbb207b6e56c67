import { preferencesSchema, type Preferences } from '@hereabouts/contracts';
import { makeAutoObservable, runInAction } from 'mobx';
import type { UserContext } from '../context';
import type { Collection } from '../storage/RecordStorage';
import type { OutboxStore } from './OutboxStore';

const RECORD_KEY = 'preferences';

export class PreferencesStore {
  readonly values: Preferences;
  private readonly collection: Collection<Preferences>;

  constructor(private readonly context: UserContext & { outbox: OutboxStore }) {
    this.values = preferencesSchema.parse(context.user);
    this.collection = context.storage.openCollection(
      'preferences',
      preferencesSchema,
    );
    makeAutoObservable<this, 'collection' | 'context'>(this, {
      collection: false,
      context: false,
    });
  }

  /** Whether the Wi-Fi setting allows a transfer that the user did not ask for. */
  get canAutoDownload(): boolean {
    const { isOnline, isWifi } = this.context.network;
    return isOnline && (isWifi || !this.values.isWifiOnly);
  }

  async start(): Promise<void> {
    const storedValues = await this.collection.readRecord('current');
    runInAction(() => Object.assign(this.values, storedValues));
  }

  async refreshFromServer(): Promise<void> {
    const isChangedLocally = this.context.outbox.trackLocalChanges();
    const { user } = await this.context.services.api.callFunction(
      'getProfile',
      {},
    );
    if (!isChangedLocally(RECORD_KEY)) {
      await this.saveValues(preferencesSchema.parse(user));
    }
  }

  async updatePreferences(preferences: Partial<Preferences>): Promise<void> {
    await Promise.all([
      this.context.outbox.enqueueChange(RECORD_KEY, 'updatePreferences', {
        preferences,
      }),
      this.saveValues(preferences),
    ]);
  }

  private saveValues(preferences: Partial<Preferences>): Promise<void> {
    Object.assign(this.values, preferences);
    return this.collection.writeRecord('current', this.values);
  }
}
