import { getDistanceM, getSum, type Place } from '@hereabouts/contracts';

/** The guide narrates a stop's neighbours anyway, so a shorter leg wastes a stop. */
const SHORT_LEG_M = 200;

/** The totals from which the cost of a route follows. */
export interface RouteSummary {
  firstStop: Place;
  stopCount: number;
  /** In straight lines. */
  lengthM: number;
  shortLegCount: number;
  /** Ordered pairs of stops with the same category, each stop with itself included. */
  categoryPairCount: number;
  totalImportance: number;
}

function listLegsM(stops: readonly Place[]): number[] {
  return stops.slice(1).map((to, index) => getDistanceM(stops[index], to));
}

function countShortLegs(legsM: readonly number[]): number {
  return legsM.reduce((count, legM) => count + Number(legM < SHORT_LEG_M), 0);
}

/** For each stop, the number of stops that have its category. */
function listCategoryCounts(stops: readonly Place[]): number[] {
  const counts = new Map<string, number>();
  for (const { category } of stops) {
    counts.set(category, (counts.get(category) ?? 0) + 1);
  }
  return stops.map(({ category }) => counts.get(category) ?? 0);
}

export function summarizeRoute(
  stops: readonly Place[],
  legsM = listLegsM(stops),
  categoryCounts = listCategoryCounts(stops),
): RouteSummary {
  return {
    firstStop: stops[0],
    stopCount: stops.length,
    lengthM: getSum(legsM),
    shortLegCount: countShortLegs(legsM),
    categoryPairCount: getSum(categoryCounts),
    totalImportance: getSum(stops.map(({ importance }) => importance)),
  };
}

/**
 * For each index, the summary of `stops` without the stop at that index. Each
 * follows from the whole route's, with one further distance.
 */
export function summarizeRemovals(stops: readonly Place[]): RouteSummary[] {
  const legsM = listLegsM(stops);
  const categoryCounts = listCategoryCounts(stops);
  const summary = summarizeRoute(stops, legsM, categoryCounts);
  return stops.map((stop, index) => {
    const isEndStop = index === 0 || index === stops.length - 1;
    const oldLegsM = legsM.slice(Math.max(0, index - 1), index + 1);
    const newLegsM = isEndStop
      ? []
      : [getDistanceM(stops[index - 1], stops[index + 1])];
    return {
      firstStop: stops[index === 0 ? 1 : 0],
      stopCount: stops.length - 1,
      lengthM: summary.lengthM - getSum(oldLegsM) + getSum(newLegsM),
      shortLegCount:
        summary.shortLegCount -
        countShortLegs(oldLegsM) +
        countShortLegs(newLegsM),
      categoryPairCount:
        summary.categoryPairCount - (2 * categoryCounts[index] - 1),
      totalImportance: summary.totalImportance - stop.importance,
    };
  });
}
