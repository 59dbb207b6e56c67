import { getSum } from '@hereabouts/contracts';
import { transformPoint, type Point } from './planGeometry';

/** A part of a building. A different `endWidthM` tapers it, as in an apse. */
type Section = [lengthM: number, widthM: number, endWidthM?: number];

const ELLIPSE_VERTEX_COUNT = 24;

/** Joins `sections` along the x axis, symmetric about it and centred on 0. */
export function createAxialFootprint(...sections: Section[]): Point[] {
  let x = -getSum(sections.map(([lengthM]) => lengthM)) / 2;
  const side: Point[] = [];
  for (const [lengthM, widthM, endWidthM = widthM] of sections) {
    side.push([x, -widthM / 2], [x + lengthM, -endWidthM / 2]);
    x += lengthM;
  }
  return [
    ...side,
    ...side.map((point): Point => [point[0], -point[1]]).reverse(),
  ];
}

export function createEllipse(lengthM: number, widthM: number): Point[] {
  return Array.from({ length: ELLIPSE_VERTEX_COUNT }, (_, index) => {
    const [x, y] = transformPoint(
      [0.5, 0],
      (360 * index) / ELLIPSE_VERTEX_COUNT,
    );
    return [x * lengthM, y * widthM];
  });
}

/** A wall of `spanCount` spans, each between two piers or towers. */
export function createWallFootprint(
  spanCount: number,
  span: Section,
  pier: Section,
): Point[] {
  const bays = Array.from({ length: spanCount }, () => [span, pier]);
  return createAxialFootprint(pier, ...bays.flat());
}
