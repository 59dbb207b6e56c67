import type { TFunction } from 'i18next';
import { computedStruct, makeAutoObservable, reaction } from 'mobx';
import pLimit from 'p-limit';
import type {
  NotificationAction,
  WalkNotification,
} from '../../../services/foregroundService';
import type { Unsubscribe } from '../../../services/system';
import type { AccountContext } from '../../account/accountStores';
import type { PlayerStore } from '../audio/PlayerStore';
import type { PermissionsStore } from '../PermissionsStore';
import { combineSubscriptions, runEffectWhile } from '../subscriptions';
import type { GuideStore } from './GuideStore';
import type { WalkLifecycleStore } from './WalkLifecycleStore';
import type { WalkStore } from './WalkStore';

type Context = AccountContext & {
  guide: GuideStore;
  permissions: PermissionsStore;
  player: PlayerStore;
  walk: WalkStore;
  walkLifecycle: WalkLifecycleStore;
};

/** Keeps a walk running on a locked phone, or else keeps the screen on. */
export class PocketModeStore {
  private hasServiceFailed = false;
  /** An update or a stop must not overtake the service's start. */
  private readonly runExclusiveTask = pLimit(1);
  private unsubscribe?: Unsubscribe;

  constructor(private readonly context: Context) {
    makeAutoObservable<this, 'context' | 'notification' | 'runExclusiveTask'>(
      this,
      { context: false, notification: computedStruct, runExclusiveTask: false },
    );
  }

  /** The player warns that pocket mode needs the screen on. */
  get needsScreenOn(): boolean {
    const { permissions, walk } = this.context;
    return (
      walk.isActive &&
      (!permissions.isGranted('backgroundLocation') || this.hasServiceFailed)
    );
  }

  /** `i18n.t` is not observable, so it would miss a change of language. */
  private get translate(): TFunction<'translation', 'guide.notification'> {
    const { i18n, preferences } = this.context;
    return i18n.getFixedT(
      preferences.values.language,
      'translation',
      'guide.notification',
    );
  }

  private get notificationText(): Pick<WalkNotification, 'title' | 'body'> {
    const { guide, player } = this.context;
    const { translate } = this;
    if (player.isPaused) {
      return {
        title: translate('paused'),
        body: player.place?.name ?? translate('pausedHint'),
      };
    }
    if (player.place) {
      return { title: player.place.name, body: translate('playing') };
    }
    const name = guide.nextPlace?.place.name;
    return {
      title: name ? translate('nextPlace', { name }) : translate('walking'),
      body: translate('walkingHint'),
    };
  }

  private get notification(): WalkNotification {
    const actionIds: NotificationAction[] = [
      this.context.player.isPaused ? 'play' : 'pause',
      'endWalk',
    ];
    return {
      ...this.notificationText,
      channelName: this.translate('channelName'),
      actions: actionIds.map((id) => ({ id, label: this.translate(id) })),
    };
  }

  start(): void {
    const { permissions, services, walk } = this.context;
    const { foregroundService } = services;
    this.unsubscribe = combineSubscriptions(
      foregroundService.onAction((action) => this.handleAction(action)),
      runEffectWhile(
        () => walk.isActive && permissions.isGranted('location'),
        () => this.startService(),
      ),
      runEffectWhile(
        () => this.needsScreenOn,
        () => {
          foregroundService.setScreenAwake(true);
          return () => foregroundService.setScreenAwake(false);
        },
      ),
    );
  }

  stop(): void {
    this.unsubscribe?.();
  }

  private startService(): Unsubscribe {
    const { foregroundService } = this.context.services;
    this.callService(() =>
      foregroundService.startService(this.notification),
    ).then((isStarted) => this.setServiceFailed(!isStarted));
    return combineSubscriptions(
      reaction(
        () => this.notification,
        (notification) =>
          this.callService(() =>
            foregroundService.updateNotification(notification),
          ),
      ),
      () => this.callService(() => foregroundService.stopService()),
    );
  }

  /** Resolves with whether `operation` succeeded. */
  private async callService(operation: () => Promise<void>): Promise<boolean> {
    try {
      await this.runExclusiveTask(operation);
      return true;
    } catch (error) {
      this.context.services.crashReporter.reportError(error);
      return false;
    }
  }

  private setServiceFailed(hasServiceFailed: boolean): void {
    this.hasServiceFailed = hasServiceFailed;
  }

  private handleAction(action: NotificationAction): void {
    const { player, walkLifecycle } = this.context;
    if (action === 'endWalk') {
      walkLifecycle.endWalk();
    } else if (action === 'pause') {
      player.pausePlayback();
    } else {
      player.resumePlayback();
    }
  }
}
