import {
  addOffset,
  encodePath,
  type Place,
  type Position,
} from '@hereabouts/contracts';
import type { LocationFix } from '../../src/services/location';
import { addFix, type Track } from '../../src/walk/fixFilter';
import { buildPlace } from './builders';

const ORIGIN = { lat: 50, lon: 8 };

export function getPosition(eastM: number, northM = 0): Position {
  return addOffset(ORIGIN, { eastM, northM });
}

export function buildFix(
  timeSec: number,
  eastM: number,
  overrides: Partial<LocationFix> = {},
): LocationFix {
  return {
    ...getPosition(eastM),
    timestampMs: timeSec * 1000,
    accuracyM: 5,
    ...overrides,
  };
}

/** One fix per second, eastwards from the origin, through consecutive legs. */
export function buildFixes(
  ...legs: { speedMps: number; durationSec: number }[]
): LocationFix[] {
  const fixes = [buildFix(0, 0)];
  let eastM = 0;
  for (const { speedMps, durationSec } of legs) {
    for (let index = 0; index < durationSec; index += 1) {
      eastM += speedMps;
      fixes.push(buildFix(fixes.length, eastM));
    }
  }
  return fixes;
}

export function buildTrack(fixes: readonly LocationFix[]): Track {
  return fixes.slice(1).reduce(addFix, addFix(undefined, fixes[0]));
}

let placeCount = 0;

export function buildPlaceAt(
  name: string,
  eastM: number,
  northM = 0,
  overrides: Partial<Place> = {},
): Place {
  placeCount += 1;
  return buildPlace({
    ...getPosition(eastM, northM),
    id: `way/${placeCount}`,
    name,
    ...overrides,
  });
}

/** A square park, 1 km wide, whose western edge is `edgeEastM` from the origin. */
export function buildPark(edgeEastM: number): Place {
  const corners = [
    getPosition(edgeEastM, -500),
    getPosition(edgeEastM + 1000, -500),
    getPosition(edgeEastM + 1000, 500),
    getPosition(edgeEastM, 500),
  ];
  return buildPlaceAt('Park', edgeEastM + 500, 0, {
    category: 'park',
    areaM2: 1_000_000,
    outline: [encodePath([...corners, corners[0]])],
  });
}
