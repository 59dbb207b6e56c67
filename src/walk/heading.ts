import {
  getBearingDeg,
  getDistanceM,
  wrapDegrees,
  type Position,
} from '@hereabouts/contracts';
import type { LocationFix } from '../services/location';

export type Side = 'left' | 'right' | 'ahead';

/** A standing phone drifts less than this within the speed window. */
const MIN_DISPLACEMENT_M = 10;
/** After a sharper turn, the fixes so far do not show the new direction. */
const MAX_TURN_DEG = 35;
const MAX_AHEAD_DEG = 30;
const MAX_BESIDE_DEG = 135;

/** The walking direction, or `undefined` while standing or turning. */
export function getHeadingDeg(
  fixes: readonly LocationFix[],
): number | undefined {
  if (fixes.length < 3) {
    return undefined;
  }
  const firstFix = fixes[0];
  const middleFix = fixes[Math.floor(fixes.length / 2)];
  const lastFix = fixes[fixes.length - 1];
  const headingDeg = getBearingDeg(middleFix, lastFix);
  const turnDeg = wrapDegrees(headingDeg - getBearingDeg(firstFix, middleFix));
  const isMoving =
    getDistanceM(firstFix, lastFix) >=
    Math.max(MIN_DISPLACEMENT_M, lastFix.accuracyM);
  return isMoving && Math.abs(turnDeg) <= MAX_TURN_DEG ? headingDeg : undefined;
}

/** `undefined` when `target` is behind, or within the accuracy of `fix`. */
export function getSide(
  fix: LocationFix,
  headingDeg: number,
  target: Position,
): Side | undefined {
  const angleDeg = wrapDegrees(getBearingDeg(fix, target) - headingDeg);
  if (
    getDistanceM(fix, target) <= fix.accuracyM ||
    Math.abs(angleDeg) > MAX_BESIDE_DEG
  ) {
    return undefined;
  }
  if (Math.abs(angleDeg) <= MAX_AHEAD_DEG) {
    return 'ahead';
  }
  return angleDeg < 0 ? 'left' : 'right';
}
