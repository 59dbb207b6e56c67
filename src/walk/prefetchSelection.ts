import {
  getTriggerRadiusM,
  SECOND_MS,
  type Place,
} from '@hereabouts/contracts';
import type { Candidate } from './candidates';
import type { Track } from './fixFilter';

/** About 40 s of walking, which covers a slow generation and its retry. */
const MAX_DISTANCE_TO_TRIGGER_M = 60;
/** The user can turn either way, but each further place costs mobile data. */
const PREFETCH_COUNT = 2;
/** About 7 s of walking. Few places come this close without triggering. */
const MAX_IMMINENT_DISTANCE_M = 10;
/** Covers one call, and excludes most stops at traffic lights. */
const MAX_REMAINING_COOLDOWN_MS = 10 * SECOND_MS;

/** False during a ride, which passes many places and narrates none. */
export function canTriggerSoon(track: Track | undefined): boolean {
  return !track || track.cooldownMs <= MAX_REMAINING_COOLDOWN_MS;
}

function getDistanceToTriggerM({ place, distanceM }: Candidate): number {
  return Math.max(0, distanceM - getTriggerRadiusM(place));
}

export function isTriggerImminent(candidate: Candidate): boolean {
  return getDistanceToTriggerM(candidate) <= MAX_IMMINENT_DISTANCE_M;
}

/**
 * The places most likely to play next. `candidates` must be unplayed and
 * nearest first. The first is selected at any distance, because the user can
 * play it early or reach it during a gap in the fixes.
 */
export function selectPrefetchPlaces(
  candidates: readonly Candidate[],
): Place[] {
  return [...candidates]
    .sort(
      (left, right) =>
        getDistanceToTriggerM(left) - getDistanceToTriggerM(right),
    )
    .slice(0, PREFETCH_COUNT)
    .filter(
      (candidate, index) =>
        index === 0 ||
        getDistanceToTriggerM(candidate) <= MAX_DISTANCE_TO_TRIGGER_M,
    )
    .map(({ place }) => place);
}
