import {
  getDistanceM,
  MAX_POLYLINE_LENGTH,
  type Position,
} from '@hereabouts/contracts';
import { getLastFix, type Track } from './fixFilter';
import { getSpeedMps, MIN_VEHICLE_SPEED_MPS } from './speed';
import { isInVehicle } from './trigger';

/** Short enough to follow street corners. */
const MIN_STEP_M = 10;
/** Two fixes of a standing phone differ by up to the sum of their errors. */
const STEP_ACCURACY_FACTOR = 2;
/** A ride needs only its rough course, and must not fill the polyline. */
const MIN_VEHICLE_STEP_M = 200;
/** An encoded position takes at most 12 characters. */
const MAX_POSITION_COUNT = Math.floor(MAX_POLYLINE_LENGTH / 12);

export interface RecordedPath {
  positions: readonly Position[];
  /** The distance on foot, without rides and relocations. */
  distanceM: number;
  /** Identifies the track of the last position. Absent during a ride. */
  trackStartedAtMs?: number;
}

/** Returns `path` itself while the user has not moved beyond the jitter. */
export function extendPath(path: RecordedPath, track: Track): RecordedPath {
  const { lat, lon, accuracyM } = getLastFix(track);
  const lastPosition = path.positions.at(-1);
  const stepM = lastPosition ? getDistanceM(lastPosition, { lat, lon }) : 0;
  const isRiding =
    isInVehicle(track) || getSpeedMps(track.fixes) > MIN_VEHICLE_SPEED_MPS;
  const minStepM = isRiding
    ? MIN_VEHICLE_STEP_M
    : Math.max(MIN_STEP_M, STEP_ACCURACY_FACTOR * accuracyM);
  if (lastPosition && stepM < minStepM) {
    return path;
  }
  const isWalkedStep = path.trackStartedAtMs === track.startedAtMs && !isRiding;
  const keptPositions =
    path.positions.length < MAX_POSITION_COUNT
      ? path.positions
      : path.positions.filter((_position, index) => index % 2 === 0);
  return {
    positions: [...keptPositions, { lat, lon }],
    distanceM: path.distanceM + (isWalkedStep ? stepM : 0),
    trackStartedAtMs: isRiding ? undefined : track.startedAtMs,
  };
}
