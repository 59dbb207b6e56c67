import type { Candidate } from './candidates';
import { isInTriggerRange } from './trigger';

/** Farther away, the user can no longer see what the episode describes. */
const MAX_PENDING_DISTANCE_M = 100;

/**
 * The queue holds one place: the nearest of the pending one and those in
 * trigger range. `candidates` must be unplayed and nearest first.
 */
export function selectPendingCandidate(
  candidates: readonly Candidate[],
  pendingPlaceId: string | undefined,
): Candidate | undefined {
  return candidates.find(
    (candidate) =>
      candidate.place.id === pendingPlaceId || isInTriggerRange(candidate),
  );
}

export function isLeftBehind({ distanceM }: Candidate): boolean {
  return distanceM > MAX_PENDING_DISTANCE_M;
}
