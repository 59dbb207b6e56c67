import type { Place, Route } from '@hereabouts/contracts';
import { makeAutoObservable, reaction } from 'mobx';
import type { Unsubscribe } from '../../../services/system';
import { rankCandidates, type Candidate } from '../../../walk/candidates';
import { isInTriggerRange } from '../../../walk/trigger';
import type { LibraryContext } from '../../library/libraryStores';
import type { LocationStore } from '../location/LocationStore';
import type { WalkStore } from './WalkStore';

type Context = LibraryContext & { location: LocationStore; walk: WalkStore };

/** A stop is reached on arrival, in any order, whether or not it is narrated. */
export class RouteProgressStore {
  private unsubscribe?: Unsubscribe;

  constructor(private readonly context: Context) {
    makeAutoObservable<this, 'context'>(this, { context: false });
  }

  /** The route of the walk in progress. */
  get route(): Route | undefined {
    const { routes, walk } = this.context;
    return walk.record?.routeId
      ? routes.getRoute(walk.record.routeId)
      : undefined;
  }

  get stops(): Place[] {
    return this.context.places.getPlaces(this.route?.stopPlaceIds ?? []);
  }

  get reachedStopIds(): string[] {
    const reachedStopIds = this.context.walk.record?.reachedStopIds ?? [];
    return reachedStopIds.filter((id) => this.isStop(id));
  }

  /** The nearest stop that has not been reached. */
  get nextStop(): Candidate | undefined {
    return this.remainingStops.at(0);
  }

  get isFinished(): boolean {
    return this.reachedStopIds.length === this.route?.stopPlaceIds.length;
  }

  private get remainingStops(): Candidate[] {
    const { position } = this.context.location;
    const stops = this.stops.filter(
      ({ id }) => !this.reachedStopIds.includes(id),
    );
    return position ? rankCandidates(stops, position) : [];
  }

  private get arrivedStop(): Place | undefined {
    return this.context.location.canTrigger
      ? this.remainingStops.find(isInTriggerRange)?.place
      : undefined;
  }

  start(): void {
    this.unsubscribe = reaction(
      () => this.arrivedStop,
      (stop) =>
        stop &&
        this.context.walk.updateRecord({
          reachedStopIds: [...this.reachedStopIds, stop.id],
        }),
    );
  }

  stop(): void {
    this.unsubscribe?.();
  }

  isStop(placeId: string): boolean {
    return this.route?.stopPlaceIds.includes(placeId) ?? false;
  }
}
