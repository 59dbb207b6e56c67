export type Unsubscribe = () => void;

export interface Clock {
  getTimeMs(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface NetworkState {
  isOnline: boolean;
  isWifi: boolean;
}

export interface Connectivity {
  getState(): Promise<NetworkState>;
  onChange(listener: (state: NetworkState) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** `isForeground` is false while the screen is locked or another app shows. */
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
  hideSplashScreen(): void;
}

export interface Locale {
  /** ISO 639 codes in the order of the user's system preferences. */
  getLanguageCodes(): string[];
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface ShareSheet {
  /** Also resolves when the user dismisses the sheet. */
  shareLink(link: { title: string; url: string }): Promise<void>;
}

export interface AuthService {
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  /** True only when the credentials are gone or revoked, never for a bad network. */
  isSessionLost(): Promise<boolean>;
}
