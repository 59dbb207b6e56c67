import {
  findMinimum,
  getDistanceM,
  getSum,
  type Position,
} from '@hereabouts/contracts';

/** Distances in metres between stops, by their indexes. */
type DistanceMatrix = number[][];

/** Keeps rounding errors from reversing the same section forever. */
const MIN_SAVING_M = 0.01;

function buildNearestNeighborOrder(
  distancesM: DistanceMatrix,
  startIndex: number,
): number[] {
  const order: number[] = [];
  const remainingIndexes = new Set(distancesM.keys());
  let stopIndex: number | undefined = startIndex;
  while (stopIndex !== undefined) {
    const row: number[] = distancesM[stopIndex];
    order.push(stopIndex);
    remainingIndexes.delete(stopIndex);
    stopIndex = findMinimum(remainingIndexes, (index) => row[index]);
  }
  return order;
}

function getOrderLengthM(distancesM: DistanceMatrix, order: number[]): number {
  return getSum(
    order.slice(1).map((to, index) => distancesM[order[index]][to]),
  );
}

/** Reverses sections of `order` until no reversal shortens the path. */
function applyTwoOpt(distancesM: DistanceMatrix, order: number[]): number[] {
  // The path is open, so there is no leg beyond either end.
  const getLegM = (from: number, to: number): number =>
    from < 0 || to >= order.length ? 0 : distancesM[order[from]][order[to]];
  for (let first = 0; first < order.length; first += 1) {
    const firstLegM = getLegM(first - 1, first);
    for (let last = first + 1; last < order.length; last += 1) {
      const currentM = firstLegM + getLegM(last, last + 1);
      const reversedM = getLegM(first - 1, last) + getLegM(first, last + 1);
      if (currentM - reversedM > MIN_SAVING_M) {
        const section = order.slice(first, last + 1).reverse();
        return applyTwoOpt(
          distancesM,
          order.toSpliced(first, section.length, ...section),
        );
      }
    }
  }
  return order;
}

/**
 * A nearly shortest path through all `stops`, of which there must be at least
 * one. It begins at the end that is nearer to `start`.
 */
export function orderStops<Stop extends Position>(
  stops: readonly Stop[],
  start: Position,
): Stop[] {
  const distancesM = stops.map((from) =>
    stops.map((to) => getDistanceM(from, to)),
  );
  const orders = stops
    .map((_, index) => buildNearestNeighborOrder(distancesM, index))
    .map((order) => applyTwoOpt(distancesM, order));
  const shortestOrder =
    findMinimum(orders, (order) => getOrderLengthM(distancesM, order)) ?? [];
  const path = shortestOrder.map((index) => stops[index]);
  return getDistanceM(start, path[0]) <=
    getDistanceM(start, path[path.length - 1])
    ? path
    : path.reverse();
}
