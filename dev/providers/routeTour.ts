import { getDistanceM, type Position } from '@hereabouts/contracts';
import { findShortestPath, type StreetNode } from './osrm/streetGraph';

/** A path along streets through `stops`. It skips an unreachable stop. */
export function routeTour(graph: StreetNode[], stops: Position[]): Position[] {
  const path = stops.slice(0, 1);
  for (const stop of stops.slice(1)) {
    const leg = findShortestPath(
      findNearestPosition(path[path.length - 1], graph),
      findNearestPosition(stop, graph),
    );
    if (leg) {
      path.push(...leg, stop);
    }
  }
  return path;
}

/** `candidates` must not be empty. */
export function findNearestPosition<Candidate extends Position>(
  target: Position,
  candidates: Candidate[],
): Candidate {
  return candidates.reduce((nearest, candidate) =>
    getDistanceM(target, candidate) < getDistanceM(target, nearest)
      ? candidate
      : nearest,
  );
}
