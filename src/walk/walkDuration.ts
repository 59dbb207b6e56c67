import { MINUTE_MS, type WalkSession } from '@hereabouts/contracts';

export function getWalkDurationMinutes({
  startedAt,
  endedAt = startedAt,
}: WalkSession): number {
  return (Date.parse(endedAt) - Date.parse(startedAt)) / MINUTE_MS;
}
