import type {
  ForegroundService,
  NotificationAction,
  WalkNotification,
} from '../../src/services/foregroundService';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/services/permissions';
import type {
  AppLifecycle,
  Connectivity,
  CrashReporter,
  NetworkState,
  ShareSheet,
} from '../../src/services/system';
import { Emitter } from '../../src/utils/Emitter';

export class FakeConnectivity implements Connectivity {
  state: NetworkState = { isOnline: true, isWifi: true };
  private readonly emitter = new Emitter<NetworkState>();
  onChange = this.emitter.addListener;

  async getState(): Promise<NetworkState> {
    return this.state;
  }

  setState(changes: Partial<NetworkState>): void {
    this.state = { ...this.state, ...changes };
    this.emitter.emitEvent(this.state);
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  isSplashScreenVisible = true;
  private readonly emitter = new Emitter<boolean>();
  onChange = this.emitter.addListener;
  setForeground = this.emitter.emitEvent;

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }
}

export class FakePermissions implements Permissions {
  statuses: Record<PermissionName, PermissionStatus> = {
    location: 'granted',
    backgroundLocation: 'granted',
    notifications: 'granted',
    camera: 'granted',
    microphone: 'granted',
  };
  /** The user's answer to the next system prompts. */
  promptResult: PermissionStatus = 'granted';
  openSettingsCount = 0;

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses[name] === 'requestable') {
      this.statuses[name] = this.promptResult;
    }
    return this.statuses[name];
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}

export class FakeForegroundService implements ForegroundService {
  /** Present while the service runs. */
  notification?: WalkNotification;
  isScreenAwake = false;
  private readonly emitter = new Emitter<NotificationAction>();
  onAction = this.emitter.addListener;
  pressAction = this.emitter.emitEvent;

  async startService(notification: WalkNotification): Promise<void> {
    this.notification = notification;
  }

  async updateNotification(notification: WalkNotification): Promise<void> {
    this.notification &&= notification;
  }

  async stopService(): Promise<void> {
    this.notification = undefined;
  }

  setScreenAwake(isAwake: boolean): void {
    this.isScreenAwake = isAwake;
  }
}

export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];

  reportError = (error: unknown): void => {
    this.errors.push(error);
  };
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedUrls: string[] = [];

  async shareLink({ url }: { url: string }): Promise<void> {
    this.sharedUrls.push(url);
  }
}
