import type { ApiErrorCode, ApiResponse, Place } from '@hereabouts/contracts';
import { compareShallow, makeAutoObservable, reaction } from 'mobx';
import type { Unsubscribe } from '../../../services/system';
import {
  selectCurrentCandidate,
  type Candidate,
} from '../../../walk/candidates';
import { canTriggerSoon } from '../../../walk/prefetchSelection';
import { isInTriggerRange } from '../../../walk/trigger';
import type { AccountContext } from '../../account/accountStores';
import type { NarrationLoader } from '../audio/NarrationLoader';
import type { WalkStore } from '../walk/WalkStore';
import type { LocationProblem, LocationStore } from './LocationStore';
import type { NearbyStore } from './NearbyStore';

export type HomeState =
  | { kind: 'locationNeeded'; problem: LocationProblem }
  /** Waiting for a position, or for the places around it. */
  | { kind: 'locating' }
  /** No position has arrived for a minute. The watch continues. */
  | { kind: 'noSignal' }
  | {
      kind: 'place';
      place: Place;
      distanceM: number;
      /** Within trigger range, so a walk starts with this place. */
      isHere: boolean;
      /** Nearest first. */
      otherPlaces: Place[];
    }
  | { kind: 'nothingNearby'; town?: Place; nearestSight?: Candidate }
  | { kind: 'offline'; nearestDownload?: Candidate }
  /** `nearby.refreshPlaces` retries. */
  | { kind: 'error'; errorCode: ApiErrorCode; nearestDownload?: Candidate };

type Context = AccountContext & {
  location: LocationStore;
  narrationLoader: NarrationLoader;
  nearby: NearbyStore;
  walk: WalkStore;
};

/** What Home shows. It prefetches that place, so a walk starts without a wait. */
export class HomeStore {
  private unsubscribe?: Unsubscribe;

  constructor(private readonly context: Context) {
    makeAutoObservable<this, 'context'>(this, { context: false });
  }

  get state(): HomeState {
    const { location, nearby } = this.context;
    if (location.problem) {
      return { kind: 'locationNeeded', problem: location.problem };
    }
    if (!location.position) {
      return { kind: location.signal === 'lost' ? 'noSignal' : 'locating' };
    }
    const current = selectCurrentCandidate(nearby.candidates);
    if (!current) {
      return this.stateWithoutCandidates;
    }
    return {
      kind: 'place',
      ...current,
      isHere: isInTriggerRange(current),
      otherPlaces: nearby.candidates
        .map(({ place }) => place)
        .filter(({ id }) => id !== current.place.id),
    };
  }

  private get stateWithoutCandidates(): HomeState {
    const { nearby, network } = this.context;
    const { serverResponse, downloadedResponse } = nearby;
    const nearestDownload = this.measureNearestSight(downloadedResponse);
    if (!network.isOnline) {
      return { kind: 'offline', nearestDownload };
    }
    if (nearby.errorCode) {
      return { kind: 'error', errorCode: nearby.errorCode, nearestDownload };
    }
    if (!serverResponse || (serverResponse.isPartial && nearby.isLoading)) {
      return { kind: 'locating' };
    }
    if (serverResponse.isPartial) {
      return {
        kind: 'error',
        errorCode: 'sourcesUnavailable',
        nearestDownload,
      };
    }
    return {
      kind: 'nothingNearby',
      town: nearby.containingAreas.at(-1),
      nearestSight: this.measureNearestSight(serverResponse),
    };
  }

  private get prefetchPlace(): Place | undefined {
    const { location, network, walk } = this.context;
    const isPrefetchUseful =
      network.isOnline && !walk.isActive && canTriggerSoon(location.track);
    return isPrefetchUseful && this.state.kind === 'place'
      ? this.state.place
      : undefined;
  }

  start(): void {
    const { narrationLoader, preferences } = this.context;
    this.unsubscribe = reaction(
      () => ({ place: this.prefetchPlace, voice: preferences.values.voice }),
      ({ place }) => place && narrationLoader.prefetchNarration(place),
      { equals: compareShallow, fireImmediately: true },
    );
  }

  stop(): void {
    this.unsubscribe?.();
  }

  /** The user may have left the range of `response.places` since the request. */
  private measureNearestSight(
    response: ApiResponse<'listNearbyPlaces'> | undefined,
  ): Candidate | undefined {
    const place = response?.nearestSight ?? response?.places.at(0);
    const distanceM = place && this.context.location.getDistanceM(place);
    return place && distanceM !== undefined ? { place, distanceM } : undefined;
  }
}
