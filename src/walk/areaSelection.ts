import { findMinimum, type Place } from '@hereabouts/contracts';

/** One of the episodes about a neighbourhood or a town. */
export interface AreaPart {
  area: Place;
  partIndex: number;
  isPlayedInWalk: boolean;
  /** Absent when the user has never heard it. */
  heardAtMs?: number;
}

/**
 * The first unheard part, or else the one heard longest ago. `parts` must list
 * the neighbourhood before the town.
 */
export function selectAreaPart(
  parts: readonly AreaPart[],
): AreaPart | undefined {
  return findMinimum(
    parts.filter(({ isPlayedInWalk }) => !isPlayedInWalk),
    ({ heardAtMs }) => heardAtMs ?? 0,
  );
}
