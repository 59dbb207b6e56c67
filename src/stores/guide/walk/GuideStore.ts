import type { Place } from '@hereabouts/contracts';
import { makeAutoObservable, observableRef, reaction } from 'mobx';
import type { Unsubscribe } from '../../../services/system';
import {
  getPlaceIdentity,
  selectCurrentCandidate,
  type Candidate,
} from '../../../walk/candidates';
import type { Side } from '../../../walk/heading';
import { isLeftBehind, selectPendingCandidate } from '../../../walk/queue';
import { isInTriggerRange } from '../../../walk/trigger';
import type { UserContext } from '../../context';
import type { AudioOutputStore } from '../audio/AudioOutputStore';
import type { NarrationLoader } from '../audio/NarrationLoader';
import type { Narration, PlayerStore } from '../audio/PlayerStore';
import type { LocationStore } from '../location/LocationStore';
import type { NearbyStore } from '../location/NearbyStore';
import { combineSubscriptions, runEffectWhile } from '../subscriptions';
import type { RouteProgressStore } from './RouteProgressStore';
import type { WalkStore } from './WalkStore';

/** About six minutes of walking. */
const MAX_JUST_PASSED_DISTANCE_M = 500;

export interface NextPlace extends Candidate {
  side?: Side;
  isRouteStop: boolean;
}

type Context = UserContext & {
  audioOutput: AudioOutputStore;
  location: LocationStore;
  narrationLoader: NarrationLoader;
  nearby: NearbyStore;
  player: PlayerStore;
  routeProgress: RouteProgressStore;
  walk: WalkStore;
};

/** Triggers places during a walk, through a queue of one. */
export class GuideStore {
  /** Has triggered, and plays when the player is free. */
  pendingPlace: Place | undefined = undefined;
  private droppedPlace: Place | undefined = undefined;
  /** Includes failed places, which would otherwise trigger on every fix. */
  private readonly attemptedIdentities = new Set<string>();
  private unsubscribe?: Unsubscribe;

  constructor(private readonly context: Context) {
    makeAutoObservable<this, 'context' | 'droppedPlace'>(this, {
      context: false,
      droppedPlace: observableRef,
      pendingPlace: observableRef,
    });
  }

  /** The candidates that can still trigger, nearest first. */
  get unplayedCandidates(): Candidate[] {
    const { candidates } = this.context.nearby;
    return candidates.filter(({ place }) => this.isUnplayed(place));
  }

  /** The pending place, else the route's next stop, else the nearest ahead. */
  get nextPlace(): NextPlace | undefined {
    const { location, routeProgress } = this.context;
    const candidates = this.unplayedCandidates.filter(
      ({ place }) => place.id !== this.justPassedPlace?.id,
    );
    const next =
      candidates.find(({ place }) => place.id === this.pendingPlace?.id) ??
      routeProgress.nextStop ??
      candidates.find(({ place }) => location.getSide(place)) ??
      candidates.at(0);
    return (
      next && {
        ...next,
        side: location.getSide(next.place),
        isRouteStop: routeProgress.isStop(next.place.id),
      }
    );
  }

  /** A place that was left behind before its turn came. */
  get justPassedPlace(): Place | undefined {
    const place = this.droppedPlace;
    if (!place || place.id === this.pendingPlace?.id) {
      return undefined;
    }
    const distanceM = this.context.location.getDistanceM(place) ?? Infinity;
    return this.isUnplayed(place) && distanceM <= MAX_JUST_PASSED_DISTANCE_M
      ? place
      : undefined;
  }

  /** What "this" means in a question: the current or last place, or the area. */
  get subjectPlace(): Place | undefined {
    const { nearby, player } = this.context;
    const playingPlace = this.isAboutNearbyArea(player.narration)
      ? undefined
      : player.place;
    const lastPlace = this.isAboutNearbyArea(player.lastNarration)
      ? undefined
      : player.lastNarration?.place;
    const visibleCandidates = nearby.candidates.filter(
      (candidate) => !isLeftBehind(candidate),
    );
    const candidate =
      visibleCandidates.find(({ place }) => place.id === lastPlace?.id) ??
      selectCurrentCandidate(visibleCandidates.filter(isInTriggerRange));
    return (
      playingPlace ??
      candidate?.place ??
      nearby.containingAreas.at(0) ??
      lastPlace ??
      selectCurrentCandidate(nearby.candidates)?.place
    );
  }

