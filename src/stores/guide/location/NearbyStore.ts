import {
  CANDIDATE_RADIUS_M,
  getDistanceM,
  getErrorCode,
  MINUTE_MS,
  SECOND_MS,
  type ApiErrorCode,
  type ApiResponse,
  type Language,
  type Place,
  type Position,
} from '@hereabouts/contracts';
import { computed, makeAutoObservable, observableRef, reaction } from 'mobx';
import type { Unsubscribe } from '../../../services/system';
import {
  mergePlaces,
  rankCandidates,
  type Candidate,
} from '../../../walk/candidates';
import { isAtVehicleSpeed } from '../../../walk/speed';
import type { LibraryContext } from '../../library/libraryStores';
import type { DeadlineClock } from '../DeadlineClock';
import { combineSubscriptions } from '../subscriptions';
import type { RouteProgressStore } from '../walk/RouteProgressStore';
import type { LocationStore } from './LocationStore';

const REFRESH_DISTANCE_M = 100;
/** A vehicle covers 100 m in seconds, and nothing triggers during a ride. */
const VEHICLE_REFRESH_INTERVAL_MS = MINUTE_MS;
/** After the last retry, only movement, a reconnect or the user asks again. */
const RETRY_DELAYS_MS = [2, 5, 15, 30, 60].map((sec) => sec * SECOND_MS);

type NearbyResponse = ApiResponse<'listNearbyPlaces'>;

interface NearbyRequest {
  position: Position;
  language: Language;
  sentAtMs: number;
  retryCount: number;
}

type Context = LibraryContext & {
  deadlineClock: DeadlineClock;
  location: LocationStore;
  routeProgress: RouteProgressStore;
};

function isWithinRefreshDistance(left?: Position, right?: Position): boolean {
  return left && right
    ? getDistanceM(left, right) < REFRESH_DISTANCE_M
    : left === right;
}

/** The places and areas around the user, from the server and from downloads. */
export class NearbyStore {
  isLoading = false;
  /** Set while the latest request has failed. */
  errorCode: ApiErrorCode | undefined = undefined;
  private request: NearbyRequest | undefined = undefined;
  private reply: (NearbyResponse & NearbyRequest) | undefined = undefined;
  private cancelRetryTimer?: Unsubscribe;
  private unsubscribe?: Unsubscribe;

  constructor(private readonly context: Context) {
    makeAutoObservable<
      this,
      'coarsePosition' | 'context' | 'reply' | 'request'
    >(this, {
      coarsePosition: computed({ equals: isWithinRefreshDistance }),
      context: false,
      reply: observableRef,
      request: observableRef,
    });
  }

  /** Within `CANDIDATE_RADIUS_M`, nearest first. Offline, downloads only. */
  get candidates(): Candidate[] {
    const { location, network, routeProgress } = this.context;
    if (!location.position) {
      return [];
    }
    const places = mergePlaces([
      ...(this.serverResponse?.places ?? []),
      ...(network.isOnline ? routeProgress.stops : []),
      ...this.localizePlaces(this.downloadedResponse?.places ?? []),
    ]);
    return rankCandidates(places, location.position).filter(
      ({ distanceM }) => distanceM <= CANDIDATE_RADIUS_M,
    );
  }

  /** The neighbourhood and the town that the user is in, smallest first. */
  get containingAreas(): Place[] {
    return this.serverResponse?.containingAreas ?? [];
  }

  /** What area episodes tell about: containing or nearby areas, smallest first. */
  get topicAreas(): Place[] {
    return this.serverResponse?.areas.length
      ? this.serverResponse.areas
      : this.localizePlaces(this.downloadedResponse?.areas ?? []);
  }

  /** Absent offline, and until the server has answered for this position. */
  get serverResponse(): NearbyResponse | undefined {
    const { location, network } = this.context;
    const isCurrent =
      network.isOnline &&
      this.reply &&
      location.position &&
      getDistanceM(this.reply.position, location.position) <=
        CANDIDATE_RADIUS_M;
    return isCurrent ? this.reply : undefined;
  }

