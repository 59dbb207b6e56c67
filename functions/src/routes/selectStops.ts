import {
  estimateRouteMinutes,
  getDistanceM,
  ROUTE_STOP_RANGE,
  WALKING_METERS_PER_MINUTE,
  type Place,
  type Position,
} from '@hereabouts/contracts';
import { orderStops } from './orderStops';
import {
  summarizeRemovals,
  summarizeRoute,
  type RouteSummary,
} from './routeSummary';

export interface RouteConstraints {
  start: Position;
  durationMinutes: number;
  stopCount: number;
  /** Walking distance per straight-line distance. */
  detourFactor: number;
}

/** The shares of the requested duration that count as a fit. */
export const FIT_RANGE = { min: 0.6, max: 1.1 };
/** Narrower than `FIT_RANGE`, because the real detours are not yet known. */
const TARGET_RANGE = { min: 0.78, max: 1 };
/** Closer stops trigger together, like a church and its crypt. */
const MIN_STOP_DISTANCE_M = 40;
/** Each weighs a share from 0 to 1 against the stops' mean importance. */
const WEIGHTS = {
  overrun: 5,
  shortfall: 1.5,
  approach: 0.6,
  repetition: 0.3,
  shortLegs: 0.3,
};

/** Keeps the best known of any places that are too close to each other. */
function removeCloseNeighbors(places: readonly Place[]): Place[] {
  const keptPlaces: Place[] = [];
  for (const place of places.toSorted(
    (left, right) => right.importance - left.importance,
  )) {
    if (
      keptPlaces.every(
        (other) => getDistanceM(place, other) >= MIN_STOP_DISTANCE_M,
      )
    ) {
      keptPlaces.push(place);
    }
  }
  return keptPlaces;
}

/** The shares of the duration for the way to the first stop, and for the rest. */
function estimateShares(
  { firstStop, lengthM, stopCount }: RouteSummary,
  { start, durationMinutes, detourFactor }: RouteConstraints,
): { approach: number; route: number } {
  const approachM = getDistanceM(start, firstStop) * detourFactor;
  const routeM = lengthM * detourFactor;
  return {
    approach: approachM / WALKING_METERS_PER_MINUTE / durationMinutes,
    route: estimateRouteMinutes(routeM, stopCount) / durationMinutes,
  };
}

function computeCost(
  summary: RouteSummary,
  constraints: RouteConstraints,
): number {
  const { approach, route } = estimateShares(summary, constraints);
  const { stopCount } = summary;
  const shortLegShare = summary.shortLegCount / (stopCount - 1);
  // The probability that two randomly drawn stops have the same category.
  const repetitionShare = summary.categoryPairCount / stopCount ** 2;
  return (
    WEIGHTS.overrun * Math.max(0, approach + route - TARGET_RANGE.max) +
    WEIGHTS.shortfall * Math.max(0, TARGET_RANGE.min - route) +
    WEIGHTS.approach * approach +
    WEIGHTS.shortLegs * shortLegShare +
    WEIGHTS.repetition * repetitionShare -
    summary.totalImportance / stopCount
  );
}

/** Inserts `place` where it lengthens the path least. */
function insertStop(stops: Place[], place: Place): Place[] {
  const distancesM = stops.map((stop) => getDistanceM(stop, place));
  const detoursM = [
    distancesM[0],
    ...stops
      .slice(1)
      .map(
        (to, index) =>
          distancesM[index] +
          distancesM[index + 1] -
          getDistanceM(stops[index], to),
      ),
    distancesM[stops.length - 1],
  ];
  return stops.toSpliced(detoursM.indexOf(Math.min(...detoursM)), 0, place);
}

/** Removes the stop without which the cost is lowest. */
function removeStop(stops: Place[], constraints: RouteConstraints): Place[] {
  const costs = summarizeRemovals(stops).map((summary) =>
    computeCost(summary, constraints),
  );
  return stops.toSpliced(costs.indexOf(Math.min(...costs)), 1);
}

/** Local search: exchanges one stop at a time while that lowers the cost. */
function improveStops(
  initialStops: Place[],
  candidates: Place[],
  constraints: RouteConstraints,
): Place[] {
  const getCost = (path: Place[]): number =>
    computeCost(summarizeRoute(path), constraints);
  let stops = initialStops;
  for (const candidate of candidates.filter(
    (place) => !initialStops.includes(place),
  )) {
    const bestExchange = removeStop(insertStop(stops, candidate), constraints);
    if (
      bestExchange.includes(candidate) &&
      getCost(bestExchange) < getCost(stops)
    ) {
      // Without reordering, backtracking would count as filling the duration.
      const orderedStops = orderStops(bestExchange, constraints.start);
      stops = getCost(orderedStops) < getCost(stops) ? orderedStops : stops;
    }
  }
  return stops === initialStops
    ? stops
    : improveStops(stops, candidates, constraints);
}

/**
 * Selects well-known and varied stops that fit the duration, in walking order.
 * Returns fewer than `stopCount` when no more fit, and none instead of one.
 */
export function selectStops(
  places: readonly Place[],
  constraints: RouteConstraints,
): Place[] {
  const { start, stopCount } = constraints;
  const candidates = removeCloseNeighbors(places);
  const nearestPlaces = candidates
    .toSorted(
      (left, right) => getDistanceM(start, left) - getDistanceM(start, right),
    )
    .slice(0, stopCount);
  for (
    let count = nearestPlaces.length;
    count >= ROUTE_STOP_RANGE.min;
    count -= 1
  ) {
    const stops = improveStops(
      orderStops(nearestPlaces.slice(0, count), start),
      candidates,
      constraints,
    );
    const { approach, route } = estimateShares(
      summarizeRoute(stops),
      constraints,
    );
    if (approach + route <= FIT_RANGE.max) {
      return stops;
    }
  }
  return [];
}
