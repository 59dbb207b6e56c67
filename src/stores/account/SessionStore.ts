import { makeAutoObservable, runInAction } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { selectLanguage } from '../../i18n/selectLanguage';
import type { Services } from '../../services/services';
import { applyTimeout } from '../../utils/timeout';
import type { Collection, RecordStorage } from '../storage/RecordStorage';
import {
  CALL_TIMEOUT_MS,
  languageSchema,
  userSchema,
  type Language,
  type User,
} from '@hereabouts/contracts';

const sessionSchema = z.object({
  signInLanguage: languageSchema,
  user: userSchema.optional(),
});

/** Who is signed in. The cached profile opens Home without waiting for Auth. */
export class SessionStore {
  user: User | undefined = undefined;
  /** The interface language while nobody is signed in. */
  signInLanguage: Language = 'en';
  private readonly collection: Collection<z.infer<typeof sessionSchema>>;

  constructor(
    private readonly services: Services,
    storage: RecordStorage,
  ) {
    this.collection = storage.openCollection('session', sessionSchema);
    makeAutoObservable<this, 'collection' | 'services'>(this, {
      collection: false,
      services: false,
    });
  }

  async start(): Promise<void> {
    const stored = await this.collection.readRecord('current');
    runInAction(() => {
      this.user = stored?.user;
      this.signInLanguage =
        stored?.signInLanguage ??
        selectLanguage(this.services.locale.getLanguageCodes());
    });
  }

  setSignInLanguage(language: Language): Promise<void> {
    this.signInLanguage = language;
    return this.saveSession(this.user);
  }

  /** Rejects with an `ApiError`. */
  async requestLoginCode(email: string): Promise<void> {
    await this.services.api.callFunction('requestLoginCode', {
      requestId: createUuid(),
      email,
      language: this.signInLanguage,
    });
  }

  /** Rejects with an `ApiError`. */
  async verifyLoginCode(email: string, code: string): Promise<User> {
    const { api, auth, clock } = this.services;
    const { customToken, user } = await api.callFunction('verifyLoginCode', {
      requestId: createUuid(),
      email,
      code,
      language: this.signInLanguage,
    });
    await applyTimeout(auth.signIn(customToken), 2 * CALL_TIMEOUT_MS, clock);
    await this.saveSession(user);
    return user;
  }

  async clearSession(): Promise<void> {
    await this.saveSession(undefined);
    // Not awaited: Auth can block for 60 s on a stalled token refresh.
    this.services.auth.signOut().catch(this.services.crashReporter.reportError);
  }

  private saveSession(user: User | undefined): Promise<void> {
    this.user = user;
    return this.collection.writeRecord('current', {
      signInLanguage: this.signInLanguage,
      user,
    });
  }
}
