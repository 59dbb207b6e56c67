import { type Place, type Route } from '@hereabouts/contracts';
import {
  compareShallow,
  makeAutoObservable,
  observableRef,
  runInAction,
} from 'mobx';
import { getPlaceIdentity } from '../../walk/candidates';
import { removeDuplicatePlaces } from '../library/downloads/listDownloadedPlaces';
import { type LibraryContext } from '../library/libraryStores';
import {
  findNameRefusal,
  findStopRefusal,
  type NameRefusal,
} from '../library/routeRules';
import { type RouteRefusal } from '../library/RouteStore';

export interface RouteDraftOptions {
  name: string;
  stops: readonly Place[];
  origin: Route['origin'];
  /** The stored route that the draft edits. */
  routeId?: string;
}

/** The route editor's unsaved route. A refusal leaves it unchanged. */
export class RouteDraftStore {
  name: string;
  stops: readonly Place[];
  nameRefusal: NameRefusal | undefined = undefined;
  refusal: RouteRefusal | undefined = undefined;
  savedRoute: Route | undefined = undefined;

  constructor(
    private readonly context: LibraryContext,
    private readonly initial: RouteDraftOptions,
  ) {
    this.name = initial.name;
    this.stops = initial.stops;
    makeAutoObservable<this, 'context' | 'initial'>(this, {
      context: false,
      initial: false,
      savedRoute: observableRef,
      stops: observableRef,
    });
  }

  get isNew(): boolean {
    return this.initial.routeId === undefined;
  }

  /** A new route's initial content, such as a suggestion, is unsaved too. */
  get hasUnsavedChanges(): boolean {
    const stored = this.isNew ? { name: '', stops: [] } : this.initial;
    const isUnchanged =
      this.name === stored.name &&
      compareShallow(listIds(this.stops), listIds(stored.stops));
    return !this.savedRoute && !isUnchanged;
  }

  /** The initial stops, which need not be saved places, then the saved places. */
  get selectablePlaces(): Place[] {
    const { places, savedPlaces } = this.context;
    return removeDuplicatePlaces([
      ...this.initial.stops,
      ...places.getPlaces(savedPlaces.placeIds),
    ]);
  }

  /** Starts at 1. Absent for a place that is not a stop. */
  getStopNumber(placeId: string): number | undefined {
    const index = listIds(this.stops).indexOf(placeId);
    return index === -1 ? undefined : index + 1;
  }

  setName(name: string): void {
    this.name = name;
    this.nameRefusal = undefined;
  }

  addStop(place: Place): void {
    const stops = [...this.stops, place];
    const refusal = findStopRefusal(stops.map(getPlaceIdentity));
    if (refusal && refusal !== 'tooFewStops') {
      this.refusal = refusal;
    } else {
      this.setStops(stops);
    }
  }

  removeStop(placeId: string): void {
    this.setStops(this.stops.filter(({ id }) => id !== placeId));
  }

  moveStop(fromIndex: number, toIndex: number): void {
    const stops = [...this.stops];
    const [stop] = stops.splice(fromIndex, 1);
    stops.splice(toIndex, 0, stop);
    this.setStops(stops);
  }

  /** Sets `refusal`, and returns whether the stops are valid. */
  validateStops(): boolean {
    this.refusal = findStopRefusal(listIds(this.stops));
    return this.refusal === undefined;
  }

  /** Sets either `savedRoute` or a refusal. */
  async saveDraft(): Promise<void> {
    this.nameRefusal = findNameRefusal(this.name);
    if (!this.validateStops() || this.nameRefusal) {
      return;
    }
    const { routes } = this.context;
    const { origin, routeId } = this.initial;
    const { name, stops } = this;
    const { route, refusal } = await (routeId
      ? routes.updateRoute(routeId, { name, stops })
      : routes.createRoute({ name, stops, origin }));
    runInAction(() => {
      this.savedRoute = route;
      this.refusal = refusal;
    });
  }

  private setStops(stops: readonly Place[]): void {
    this.stops = stops;
    this.refusal = undefined;
  }
}

function listIds(places: readonly Place[]): string[] {
  return places.map(({ id }) => id);
}
