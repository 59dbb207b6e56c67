import {
  getDistanceM,
  getDistanceToPlaceM,
  getNearestPlacePoint,
  SECOND_MS,
  type Place,
  type Position,
} from '@hereabouts/contracts';
import { makeAutoObservable, observableRef } from 'mobx';
import type { LocationError, LocationFix } from '../../../services/location';
import type { Unsubscribe } from '../../../services/system';
import {
  addFix,
  getLastFix,
  isAccurateFix,
  type Track,
} from '../../../walk/fixFilter';
import { getHeadingDeg, getSide, type Side } from '../../../walk/heading';
import { isOnFoot } from '../../../walk/trigger';
import type { UserContext } from '../../context';
import type { DeadlineClock } from '../DeadlineClock';
import type { PermissionsStore } from '../PermissionsStore';
import { combineSubscriptions, runEffectWhile } from '../subscriptions';
import type { WalkStore } from '../walk/WalkStore';

/** A few inaccurate fixes are normal between tall buildings. */
const WEAK_SIGNAL_DELAY_MS = 15 * SECOND_MS;
const LOST_SIGNAL_DELAY_MS = 60 * SECOND_MS;

type LocationSignal = 'searching' | 'good' | 'weak' | 'lost';

/** Something that only the user can fix. See `PermissionStatus`. */
export type LocationProblem =
  'requestable' | 'blocked' | 'approximate' | 'servicesOff';

type WatchMode = 'foreground' | 'background';

type Context = UserContext & {
  deadlineClock: DeadlineClock;
  permissions: PermissionsStore;
  walk: WalkStore;
};

/** Owns the one position watch, which runs in the foreground and on a walk. */
export class LocationStore {
  /** The best known position. It is coarse unless `signal` is `good`. */
  position: Position | undefined = undefined;
  track: Track | undefined = undefined;
  signal: LocationSignal = 'searching';
  private areServicesOff = false;
  private accurateFixAtMs = 0;
  private cancelSignalTimer?: Unsubscribe;
  private unsubscribe?: Unsubscribe;

  constructor(private readonly context: Context) {
    makeAutoObservable<this, 'context'>(this, {
      context: false,
      position: observableRef,
      track: observableRef,
    });
  }

  get problem(): LocationProblem | undefined {
    const status = this.context.permissions.statuses.location;
    if (status !== 'granted') {
      return status;
    }
    return this.areServicesOff ? 'servicesOff' : undefined;
  }

  /** Also true while the speed is unknown. */
  get isOnFoot(): boolean {
    return !this.track || isOnFoot(this.track);
  }

  /** Whether the position and the speed allow a place to trigger. */
  get canTrigger(): boolean {
    return this.signal === 'good' && this.isOnFoot;
  }

  /** Absent unless the walking direction is reliable. */
  get headingDeg(): number | undefined {
    return this.track && this.signal === 'good'
      ? getHeadingDeg(this.track.fixes)
      : undefined;
  }

  get isWatching(): boolean {
    return this.watchMode !== undefined;
  }

  private get watchMode(): WatchMode | undefined {
    const { appState, permissions, walk } = this.context;
    if (!permissions.isGranted('location')) {
      return undefined;
    }
    if (walk.isActive && permissions.isGranted('backgroundLocation')) {
      return 'background';
    }
    return walk.isActive || appState.isForeground ? 'foreground' : undefined;
  }

  start(): void {
    this.unsubscribe = runEffectWhile(
      () => this.watchMode,
      (watchMode) => this.startWatch(watchMode),
    );
  }

  stop(): void {
    this.unsubscribe?.();
  }

  /** The distance to the outline of `place`. Absent without a position. */
  getDistanceM(place: Place): number | undefined {
    return this.position && getDistanceToPlaceM(this.position, place);
  }

  /** Absent unless the walking direction is reliable. */
  getSide(place: Place): Side | undefined {
    if (!this.track || this.headingDeg === undefined) {
      return undefined;
    }
    const fix = getLastFix(this.track);
    return getSide(fix, this.headingDeg, getNearestPlacePoint(fix, place));
  }

  private startWatch(watchMode: WatchMode): Unsubscribe {
    const { deadlineClock, services } = this.context;
    this.accurateFixAtMs = deadlineClock.getTimeMs();
    this.restartSignalTimer();
    return combineSubscriptions(
      services.location.watchPosition({
        isBackground: watchMode === 'background',
        onFix: (fix) => this.handleFix(fix),
        onError: (error) => this.handleError(error),
      }),
      () => this.handleWatchEnd(),
    );
  }

  private handleWatchEnd(): void {
    this.cancelSignalTimer?.();
    if (!this.isWatching) {
      // The user can be anywhere when the next watch starts.
      this.track = undefined;
      this.signal = 'searching';
    }
  }

  private handleFix(fix: LocationFix): void {
    this.areServicesOff = false;
    this.restartSignalTimer();
    if (isAccurateFix(fix)) {
      this.addAccurateFix(fix);
    } else {
      this.addCoarseFix(fix);
    }
    this.context.deadlineClock.runOverdueTimers();
  }

  private addAccurateFix(fix: LocationFix): void {
    this.accurateFixAtMs = this.context.deadlineClock.getTimeMs();
    this.track = addFix(this.track, fix);
    if (getLastFix(this.track) === fix) {
      this.position = { lat: fix.lat, lon: fix.lon };
      this.signal = 'good';
      this.context.walk.recordTrack(this.track);
    }
  }

  /** Indoors, a coarse fix may be all that Home has to show the surroundings. */
  private addCoarseFix(fix: LocationFix): void {
    const coarseDurationMs =
      this.context.deadlineClock.getTimeMs() - this.accurateFixAtMs;
    if (coarseDurationMs >= WEAK_SIGNAL_DELAY_MS) {
      this.signal = 'weak';
    }
    const hasMoved =
      !this.position || getDistanceM(this.position, fix) > 2 * fix.accuracyM;
    if (this.signal !== 'good' && hasMoved) {
      this.position = { lat: fix.lat, lon: fix.lon };
    }
  }

  private handleError(error: LocationError): void {
    if (error === 'servicesOff') {
      this.areServicesOff = true;
    } else if (error === 'denied') {
      this.context.permissions.refreshStatuses();
    }
  }

  private restartSignalTimer(): void {
    this.cancelSignalTimer?.();
    this.cancelSignalTimer = this.context.deadlineClock.startTimer(
      () => this.markSignalLost(),
      LOST_SIGNAL_DELAY_MS,
    );
  }

  private markSignalLost(): void {
    this.signal = 'lost';
  }
}
