import {
  addOffset,
  getDistanceM,
  getDistanceToPlaceM,
  getOffset,
  getPathLengthM,
  listSegments,
  type PlaceGeometry,
  type Position,
} from '@hereabouts/contracts';
import { computeHash } from '../core/hashes';

/** Nothing within this distance of a walk's first or last point is shared. */
const PRIVATE_RADIUS_M = 200;
/**
 * Three cut ends determine a circle's centre, so the centre is displaced from
 * the private point by a secret offset of up to this distance.
 */
const MAX_CENTER_OFFSET_M = 75;
/** Covers the polyline encoding, which rounds a position by up to 0.8 m. */
const ROUNDING_MARGIN_M = 2;
const ZONE_RADIUS_M =
  PRIVATE_RADIUS_M + MAX_CENTER_OFFSET_M + ROUNDING_MARGIN_M;
/** Shorter lines are GPS noise across a zone's edge, and would outline it. */
const MIN_LINE_LENGTH_M = 25;

/** A circle of `ZONE_RADIUS_M` that contains a private circle. */
interface HiddenZone {
  center: Position;
}

/** Maps `seed` uniformly to the range from 0 to 1. */
function deriveFraction(seed: string): number {
  return parseInt(computeHash(seed).slice(0, 8), 16) / 2 ** 32;
}

function createHiddenZone(point: Position, seed: string): HiddenZone {
  const angle = 2 * Math.PI * deriveFraction(`${seed}/angle`);
  // The square root makes the centre uniform over the disc's area.
  const offsetM =
    MAX_CENTER_OFFSET_M * Math.sqrt(deriveFraction(`${seed}/distance`));
  return {
    center: addOffset(point, {
      eastM: offsetM * Math.cos(angle),
      northM: offsetM * Math.sin(angle),
    }),
  };
}

/**
 * `secretSeed` must be fixed per walk. Otherwise the average of several shares
 * of one walk would cancel the offset.
 */
export function createHiddenZones(
  path: readonly Position[],
  secretSeed: string,
): HiddenZone[] {
  if (path.length === 0) {
    return [];
  }
  return [
    createHiddenZone(path[0], `${secretSeed}/first`),
    createHiddenZone(path[path.length - 1], `${secretSeed}/last`),
  ];
}

export function isPlaceHidden(
  place: PlaceGeometry,
  zones: HiddenZone[],
): boolean {
  return zones.some(
    ({ center }) =>
      getDistanceM(center, place) < ZONE_RADIUS_M ||
      getDistanceToPlaceM(center, place) < ZONE_RADIUS_M,
  );
}

/** The part of a segment that lies inside a zone. */
interface Overlap {
  /** Absent when the segment starts inside the zone. */
  entry?: Position;
  /** Absent when the segment ends inside the zone. */
  exit?: Position;
}

function findOverlap(
  from: Position,
  to: Position,
  { center }: HiddenZone,
): Overlap | undefined {
  const start = getOffset(center, from);
  const end = getOffset(center, to);
  const lengthM = Math.hypot(
    end.eastM - start.eastM,
    end.northM - start.northM,
  );
  const angle = Math.atan2(end.northM - start.northM, end.eastM - start.eastM);
  const east = Math.cos(angle);
  const north = Math.sin(angle);

  // The centre's coordinates along and across the segment, measured from `from`.
  const alongM = -(start.eastM * east + start.northM * north);
  const acrossM = start.eastM * north - start.northM * east;
  if (Math.abs(acrossM) >= ZONE_RADIUS_M) {
    return undefined;
  }
  const halfChordM = Math.sqrt(ZONE_RADIUS_M ** 2 - acrossM ** 2);
  const entryM = alongM - halfChordM;
  const exitM = alongM + halfChordM;
  if (entryM > lengthM || exitM < 0) {
    return undefined;
  }
  const getPosition = (distanceM: number): Position =>
    addOffset(center, {
      eastM: start.eastM + distanceM * east,
      northM: start.northM + distanceM * north,
    });
  return {
    entry: entryM > 0 ? getPosition(entryM) : undefined,
    exit: exitM < lengthM ? getPosition(exitM) : undefined,
  };
}

function subtractZone(
  path: readonly Position[],
  zone: HiddenZone,
): Position[][] {
  const lines: Position[][] = [];
  const appendSegment = (from: Position, to: Position): void => {
    const lastLine = lines.at(-1);
    if (lastLine?.at(-1) === from) {
      lastLine.push(to);
    } else {
      lines.push([from, to]);
    }
  };
  for (const [from, to] of listSegments(path)) {
    const overlap = findOverlap(from, to, zone);
    if (!overlap) {
      appendSegment(from, to);
    }
    if (overlap?.entry) {
      appendSegment(from, overlap.entry);
    }
    if (overlap?.exit) {
      appendSegment(overlap.exit, to);
    }
  }
  return lines;
}

/** Cuts `path` wherever it passes through a zone, also between two points. */
export function listVisibleLines(
  path: Position[],
  zones: HiddenZone[],
): Position[][] {
  let lines = [path];
  for (const zone of zones) {
    lines = lines.flatMap((line) => subtractZone(line, zone));
  }
  return lines.filter((line) => getPathLengthM(line) >= MIN_LINE_LENGTH_M);
}
