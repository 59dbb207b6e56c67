import { makeAutoObservable, observableRef, reaction, runInAction } from 'mobx';
import { createI18n } from '../i18n/createI18n';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/system';
import { SessionStore } from './account/SessionStore';
import { createStores, type Stores } from './createStores';
import { NetworkStore } from './NetworkStore';
import { RecordStorage } from './storage/RecordStorage';
import { ToastStore } from './ToastStore';
import {
  ApiError,
  getErrorCode,
  type Language,
  type User,
} from '@hereabouts/contracts';

/**
 * Owns all state. It lives outside React, because Android can destroy the
 * activity while a walk continues in the foreground service.
 */
export class RootStore {
  readonly i18n = createI18n();
  readonly toasts = new ToastStore();
  readonly network: NetworkStore;
  readonly session: SessionStore;
  /** The signed-in user's stores. */
  stores: Stores | undefined = undefined;
  isReady = false;
  private subscriptions: Unsubscribe[] = [];

  constructor(readonly services: Services) {
    this.network = new NetworkStore(services.connectivity);
    this.session = new SessionStore(services, this.createStorage('device'));
    makeAutoObservable(this, {
      i18n: false,
      services: false,
      stores: observableRef,
    });
  }

  get language(): Language {
    return (
      this.stores?.preferences.values.language ?? this.session.signInLanguage
    );
  }

  async start(): Promise<void> {
    await Promise.all([this.network.start(), this.session.start()]);
    if (this.session.user) {
      await this.startUserStores(this.session.user);
    }
    runInAction(() => {
      this.subscriptions = [
        reaction(
          () => this.language,
          (language) => this.i18n.changeLanguage(language),
          { fireImmediately: true },
        ),
        reaction(
          () => this.network.isOnline && this.stores,
          () => this.refreshFromServer(),
          { fireImmediately: true },
        ),
        this.services.appLifecycle.onChange(
          (isForeground) => isForeground && this.refreshFromServer(),
        ),
      ];
      this.isReady = true;
    });
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.stopUserStores();
  }

  /** Rejects with an `ApiError`. The language of the sign-in screen is kept. */
  async signIn(email: string, code: string): Promise<void> {
    const language = this.session.signInLanguage;
    const user = await this.session.verifyLoginCode(email, code);
    const { preferences } = await this.startUserStores({ ...user, language });
    if (language !== user.language) {
      await preferences.updatePreferences({ language });
    }
  }

  /** Deletes everything of this user from the phone, unsent changes included. */
  async signOut(): Promise<void> {
    const { stores } = this;
    if (!stores) {
      return;
    }
    this.session.setSignInLanguage(this.language);
    this.stopUserStores();
    await this.createStorage(stores.fileDirectory).deleteAllRecords();
    await this.services.fileStorage.deletePath(stores.fileDirectory);
    await this.session.clearSession();
  }

  /** Rejects with an `ApiError`. */
  async deleteAccount(): Promise<void> {
    try {
      await this.services.api.callFunction('deleteAccount', {});
    } catch (error) {
      // The retry of a call that succeeded is refused with this code.
      if (getErrorCode(error) !== 'accountDeleted') {
        throw error;
      }
    }
    await this.signOut();
  }

  /** A failed refresh keeps the local state; the next one tries again. */
  async refreshFromServer(): Promise<void> {
    if (!this.stores || !this.network.isOnline) {
      return;
    }
    await Promise.all(
      this.stores.startOrder.map((store) =>
        store
          .refreshFromServer?.()
          .catch((error) => this.handleRefreshError(error)),
      ),
    );
  }

  private async handleRefreshError(error: unknown): Promise<void> {
    if (!(error instanceof ApiError)) {
      this.services.crashReporter.reportError(error);
    } else if (error.code === 'accountDeleted') {
      await this.signOut();
    }
  }

  private createStorage(namespace: string): RecordStorage {
    return new RecordStorage(this.services, namespace, () =>
      this.toasts.showToast({
        message: this.i18n.t('sync.storageFailed'),
        isError: true,
      }),
    );
  }

  private async startUserStores(user: User): Promise<Stores> {
    const { i18n, network, services, toasts } = this;
    const namespace = `users/${user.id}`;
    const stores = createStores({
      i18n,
      network,
      services,
      toasts,
      user,
      storage: this.createStorage(namespace),
      fileDirectory: namespace,
    });
    for (const store of stores.startOrder) {
      await store.start?.();
    }
    runInAction(() => {
      this.stores = stores;
    });
    return stores;
  }

  private stopUserStores(): void {
    this.stores?.storage.close();
    [...(this.stores?.startOrder ?? [])]
      .reverse()
      .forEach((store) => store.stop?.());
    this.stores = undefined;
    this.toasts.dismissToast();
  }
}
