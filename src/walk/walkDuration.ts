import { MINUTE_MS, type WalkSession } from '@hereabouts/contracts';

export function getWalkDurationMinutes({
  startedAt,
  endedAt = startedAt,
  inactiveMs = 0,
}: WalkSession): number {
  return (Date.parse(endedAt) - Date.parse(startedAt) - inactiveMs) / MINUTE_MS;
}
