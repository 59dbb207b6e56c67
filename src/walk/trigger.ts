import { getTriggerRadiusM } from '@hereabouts/contracts';
import type { Candidate } from './candidates';
import type { Track } from './fixFilter';
import { getSpeedMps, MAX_WALKING_SPEED_MPS } from './speed';

export function isInTriggerRange({ place, distanceM }: Candidate): boolean {
  return distanceM <= getTriggerRadiusM(place);
}

export function isInVehicle(track: Track): boolean {
  return track.cooldownMs > 0;
}

/** Whether the user walks or stands, which every trigger requires. */
export function isOnFoot(track: Track): boolean {
  return (
    getSpeedMps(track.fixes) < MAX_WALKING_SPEED_MPS && !isInVehicle(track)
  );
}
