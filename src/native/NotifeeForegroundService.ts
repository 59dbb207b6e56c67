import notifee, { EventType, type Event } from '@notifee/react-native';
import TrackPlayer from 'react-native-track-player';
import type {
  ForegroundService,
  NotificationAction,
  WalkNotification,
} from '../services/foregroundService';
import { Emitter } from '../utils/Emitter';
import { ensurePlayerSetup } from './playerSetup';
import NativeDevice from './specs/NativeDevice';
import { showWalkNotification, WALK_NOTIFICATION_ID } from './walkNotification';

/** On iOS it only shows the notification; the location watch keeps the app running. */
export class NotifeeForegroundService implements ForegroundService {
  private readonly emitter = new Emitter<NotificationAction>();
  readonly onAction = this.emitter.addListener;
  readonly updateNotification = showWalkNotification;
  /** On a locked Android phone, timers run only while this task is pending. */
  private serviceTask = Promise.resolve();
  private finishServiceTask?: () => void;

  constructor() {
    notifee.registerForegroundService(() => this.serviceTask);
    notifee.onForegroundEvent((event) => this.handleEvent(event));
    notifee.onBackgroundEvent(async (event) => this.handleEvent(event));
    // iOS keeps the notification of a walk during which the app was killed.
    notifee.cancelDisplayedNotification(WALK_NOTIFICATION_ID);
  }

  async startService(notification: WalkNotification): Promise<void> {
    this.serviceTask = new Promise((resolve) => {
      this.finishServiceTask = resolve;
    });
    await showWalkNotification(notification);
    await ensurePlayerSetup();
    await TrackPlayer.acquireWakeLock();
  }

  async stopService(): Promise<void> {
    this.finishServiceTask?.();
    await TrackPlayer.abandonWakeLock();
    await notifee.stopForegroundService();
    await notifee.cancelNotification(WALK_NOTIFICATION_ID);
  }

  setScreenAwake(isAwake: boolean): void {
    NativeDevice.setScreenAwake(isAwake);
  }

  private handleEvent({ type, detail }: Event): void {
    if (type === EventType.ACTION_PRESS && detail.pressAction) {
      this.emitter.emitEvent(detail.pressAction.id as NotificationAction);
    }
  }
}
