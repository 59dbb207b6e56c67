import {
  CALL_TIMEOUT_MS,
  getErrorCode,
  type ApiErrorCode,
  type Language,
  type User,
} from '@hereabouts/contracts';
import {
  makeAutoObservable,
  observableRef,
  reaction,
  runInAction,
  when,
} from 'mobx';
import { createI18n } from '../i18n/createI18n';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/system';
import { applyTimeout } from '../utils/timeout';
import { SessionStore, USERS_NAMESPACE } from './account/SessionStore';
import { UserServices } from './account/UserServices';
import { AppStateStore } from './AppStateStore';
import { runInBackground } from './backgroundTask';
import { createStores, type Stores } from './createStores';
import { NetworkStore } from './NetworkStore';
import { RecordStorage } from './storage/RecordStorage';
import { SyncScheduler } from './SyncScheduler';
import { ToastStore } from './ToastStore';

/**
 * Owns all state. It lives outside React, because Android can destroy the
 * activity while a walk continues in the foreground service.
 */
export class RootStore {
  readonly i18n = createI18n();
  readonly toasts = new ToastStore();
  readonly appState: AppStateStore;
  readonly network: NetworkStore;
  readonly session: SessionStore;
  /** The signed-in user's stores. */
  stores: Stores | undefined = undefined;
  isReady = false;
  private userServices?: UserServices;
  private syncScheduler?: SyncScheduler;
  private stopWatchingLanguage?: Unsubscribe;

  constructor(readonly services: Services) {
    this.appState = new AppStateStore(services.appLifecycle);
    this.network = new NetworkStore(services.connectivity);
    this.session = new SessionStore(services, (namespace) =>
      this.createStorage(namespace),
    );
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
    this.appState.start();
    await Promise.all([this.network.start(), this.session.start()]);
    if (this.session.user) {
      this.setStores(await this.startUserStores(this.session.user));
    }
    runInAction(() => {
      this.stopWatchingLanguage = reaction(
        () => this.language,
        (language) => this.i18n.changeLanguage(language),
        { fireImmediately: true },
      );
      this.isReady = true;
    });
  }

  stop(): void {
    this.stopWatchingLanguage?.();
    this.stopUserStores();
    this.network.stop();
    this.appState.stop();
  }

  /**
   * A language that was picked on the sign-in screen replaces the account's.
   * Rejects with an `ApiError`.
   */
  async signIn(email: string, code: string): Promise<void> {
    const language = this.session.pickedLanguage;
    const user = await this.session.verifyLoginCode(email, code);
    const stores = await this.startUserStores(user);
    const knownLanguages = [user.language, stores.preferences.values.language];
    if (language && knownLanguages.some((known) => known !== language)) {
      await stores.preferences.updatePreferences({ language });
    }
    this.setStores(stores);
  }

  /** Deletes everything of this user from the phone, unsent changes included. */
  async signOut(): Promise<void> {
    const { language } = this;
    this.stopUserStores();
    await this.session.clearSession(language);
  }

  /** Gives the outbox one call's time to send the walk and other unsent changes. */
  async endWalkAndSignOut(): Promise<void> {
    const { network, services, stores } = this;
    await stores?.walkLifecycle.endWalk();
    const sending = when(
      () => !network.isOnline || !stores?.outbox.pendingCount,
    );
    await applyTimeout(sending, CALL_TIMEOUT_MS, services.clock).catch(() =>
      sending.cancel(),
    );
    await this.signOut();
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

  /** Syncs at the user's request. Never rejects. */
  async refreshFromServer(): Promise<void> {
    await this.syncScheduler?.syncStores();
  }

  private async handleCallError(errorCode: ApiErrorCode): Promise<void> {
    this.syncScheduler?.recordCallFailure();
    if (errorCode === 'accountDeleted') {
      await this.signOut();
    } else if (errorCode === 'unauthenticated') {
      // A token refresh that fails on a bad network gives this code too.
      const { userServices } = this;
      const isLost = await this.services.auth.isSessionLost();
      if (isLost && userServices === this.userServices) {
        await this.expireSession();
      }
    }
  }

  private expireSession(): Promise<void> {
    const { language } = this;
    this.stopUserStores();
    return this.session.expireSession(language);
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
    const { appState, i18n, network, services, toasts } = this;
    const namespace = `${USERS_NAMESPACE}/${user.id}`;
    this.userServices = new UserServices(services, (errorCode) =>
      runInBackground(this.handleCallError(errorCode), services),
    );
    const stores = createStores({
      appState,
      i18n,
      network,
      services: this.userServices.services,
      toasts,
      user,
      storage: this.createStorage(namespace),
      fileDirectory: namespace,
    });
    for (const store of stores.startOrder) {
      // One store's unreadable state must not keep the app from opening.
      await store.start?.()?.catch(services.crashReporter.reportError);
    }
    return stores;
  }

  private setStores(stores: Stores): void {
    this.stores = stores;
    // A reply to the outbox can end the session while later stores start.
    if (!this.session.user) {
      this.stopUserStores();
      return;
    }
    this.syncScheduler = new SyncScheduler(stores);
    this.syncScheduler.start();
  }

  private stopUserStores(): void {
    this.syncScheduler?.stop();
    this.userServices?.close();
    this.stores?.storage.close();
    [...(this.stores?.startOrder ?? [])]
      .reverse()
      .forEach((store) => store.stop?.());
    this.syncScheduler = undefined;
    this.userServices = undefined;
    this.stores = undefined;
    this.toasts.dismissToast();
  }
}
