import type { Unsubscribe } from './system';

export type NotificationAction = 'pause' | 'play' | 'endWalk';

/** All texts are already localized. */
export interface WalkNotification {
  channelName: string;
  title: string;
  body: string;
  actions: { id: NotificationAction; label: string }[];
}

/** Keeps the app and its timers running during a walk. */
export interface ForegroundService {
  /** Requires the location permission and a visible app. Takes the wake lock. */
  startService(notification: WalkNotification): Promise<void>;
  updateNotification(notification: WalkNotification): Promise<void>;
  /** Releases the wake lock and removes the notification. */
  stopService(): Promise<void>;
  setScreenAwake(isAwake: boolean): void;
  onAction(listener: (action: NotificationAction) => void): Unsubscribe;
}
