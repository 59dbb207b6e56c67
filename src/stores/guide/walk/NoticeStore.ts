import { MINUTE_MS, SECOND_MS, type Place } from '@hereabouts/contracts';
import { makeAutoObservable, reaction, when } from 'mobx';
import type { Unsubscribe } from '../../../services/system';
import { isInTriggerRange } from '../../../walk/trigger';
import type { AccountContext } from '../../account/accountStores';
import type { AudioOutputStore } from '../audio/AudioOutputStore';
import type { DeviceVoice } from '../audio/DeviceVoice';
import type { NarrationLoader } from '../audio/NarrationLoader';
import { NoticeChannel } from '../audio/NoticeChannel';
import type { PlayerStore } from '../audio/PlayerStore';
import type { DeadlineClock } from '../DeadlineClock';
import type { LocationStore } from '../location/LocationStore';
import type { NearbyStore } from '../location/NearbyStore';
import { combineSubscriptions, runEffectWhile } from '../subscriptions';
import type { GuideStore } from './GuideStore';
import type { RouteProgressStore } from './RouteProgressStore';
import type { WalkStore } from './WalkStore';

/** A handover between networks is over sooner, and needs no notice. */
const CONNECTION_LOSS_DELAY_MS = 10 * SECOND_MS;
const PASSED_PLACE_INTERVAL_MS = MINUTE_MS;

type Context = AccountContext & {
  audioOutput: AudioOutputStore;
  deadlineClock: DeadlineClock;
  deviceVoice: DeviceVoice;
  guide: GuideStore;
  location: LocationStore;
  narrationLoader: NarrationLoader;
  nearby: NearbyStore;
  player: PlayerStore;
  routeProgress: RouteProgressStore;
  walk: WalkStore;
};

/**
 * Says what the user cannot see in a pocket. A notice waits for the end of the
 * narration, and is dropped if it no longer applies by then.
 */
export class NoticeStore {
  private isConnectionLost = false;
  private canNamePlace = true;
  private readonly namedPlaceIds = new Set<string>();
  private readonly channel: NoticeChannel;
  private cancelConnectionTimer?: Unsubscribe;
  private cancelNamingTimer?: Unsubscribe;
  private unsubscribe?: Unsubscribe;

  constructor(private readonly context: Context) {
    this.channel = new NoticeChannel(context);
    makeAutoObservable<this, 'context'>(this, { context: false });
  }

  /** The last stop's own episode comes first. */
  private get isRouteOver(): boolean {
    const { guide, player, routeProgress } = this.context;
    return (
      routeProgress.isFinished &&
      ![player.place, guide.pendingPlace].some(
        (place) => place && routeProgress.isStop(place.id),
      )
    );
  }

  private get passedPlace(): Place | undefined {
    const { guide, location, narrationLoader, nearby, preferences } =
      this.context;
    const isNamingAllowed =
      this.canNamePlace &&
      this.channel.isFree &&
      guide.isPlayerFree &&
      location.canTrigger &&
      preferences.values.betweenMode === 'episodes';
    return isNamingAllowed
      ? nearby.candidates
          .filter(isInTriggerRange)
          .map(({ place }) => place)
          .find(
            (place) =>
              !this.namedPlaceIds.has(place.id) &&
              narrationLoader.isKnownWithoutEpisode(place),
          )
      : undefined;
  }

  start(): void {
    this.unsubscribe = runEffectWhile(
      () => this.context.walk.isActive,
      () => this.watchWalk(),
    );
  }

  stop(): void {
    this.unsubscribe?.();
  }

  private watchWalk(): Unsubscribe {
    const { location, network, routeProgress } = this.context;
    const finishedRouteId = routeProgress.isFinished && routeProgress.route?.id;
    return combineSubscriptions(
      runEffectWhile(
        () => location.signal === 'lost',
        () => this.queueNotice('signalLost'),
      ),
      runEffectWhile(
        () => this.isConnectionLost,
        () => this.queueNotice('connectionLost'),
      ),
      runEffectWhile(
        // A continued walk does not announce the same finish again.
        () =>
          routeProgress.isFinished &&
          routeProgress.route?.id !== finishedRouteId,
        () => this.queueNotice('routeFinished', () => this.isRouteOver),
      ),
      reaction(
        () => network.isOnline,
        (isOnline) => this.handleConnectionChange(isOnline),
      ),
      reaction(
        () => this.passedPlace,
        (place) => place && this.namePlace(place),
        { fireImmediately: true },
      ),
      reaction(
        () => this.context.audioOutput.isSuspended,
        () => this.channel.clearNotice(),
      ),
      () => this.resetNotices(),
    );
  }

  private queueNotice(
    name: 'signalLost' | 'connectionLost' | 'routeFinished',
    isDue = (): boolean => true,
  ): Unsubscribe {
    return when(
      () => this.channel.isFree && isDue(),
      () => this.channel.speakText(this.context.i18n.t(`guide.notice.${name}`)),
    );
  }

  private handleConnectionChange(isOnline: boolean): void {
    this.cancelConnectionTimer?.();
    this.isConnectionLost = false;
    if (!isOnline) {
      this.cancelConnectionTimer = this.context.deadlineClock.startTimer(
        () => this.markConnectionLost(),
        CONNECTION_LOSS_DELAY_MS,
      );
    }
  }

  private markConnectionLost(): void {
    this.isConnectionLost = true;
  }

  private namePlace({ id, name }: Place): void {
    const { deadlineClock, i18n } = this.context;
    this.namedPlaceIds.add(id);
    this.canNamePlace = false;
    this.cancelNamingTimer = deadlineClock.startTimer(
      () => this.allowNaming(),
      PASSED_PLACE_INTERVAL_MS,
    );
    this.channel.speakText(i18n.t('guide.notice.passedPlace', { name }));
  }

  private allowNaming(): void {
    this.cancelNamingTimer?.();
    this.canNamePlace = true;
  }

  private resetNotices(): void {
    this.handleConnectionChange(true);
    this.allowNaming();
    this.namedPlaceIds.clear();
    this.channel.clearNotice();
  }
}
