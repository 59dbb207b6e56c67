import { getSum } from '../collections';
import {
  areSegmentsCrossing,
  getPointDistancePt,
  getSegmentDistancePt,
  type Segment,
} from './segments';
import type { Frame, Point } from './viewport';

export interface RoundMarker {
  /** The true position. */
  anchor: Point;
  radiusPt: number;
  /** Stays on its anchor, as the user's position does. */
  isFixed?: boolean;
}

interface PositionedMarker extends RoundMarker {
  center: Point;
}

interface LayoutOptions {
  /** The lines that a displaced marker avoids where it can. */
  paths?: readonly Point[][];
  /** A marker whose anchor is inside it is not displaced across its edge. */
  frame?: Frame;
}

/** The dot that a displaced marker leaves on its anchor, with its ring. */
export const ANCHOR_DOT_RADIUS_PT = 4;
export const LEADER_WIDTH_PT = 1.25;
const GAP_PT = 1;
const DIRECTION_COUNT = 24;
/** From the anchor to the marker's edge. The last one fits 25 stops at one point. */
const LEADER_LENGTHS_PT = [9, 16, 24, 32, 42, 54, 68, 84, 104, 130, 160];
/** Each penalty is the additional leader length that is worth avoiding it. */
const PENALTIES_PT = { coveredPath: 25, crossedLeader: 30, coveredLeader: 50 };
/** A coarser path is faster to test, and deviates by less than a marker hides. */
const MIN_SEGMENT_LENGTH_PT = 8;

function listCoarseSegments(path: readonly Point[]): Segment[] {
  const segments: Segment[] = [];
  let [start] = path;
  for (const end of path) {
    if (getPointDistancePt(start, end) >= MIN_SEGMENT_LENGTH_PT) {
      segments.push([start, end]);
      start = end;
    }
  }
  return segments;
}

function isInsideFrame(
  { x, y }: Point,
  radiusPt: number,
  frame: Frame,
): boolean {
  return (
    x - radiusPt >= frame.left &&
    y - radiusPt >= frame.top &&
    x + radiusPt <= frame.left + frame.width &&
    y + radiusPt <= frame.top + frame.height
  );
}

function coversMarker(
  { center, radiusPt }: PositionedMarker,
  other: PositionedMarker,
): boolean {
  return (
    getPointDistancePt(center, other.center) <
      radiusPt + other.radiusPt + GAP_PT ||
    getPointDistancePt(center, other.anchor) <
      radiusPt + ANCHOR_DOT_RADIUS_PT + GAP_PT
  );
}

function getLeaderPenaltyPt(
  marker: PositionedMarker,
  other: PositionedMarker,
): number {
  const leader: Segment = [marker.anchor, marker.center];
  const otherLeader: Segment = [other.anchor, other.center];
  if (
    getSegmentDistancePt(other.center, leader) < other.radiusPt ||
    getSegmentDistancePt(marker.center, otherLeader) < marker.radiusPt
  ) {
    return PENALTIES_PT.coveredLeader;
  }
  return areSegmentsCrossing(leader, otherLeader)
    ? PENALTIES_PT.crossedLeader
    : 0;
}

function getPenaltyPt(
  marker: PositionedMarker,
  others: PositionedMarker[],
  pathSegments: Segment[],
  frame?: Frame,
): number {
  const { anchor, center, radiusPt } = marker;
  const leavesFrame =
    frame &&
    isInsideFrame(anchor, 0, frame) &&
    !isInsideFrame(center, radiusPt, frame);
  if (leavesFrame || others.some((other) => coversMarker(marker, other))) {
    return Infinity;
  }
  const coversPath = pathSegments.some(
    (segment) => getSegmentDistancePt(center, segment) < radiusPt,
  );
  return (
    (coversPath ? PENALTIES_PT.coveredPath : 0) +
    getSum(others.map((other) => getLeaderPenaltyPt(marker, other)))
  );
}

function listPointsAround({ x, y }: Point, distancePt: number): Point[] {
  return Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / DIRECTION_COUNT;
    return {
      x: x + distancePt * Math.sin(angleRad),
      y: y - distancePt * Math.cos(angleRad),
    };
  });
}

/** Leaves `marker` on its anchor when that is free, or when no other point is. */
function positionMarker(
  marker: RoundMarker,
  others: PositionedMarker[],
  pathSegments: Segment[],
  frame?: Frame,
): PositionedMarker {
  let bestMarker = { ...marker, center: marker.anchor };
  if (
    marker.isFixed ||
    !others.some((other) => coversMarker(bestMarker, other))
  ) {
    return bestMarker;
  }
  let bestCostPt = Infinity;
  for (const lengthPt of LEADER_LENGTHS_PT) {
    if (lengthPt >= bestCostPt) {
      break;
    }
    for (const center of listPointsAround(
      marker.anchor,
      lengthPt + marker.radiusPt,
    )) {
      const candidate = { ...marker, center };
      const costPt =
        lengthPt + getPenaltyPt(candidate, others, pathSegments, frame);
      if (costPt < bestCostPt) {
        bestMarker = candidate;
        bestCostPt = costPt;
      }
    }
  }
  return bestMarker;
}

/**
 * Returns a centre for each marker at which it covers no other marker or
 * anchor. A marker that needs no leader line gets its own `anchor` object.
 */
export function layOutMarkers(
  markers: readonly RoundMarker[],
  { paths = [], frame }: LayoutOptions = {},
): Point[] {
  const pathSegments = paths.flatMap(listCoarseSegments);
  // Until its turn, a movable marker occupies only its anchor.
  const positionedMarkers = markers.map((marker) => ({
    ...marker,
    center: marker.anchor,
    radiusPt: marker.isFixed ? marker.radiusPt : 0,
  }));
  // The second pass untangles the leaders that were positioned before their neighbours.
  for (const index of [...markers.keys(), ...markers.keys()]) {
    const others = positionedMarkers.filter(
      (_, otherIndex) => otherIndex !== index,
    );
    positionedMarkers[index] = positionMarker(
      markers[index],
      others,
      pathSegments,
      frame,
    );
  }
  return positionedMarkers.map(({ center }) => center);
}
