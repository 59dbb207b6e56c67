import type { User } from '@hereabouts/contracts';
import type { i18n } from 'i18next';
import type { Services } from '../services/services';
import type { AppStateStore } from './AppStateStore';
import type { NetworkStore } from './NetworkStore';
import type { RecordStorage } from './storage/RecordStorage';
import type { ToastStore } from './ToastStore';

/** What the stores of a signed-in user can use. */
export interface UserContext {
  services: Services;
  i18n: i18n;
  appState: AppStateStore;
  network: NetworkStore;
  toasts: ToastStore;
  user: User;
  /** Deleted at sign-out. */
  storage: RecordStorage;
  /** The user's directory in `FileStorage`. Deleted at sign-out. */
  fileDirectory: string;
}

/** Constructors do no I/O. The root store calls these methods where they exist. */
export interface StoreLifecycle {
  /** Reads local state and subscribes. Must not wait for the network. */
  start?(): Promise<void> | void;
  /** Fetches the server's state. `SyncScheduler` decides when. */
  refreshFromServer?(): Promise<void>;
  /** Releases every timer and subscription, and keeps stored state. */
  stop?(): void;
}
