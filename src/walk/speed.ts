import { getDistanceM, SECOND_MS } from '@hereabouts/contracts';
import type { LocationFix } from '../services/location';

/** Long enough for position jitter to average out. */
export const SPEED_WINDOW_MS = 15 * SECOND_MS;
/** 10 km/h. Places trigger only below this speed. */
export const MAX_WALKING_SPEED_MPS = 10 / 3.6;
/** 20 km/h, which a walker does not reach even when running for a light. */
export const MIN_VEHICLE_SPEED_MPS = 20 / 3.6;
/** Over a shorter time, jitter alone can look like a vehicle's speed. */
const MIN_VEHICLE_DURATION_MS = 5 * SECOND_MS;

function getDurationMs(fixes: readonly LocationFix[]): number {
  return fixes[fixes.length - 1].timestampMs - fixes[0].timestampMs;
}

/** Keeps the fewest recent `fixes` that cover `SPEED_WINDOW_MS`. */
export function trimToSpeedWindow(
  fixes: readonly LocationFix[],
): readonly LocationFix[] {
  const laterFixes = fixes.slice(1);
  return laterFixes.length > 0 && getDurationMs(laterFixes) >= SPEED_WINDOW_MS
    ? trimToSpeedWindow(laterFixes)
    : fixes;
}

/**
 * The displacement per second over `fixes`, which must not be empty. The
 * reported speed counts only until the window is full, and only when positive,
 * because phones report -1 or 0 for an unknown speed.
 */
export function getSpeedMps(fixes: readonly LocationFix[]): number {
  const lastFix = fixes[fixes.length - 1];
  const durationMs = getDurationMs(fixes);
  const reportedSpeedMps = lastFix.speedMps ?? 0;
  if (durationMs < SPEED_WINDOW_MS && reportedSpeedMps > 0) {
    return reportedSpeedMps;
  }
  return durationMs === 0
    ? 0
    : getDistanceM(fixes[0], lastFix) / (durationMs / SECOND_MS);
}

export function isAtVehicleSpeed(fixes: readonly LocationFix[]): boolean {
  return (
    getDurationMs(fixes) >= MIN_VEHICLE_DURATION_MS &&
    getSpeedMps(fixes) > MIN_VEHICLE_SPEED_MPS
  );
}
