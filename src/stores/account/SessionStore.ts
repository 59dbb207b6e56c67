import {
  CALL_TIMEOUT_MS,
  DAY_MS,
  languageSchema,
  userSchema,
  type Language,
  type User,
} from '@hereabouts/contracts';
import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { selectLanguage } from '../../i18n/selectLanguage';
import type { Services } from '../../services/services';
import { applyTimeout } from '../../utils/timeout';
import { runInBackground } from '../backgroundTask';
import type { Collection, RecordStorage } from '../storage/RecordStorage';

/** The key prefix and the directory under which each user's data lies. */
export const USERS_NAMESPACE = 'users';

/** The period within which a deleted account's data must be gone. */
const EXPIRED_SESSION_LIFETIME_MS = 30 * DAY_MS;

const sessionSchema = z.object({
  status: z.enum(['signedOut', 'signedIn', 'expired', 'signingOut']),
  /** Whose data is on the phone, while `signedIn` or `expired`. */
  user: userSchema.optional(),
  /** When the status last became `expired`. */
  expiredAtMs: z.number().optional(),
  signInLanguage: languageSchema,
  isLanguagePicked: z.boolean(),
});
type Session = z.infer<typeof sessionSchema>;

/** Who is signed in. The cached profile opens Home without waiting for Auth. */
export class SessionStore {
  private session: Session = {
    status: 'signedOut',
    signInLanguage: 'en',
    isLanguagePicked: false,
  };
  private pendingDeletion = Promise.resolve();
  private readonly collection: Collection<Session>;

  constructor(
    private readonly services: Services,
    private readonly createStorage: (namespace: string) => RecordStorage,
  ) {
    const storage = createStorage('device');
    this.collection = storage.openCollection('session', sessionSchema);
    makeAutoObservable<this, 'collection' | 'services' | 'session'>(this, {
      collection: false,
      services: false,
      session: observableRef,
    });
  }

  get user(): User | undefined {
    const { status, user } = this.session;
    return status === 'signedIn' ? user : undefined;
  }

  /** The address to offer on the sign-in screen after Auth lost the session. */
  get expiredEmail(): string | undefined {
    const { status, user } = this.session;
    return status === 'expired' ? user?.email : undefined;
  }

  /** The interface language while nobody is signed in. */
  get signInLanguage(): Language {
    return this.session.signInLanguage;
  }

  /** Absent unless the user has chosen a language on the sign-in screen. */
  get pickedLanguage(): Language | undefined {
    return this.session.isLanguagePicked ? this.signInLanguage : undefined;
  }

  async start(): Promise<void> {
    const stored = await this.collection.readRecord('current');
    runInAction(() => {
      this.session = stored ?? {
        ...this.session,
        signInLanguage: selectLanguage(this.services.locale.getLanguageCodes()),
      };
    });
    if (this.session.status === 'signingOut' || this.isRetentionOver()) {
      await this.clearSession(this.signInLanguage);
    }
  }

  setSignInLanguage(signInLanguage: Language): Promise<void> {
    return this.saveSession({ signInLanguage, isLanguagePicked: true });
  }

  /** Rejects with an `ApiError`. */
  async requestLoginCode(email: string): Promise<void> {
    await this.services.api.callFunction('requestLoginCode', {
      requestId: createUuid(),
      email,
      language: this.signInLanguage,
    });
  }

  /**
   * Deletes the data of any other user id, which includes a deleted account
   * with the same `email`. Rejects with an `ApiError`.
   */
  async verifyLoginCode(email: string, code: string): Promise<User> {
    const { api, auth, clock } = this.services;
    const { customToken, user } = await api.callFunction('verifyLoginCode', {
      requestId: createUuid(),
      email,
      code,
      language: this.signInLanguage,
    });
    await this.pendingDeletion;
    await applyTimeout(auth.signIn(customToken), 2 * CALL_TIMEOUT_MS, clock);
    const ownStorage = this.createStorage(`${USERS_NAMESPACE}/${user.id}`);
    if (!(await ownStorage.hasRecords())) {
      await this.deleteUserData();
    }
    await this.saveSession({
      status: 'signedIn',
      user,
      isLanguagePicked: false,
    });
    return user;
  }

  /**
   * Keeps the user's data for the next sign-in. Auth reports a deleted account
   * and a lost session alike, so `start` limits how long the data stays.
   */
  expireSession(signInLanguage: Language): Promise<void> {
    return this.saveSession({
      status: 'expired',
      expiredAtMs: this.services.clock.getTimeMs(),
      signInLanguage,
    });
  }

  /** Deletes the user's data. After a kill or a failure, `start` finishes it. */
  clearSession(signInLanguage: Language): Promise<void> {
    // The next sign-in waits for the deletion, which would remove its data too.
    this.pendingDeletion = runInBackground(
      this.runSignOut(signInLanguage),
      this.services,
    );
    return this.pendingDeletion;
  }

  private isRetentionOver(): boolean {
    const timeMs = this.services.clock.getTimeMs();
    const { status, expiredAtMs = timeMs } = this.session;
    return (
      status === 'expired' &&
      timeMs - expiredAtMs >= EXPIRED_SESSION_LIFETIME_MS
    );
  }

  private async runSignOut(signInLanguage: Language): Promise<void> {
    await this.saveSession({
      status: 'signingOut',
      user: undefined,
      signInLanguage,
    });
    // Not awaited: Auth can block for 60 s on a stalled token refresh.
    runInBackground(this.services.auth.signOut(), this.services);
    await this.deleteUserData();
    await this.saveSession({ status: 'signedOut' });
  }

  private async deleteUserData(): Promise<void> {
    await this.createStorage(USERS_NAMESPACE).deleteAllRecords();
    await this.services.fileStorage.deletePath(USERS_NAMESPACE);
  }

  private saveSession(changes: Partial<Session>): Promise<void> {
    this.session = { ...this.session, ...changes };
    return this.collection.writeRecord('current', this.session);
  }
}
