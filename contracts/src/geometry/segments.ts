import type { Point } from './viewport';

export type Segment = readonly [Point, Point];

/** `Math.hypot` is several times slower, and the marker layout calls this most. */
function getLength(dx: number, dy: number): number {
  return Math.sqrt(dx * dx + dy * dy);
}

export function getPointDistancePt(first: Point, second: Point): number {
  return getLength(first.x - second.x, first.y - second.y);
}

export function getSegmentDistancePt(
  point: Point,
  [start, end]: Segment,
): number {
  const [dx, dy] = [end.x - start.x, end.y - start.y];
  const squaredLength = dx * dx + dy * dy;
  const projection = (point.x - start.x) * dx + (point.y - start.y) * dy;
  const share =
    squaredLength === 0
      ? 0
      : Math.min(1, Math.max(0, projection / squaredLength));
  return getLength(
    start.x + share * dx - point.x,
    start.y + share * dy - point.y,
  );
}

/** The sign tells on which side of the segment's line `point` lies. */
function getCrossProduct([start, end]: Segment, { x, y }: Point): number {
  return (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
}

/** Segments that only touch do not cross. */
export function areSegmentsCrossing(first: Segment, second: Segment): boolean {
  return (
    getCrossProduct(first, second[0]) * getCrossProduct(first, second[1]) < 0 &&
    getCrossProduct(second, first[0]) * getCrossProduct(second, first[1]) < 0
  );
}
