import {
  estimateRouteGeometry,
  routeSchema,
  type Place,
  type Route,
  type RouteGeometry,
} from '@hereabouts/contracts';
import { compareShallow, computed, makeObservable } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { getPlaceIdentity } from '../../walk/candidates';
import { runInBackground } from '../backgroundTask';
import type { ContentContext } from '../content/contentStores';
import { RequestDeduplicator } from '../content/RequestDeduplicator';
import {
  appendEstimatedLeg,
  findNameRefusal,
  findStopRefusal,
  type NameRefusal,
  type StopRefusal,
} from './routeRules';
import { SyncedRecords, type FirstLoad } from './SyncedRecords';
import { getTimestamp, sortNewestFirst } from './timestamps';

export interface RouteDraft {
  name: string;
  stops: readonly Place[];
}

interface NewRouteDraft extends RouteDraft {
  origin?: Route['origin'];
  /** The geometry of `stops` in this order, when a suggestion supplied it. */
  geometry?: RouteGeometry;
}

export type RouteRefusal = NameRefusal | StopRefusal | 'routeDeleted';

/** After a refusal, nothing has changed. */
type RouteResult =
  | { route: Route; refusal?: undefined }
  | { route?: undefined; refusal: RouteRefusal };

export class RouteStore {
  private readonly records: SyncedRecords<Route>;
  private readonly measurements = new RequestDeduplicator<RouteGeometry>();

  constructor(private readonly context: ContentContext) {
    this.records = new SyncedRecords(context, {
      name: 'routes',
      schema: routeSchema,
      getId: ({ id }) => id,
    });
    makeObservable(this, { items: computed });
    context.places.references.addSource(() =>
      this.items.flatMap(({ stopPlaceIds }) => stopPlaceIds),
    );
  }

  /** Newest first. `places.getPlaces` has the stops of each. */
  get items(): Route[] {
    return sortNewestFirst(this.records.values, ({ createdAt }) => createdAt);
  }

  get firstLoad(): FirstLoad {
    return this.records.firstLoad;
  }

  getRoute(routeId: string): Route | undefined {
    return this.records.getRecord(routeId);
  }

  start(): Promise<void> {
    return this.records.start();
  }

  /** Never rejects: a failure shows in `firstLoad`. */
  refreshFromServer(): Promise<void> {
    return runInBackground(this.refreshRoutes(), this.context.services);
  }

  createRoute(draft: NewRouteDraft): Promise<RouteResult> {
    const { name, stops, origin = 'user', geometry } = draft;
    this.context.places.addMissingPlaces(stops);
    return this.saveRoute({
      ...(geometry ?? estimateRouteGeometry(stops)),
      id: createUuid(),
      name,
      origin,
      stopPlaceIds: stops.map(({ id }) => id),
      createdAt: getTimestamp(this.context.services.clock),
    });
  }

  async updateRoute(
    routeId: string,
    { name, stops }: RouteDraft,
  ): Promise<RouteResult> {
    const route = this.getRoute(routeId);
    if (!route) {
      return { refusal: 'routeDeleted' };
    }
    const stopPlaceIds = stops.map(({ id }) => id);
    if (compareShallow(stopPlaceIds, route.stopPlaceIds)) {
      return this.saveRoute({ ...route, name });
    }
    this.context.places.addMissingPlaces(stops);
    const geometry = estimateRouteGeometry(stops);
    return this.saveRoute({ ...route, ...geometry, name, stopPlaceIds });
  }

  async addStop(routeId: string, place: Place): Promise<RouteResult> {
    const route = this.getRoute(routeId);
    if (!route) {
      return { refusal: 'routeDeleted' };
    }
    const stops = this.context.places.getPlaces(route.stopPlaceIds);
    if (stops.map(getPlaceIdentity).includes(getPlaceIdentity(place))) {
      return { refusal: 'duplicateStop' };
    }
    this.context.places.addMissingPlaces([place]);
    return this.saveRoute({
      ...route,
      ...appendEstimatedLeg(route, place),
      stopPlaceIds: [...route.stopPlaceIds, place.id],
    });
  }

  /** The route's download is deleted with it. */
  deleteRoute(routeId: string): Promise<void> {
    return this.records.deleteRecord(routeId, 'deleteRoute', { routeId });
  }

  /** Never rejects: after a failure, the estimate stays until the next sync. */
  measureRoute(routeId: string): Promise<void> {
    return runInBackground(
      this.replaceEstimate(routeId),
      this.context.services,
    );
  }

  private async saveRoute(input: Route): Promise<RouteResult> {
    const refusal =
      findStopRefusal(input.stopPlaceIds) ?? findNameRefusal(input.name);
    if (refusal) {
      return { refusal };
    }
    const route = routeSchema.parse(input);
    await this.records.saveRecord(route, 'saveRoute', { route });
    this.measureRoute(route.id);
    return { route };
  }

  private async replaceEstimate(routeId: string): Promise<void> {
    const estimatedRoute = this.getRoute(routeId);
    if (!estimatedRoute?.isApproximate) {
      return;
    }
    const { stopPlaceIds } = estimatedRoute;
    const { api } = this.context.services;
    const geometry = await this.measurements.runRequest(
      JSON.stringify(stopPlaceIds),
      () => api.callFunction('measureRoute', { stopPlaceIds }),
    );
    // The user may have edited or deleted the route during the call.
    const route = this.getRoute(routeId);
    if (
      !geometry.isApproximate &&
      route?.isApproximate &&
      compareShallow(route.stopPlaceIds, stopPlaceIds)
    ) {
      await this.saveRoute({ ...route, ...geometry });
    }
  }

  /** Measures last, so that it cannot restore what another phone has deleted. */
  private async refreshRoutes(): Promise<void> {
    const { api } = this.context.services;
    await this.records.refreshRecords(async () => {
      const response = await api.callFunction('listRoutes', {});
      return { values: response.routes };
    });
    for (const { id } of this.items) {
      await this.measureRoute(id);
    }
  }
}
