import { getSum } from '@hereabouts/contracts';

/** Metres on the plan, where the river is the x axis and streets are straight. */
export type Point = [x: number, y: number];
export type Segment = [start: Point, end: Point];
/** Convex and counterclockwise. The first vertex is not repeated. */
export type Polygon = Point[];

const ROUNDING_TOLERANCE = 1e-4;

export function getLengthM([start, end]: Segment): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Counterclockwise from the x axis. */
export function getAngleDeg([start, end]: Segment): number {
  return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}

export function interpolatePoint(
  [start, end]: Segment,
  fraction: number,
): Point {
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
  ];
}

/** Rotates a point by `angleDeg`, then translates it by `origin`. */
export function transformPoint(
  [x, y]: Point,
  angleDeg: number,
  origin: Point = [0, 0],
): Point {
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  return [origin[0] + x * cosine - y * sine, origin[1] + x * sine + y * cosine];
}

/** The point `alongM` from the start of `edge` and `leftM` to its left. */
export function getEdgePoint(
  edge: Segment,
  alongM: number,
  leftM: number,
): Point {
  return transformPoint([alongM, leftM], getAngleDeg(edge), edge[0]);
}

/** Evenly spaced points from the start of `segment`, excluding its end. */
export function sampleSegment(segment: Segment, maxSpacingM: number): Point[] {
  const pointCount = Math.ceil(getLengthM(segment) / maxSpacingM);
  return Array.from({ length: pointCount }, (_, index) =>
    interpolatePoint(segment, index / pointCount),
  );
}

export function listEdges(ring: Point[]): Segment[] {
  return ring.map((start, index) => [start, ring[(index + 1) % ring.length]]);
}

export function listPathEdges(path: Point[]): Segment[] {
  return listEdges(path).slice(0, -1);
}

/** Positive when `point` is left of the line, and proportional to its distance. */
function getCrossProduct([start, end]: Segment, point: Point): number {
  return (
    (end[0] - start[0]) * (point[1] - start[1]) -
    (end[1] - start[1]) * (point[0] - start[0])
  );
}

export function getAreaM2(polygon: Polygon): number {
  return (
    getSum(listEdges(polygon).map((edge) => getCrossProduct(edge, [0, 0]))) / 2
  );
}

/** Equals the side of a square, and twice the width of a long strip. */
export function getThicknessM(polygon: Polygon): number {
  const perimeterM = getSum(listEdges(polygon).map(getLengthM));
  return perimeterM > 0 ? (4 * getAreaM2(polygon)) / perimeterM : 0;
}

export function isInsidePolygon(point: Point, polygon: Polygon): boolean {
  return listEdges(polygon).every((edge) => getCrossProduct(edge, point) >= 0);
}

/** Where the infinite `line` meets `segment`: 0 at its start, 1 at its end. */
function getCrossingFraction(segment: Segment, line: Segment): number {
  const startProduct = getCrossProduct(line, segment[0]);
  return startProduct / (startProduct - getCrossProduct(line, segment[1]));
}

/** `cut` is empty when the infinite `line` misses `polygon`. */
export function splitPolygon(
  polygon: Polygon,
  line: Segment,
): { left: Polygon; right: Polygon; cut: Point[] } {
  const left: Polygon = [];
  const right: Polygon = [];
  const cut: Point[] = [];
  for (const edge of listEdges(polygon)) {
    const [isStartLeft, isEndLeft] = edge.map(
      (point) => getCrossProduct(line, point) > 0,
    );
    (isStartLeft ? left : right).push(edge[0]);
    if (isStartLeft !== isEndLeft) {
      const crossing = interpolatePoint(edge, getCrossingFraction(edge, line));
      [left, right, cut].forEach((points) => points.push(crossing));
    }
  }
  return { left, right, cut };
}

/** The result is empty when `polygon` is narrower than twice `insetM`. */
export function insetPolygon(polygon: Polygon, insetM: number): Polygon {
  return listEdges(polygon).reduce(
    (remainder, edge) =>
      splitPolygon(remainder, [
        getEdgePoint(edge, 0, insetM),
        getEdgePoint(edge, 1, insetM),
      ]).left,
    polygon,
  );
}

/** Excludes the ends of `segment`. */
export function isOnSegment(point: Point, segment: Segment): boolean {
  return (
    Math.abs(getCrossProduct(segment, point)) < ROUNDING_TOLERANCE &&
    segment.every((end) => getLengthM([end, point]) < getLengthM(segment))
  );
}
