import { MINUTE_MS, SECOND_MS } from '@hereabouts/contracts';
import type { LocationFix } from '../services/location';
import { getSpeedMps, isAtVehicleSpeed, MAX_WALKING_SPEED_MPS } from './speed';

/** Longer than a typical stop at a traffic light or a bus stop. */
const VEHICLE_COOLDOWN_MS = 30 * SECOND_MS;
/** A gap in the fixes, such as a tunnel, does not show that the ride is over. */
const MAX_COUNTED_GAP_MS = 5 * SECOND_MS;
/** After this long without a fix, the earlier speed says nothing. */
const RESET_GAP_MS = 2 * MINUTE_MS;

/**
 * The time at walking speed that must still pass before a place may trigger.
 * `gapMs` is the time between the last of `fixes` and the accepted fix before.
 */
export function advanceCooldownMs(
  cooldownMs: number,
  fixes: readonly LocationFix[],
  gapMs: number,
): number {
  const isInSlowTraffic =
    cooldownMs > 0 && getSpeedMps(fixes) >= MAX_WALKING_SPEED_MPS;
  if (isAtVehicleSpeed(fixes) || isInSlowTraffic) {
    return VEHICLE_COOLDOWN_MS;
  }
  return gapMs >= RESET_GAP_MS
    ? 0
    : Math.max(0, cooldownMs - Math.min(gapMs, MAX_COUNTED_GAP_MS));
}