  get isPlayerFree(): boolean {
    const { audioOutput, player } = this.context;
    return player.status === 'idle' && !audioOutput.isSuspended;
  }

  /** The triggered place, if the user has left it while it is being prepared. */
  private get stalePlace(): Place | undefined {
    const { location, player } = this.context;
    const { place, trigger } = player.narration ?? {};
    if (!place || trigger !== 'arrival' || player.status !== 'preparing') {
      return undefined;
    }
    const distanceM = location.getDistanceM(place) ?? 0;
    return isLeftBehind({ place, distanceM }) ? place : undefined;
  }

  start(): void {
    this.unsubscribe = runEffectWhile(
      () => this.context.walk.isActive,
      () => this.startGuiding(),
    );
  }

  stop(): void {
    this.unsubscribe?.();
  }

  private startGuiding(): Unsubscribe {
    const { location, nearby, network, walk } = this.context;
    this.resetGuide();
    return combineSubscriptions(
      reaction(
        () => [this.unplayedCandidates, location.canTrigger, this.isPlayerFree],
        () => this.advanceQueue(),
        { fireImmediately: true },
      ),
      reaction(
        () => this.stalePlace,
        (place) => place && this.dropStalePlace(place),
      ),
      reaction(
        () => network.isOnline,
        (isOnline) => isOnline && this.attemptedIdentities.clear(),
      ),
      reaction(
        () => !walk.record?.title && nearby.containingAreas.at(0)?.name,
        (title) => title && walk.updateRecord({ title }),
        { fireImmediately: true },
      ),
      () => this.resetGuide(),
    );
  }

  /** An area episode can be about a town 10 km away, which is not "here". */
  private isAboutNearbyArea(narration?: Narration): boolean {
    const { containingAreas } = this.context.nearby;
    return (
      narration?.trigger === 'silence' &&
      !containingAreas.some(({ id }) => id === narration.place.id)
    );
  }

  private isUnplayed(place: Place): boolean {
    const { narrationLoader, player, walk } = this.context;
    return !(
      walk.hasPlayed(place) ||
      place.id === player.narration?.place.id ||
      this.attemptedIdentities.has(getPlaceIdentity(place)) ||
      narrationLoader.isKnownWithoutEpisode(place)
    );
  }

  private selectCandidate(): Candidate | undefined {
    const { location, player } = this.context;
    const candidates = this.unplayedCandidates;
    if (!location.canTrigger) {
      return candidates.find(({ place }) => place.id === this.pendingPlace?.id);
    }
    // A walk opens with the place that Home showed.
    const isOpening = !player.narration && !player.lastNarration;
    const current = isOpening ? selectCurrentCandidate(candidates) : undefined;
    return current && isInTriggerRange(current)
      ? current
      : selectPendingCandidate(candidates, this.pendingPlace?.id);
  }

  private advanceQueue(): void {
    const { location, player } = this.context;
    const candidate = this.selectCandidate();
    if (!candidate || (this.isPlayerFree && isLeftBehind(candidate))) {
      this.droppedPlace = this.pendingPlace ?? this.droppedPlace;
      this.pendingPlace = undefined;
    } else if (this.isPlayerFree && location.isOnFoot) {
      this.pendingPlace = undefined;
      this.attemptedIdentities.add(getPlaceIdentity(candidate.place));
      player.startNarration({ place: candidate.place, trigger: 'arrival' });
    } else {
      this.pendingPlace = candidate.place;
    }
  }

  private dropStalePlace(place: Place): void {
    this.context.player.cancelNarration();
    this.attemptedIdentities.delete(getPlaceIdentity(place));
    this.droppedPlace = place;
  }

  private resetGuide(): void {
    this.context.player.closePlayer();
    this.pendingPlace = undefined;
    this.droppedPlace = undefined;
    this.attemptedIdentities.clear();
  }
}
