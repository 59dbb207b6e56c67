import type { Candidate } from './candidates';
import type { Track } from './fixFilter';
import { getRemainingCooldownMs, getTriggerRadiusM } from './trigger';
import { SECOND_MS, type Place } from '@hereabouts/contracts';

/** About 40 s of walking, which covers a slow generation and its retry. */
const MAX_DISTANCE_TO_TRIGGER_M = 60;
/** The user can turn either way, but each further place costs mobile data. */
const PREFETCH_COUNT = 2;
/** Covers one call, and excludes most stops at traffic lights. */
const MAX_REMAINING_COOLDOWN_MS = 10 * SECOND_MS;

/** False during a ride, which passes many places and narrates none. */
export function canTriggerSoon(track: Track | undefined): boolean {
  return !track || getRemainingCooldownMs(track) <= MAX_REMAINING_COOLDOWN_MS;
}

function getDistanceToTriggerM({ place, distanceM }: Candidate): number {
  return Math.max(0, distanceM - getTriggerRadiusM(place));
}

/**
 * The places most likely to play next. `candidates` must be unplayed and
 * nearest first.
 */
export function selectPrefetchPlaces(
  candidates: readonly Candidate[],
): Place[] {
  return candidates
    .filter(
      (candidate) =>
        getDistanceToTriggerM(candidate) <= MAX_DISTANCE_TO_TRIGGER_M,
    )
    .sort(
      (left, right) =>
        getDistanceToTriggerM(left) - getDistanceToTriggerM(right),
    )
    .slice(0, PREFETCH_COUNT)
    .map(({ place }) => place);
}