  get downloadedResponse(): NearbyResponse | undefined {
    const { downloads } = this.context;
    return (
      this.coarsePosition && downloads.listNearbyPlaces(this.coarsePosition)
    );
  }

  /** Changes every 100 m, so that a fix does not measure every download. */
  private get coarsePosition(): Position | undefined {
    return this.context.location.position;
  }

  private get isRefreshDue(): boolean {
    const { deadlineClock, location, network, preferences } = this.context;
    if (!network.isOnline || !location.isWatching || !location.position) {
      return false;
    }
    if (this.request?.language !== preferences.values.language) {
      return true;
    }
    const isThrottled =
      location.track !== undefined &&
      isAtVehicleSpeed(location.track.fixes) &&
      deadlineClock.getTimeMs() - this.request.sentAtMs <
        VEHICLE_REFRESH_INTERVAL_MS;
    const movedM = getDistanceM(this.request.position, location.position);
    return movedM >= REFRESH_DISTANCE_M && !isThrottled;
  }

  start(): void {
    this.unsubscribe = combineSubscriptions(
      reaction(
        () => this.isRefreshDue,
        (isRefreshDue) => isRefreshDue && this.refreshPlaces(),
        { fireImmediately: true },
      ),
      reaction(
        () => this.context.network.isOnline,
        (isOnline) => !isOnline && this.cancelRequest(),
      ),
    );
  }

  stop(): void {
    this.unsubscribe?.();
    this.cancelRequest();
  }

  async refreshFromServer(): Promise<void> {
    if (!this.isLoading && (this.errorCode || this.reply?.isPartial)) {
      await this.refreshPlaces();
    }
  }

  /** Never rejects: a failure shows in `errorCode`. */
  refreshPlaces(): Promise<void> {
    this.errorCode = undefined;
    return this.sendRequest(0);
  }

  /** A download keeps its language; the place store may have the current one. */
  private localizePlaces(places: readonly Place[]): Place[] {
    return this.context.places.getPlaces(places.map(({ id }) => id));
  }

  private cancelRequest(): void {
    this.cancelRetryTimer?.();
    this.request = undefined;
    this.isLoading = false;
  }

  private async sendRequest(retryCount: number): Promise<void> {
    const { deadlineClock, location, preferences, services } = this.context;
    const { position } = location;
    const { language } = preferences.values;
    if (!position) {
      return;
    }
    const sentAtMs = deadlineClock.getTimeMs();
    const request = { position, language, sentAtMs, retryCount };
    this.cancelRequest();
    this.request = request;
    this.isLoading = true;
    try {
      const response = await services.api.callFunction('listNearbyPlaces', {
        position,
        language,
      });
      this.finishRequest(request, { response });
    } catch (error) {
      this.finishRequest(request, { errorCode: getErrorCode(error) });
    }
  }

  private finishRequest(
    request: NearbyRequest,
    result: { response?: NearbyResponse; errorCode?: ApiErrorCode },
  ): void {
    if (request !== this.request) {
      return;
    }
    const { response, errorCode } = result;
    // The first reply for a new area is often partial, and the retry complete.
    this.isLoading = response?.isPartial === true && request.retryCount === 0;
    this.errorCode = errorCode;
    if (response) {
      this.saveResponse(request, response);
    }
    const retryDelayMs = RETRY_DELAYS_MS.at(request.retryCount);
    if (retryDelayMs && (!response || response.isPartial)) {
      this.cancelRetryTimer = this.context.deadlineClock.startTimer(
        () => this.sendRequest(request.retryCount + 1),
        retryDelayMs,
      );
    }
  }

  /** A partial response does not remove the candidates that it lacks. */
  private saveResponse(request: NearbyRequest, response: NearbyResponse): void {
    const { places, areas, nearestSight, isPartial } = response;
    const keptPlaces =
      isPartial && this.reply?.language === request.language
        ? this.candidates.map(({ place }) => place)
        : [];
    this.reply = {
      ...request,
      ...response,
      places: mergePlaces([...places, ...keptPlaces]),
    };
    this.context.places.rememberPlaces(
      [...places, ...areas, ...(nearestSight ? [nearestSight] : [])],
      request.language,
    );
  }
}
