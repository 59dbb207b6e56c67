import {
  estimateRouteMinutes,
  findMinimum,
  getDistanceM,
  getPathLengthM,
  getSum,
  listSegments,
  ROUTE_STOP_RANGE,
  WALKING_METERS_PER_MINUTE,
  type Place,
  type Position,
} from '@hereabouts/contracts';
import { orderStops } from './orderStops';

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
/** The guide narrates a stop's neighbours anyway, so a shorter leg wastes a stop. */
const SHORT_LEG_M = 200;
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
  stops: Place[],
  { start, durationMinutes, detourFactor }: RouteConstraints,
): { approach: number; route: number } {
  const approachM = getDistanceM(start, stops[0]) * detourFactor;
  const routeM = getPathLengthM(stops) * detourFactor;
  return {
    approach: approachM / WALKING_METERS_PER_MINUTE / durationMinutes,
    route: estimateRouteMinutes(routeM, stops.length) / durationMinutes,
  };
}

/** The probability that two randomly drawn stops have the same category. */
function getRepetitionShare(stops: Place[]): number {
  const counts = new Map<string, number>();
  for (const { category } of stops) {
    counts.set(category, (counts.get(category) ?? 0) + 1);
  }
  return getSum(
    [...counts.values()].map((count) => (count / stops.length) ** 2),
  );
}

function getShortLegShare(stops: Place[]): number {
  const legs = listSegments(stops);
  const shortLegs = legs.filter((leg) => getDistanceM(...leg) < SHORT_LEG_M);
  return shortLegs.length / legs.length;
}

function computeCost(stops: Place[], constraints: RouteConstraints): number {
  const { approach, route } = estimateShares(stops, constraints);
  return (
    WEIGHTS.overrun * Math.max(0, approach + route - TARGET_RANGE.max) +
    WEIGHTS.shortfall * Math.max(0, TARGET_RANGE.min - route) +
    WEIGHTS.approach * approach +
    WEIGHTS.shortLegs * getShortLegShare(stops) +
    WEIGHTS.repetition * getRepetitionShare(stops) -
    getSum(stops.map(({ importance }) => importance)) / stops.length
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

/** Local search: exchanges one stop at a time while that lowers the cost. */
function improveStops(
  initialStops: Place[],
  candidates: Place[],
  constraints: RouteConstraints,
): Place[] {
  const getCost = (path: Place[]): number => computeCost(path, constraints);
  let stops = initialStops;
  for (const candidate of candidates.filter(
    (place) => !initialStops.includes(place),
  )) {
    const extendedStops = insertStop(stops, candidate);
    const exchanges = extendedStops.map((_, index) =>
      extendedStops.toSpliced(index, 1),
    );
    const bestExchange = findMinimum(exchanges, getCost) ?? stops;
    if (getCost(bestExchange) < getCost(stops)) {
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
    const { approach, route } = estimateShares(stops, constraints);
    if (approach + route <= FIT_RANGE.max) {
      return stops;
    }
  }
  return [];
}
