import { getSum } from '@hereabouts/contracts';
import type { Correspondence } from './matchFeatures';

/** Maps a query point to `(xx * x + xy * y + tx, yx * x + yy * y + ty)`. */
export interface AffineTransform {
  xx: number;
  xy: number;
  yx: number;
  yy: number;
  tx: number;
  ty: number;
}

/** Keeps a fit to a few clustered points close to the previous transform. */
const REGULARIZATION_PX2 = 1000;
const MAX_ROTATION_RAD = (35 * Math.PI) / 180;
const MAX_SCALE = 6;
const MAX_ANISOTROPY = 3;

/** One correspondence determines a scale and a translation. */
export function createTransform({
  query,
  reference,
}: Correspondence): AffineTransform {
  const scale = reference.size / query.size;
  return {
    xx: scale,
    xy: 0,
    yx: 0,
    yy: scale,
    tx: reference.x - scale * query.x,
    ty: reference.y - scale * query.y,
  };
}

/** NaN for a mirroring transform. */
export function getScale({ xx, xy, yx, yy }: AffineTransform): number {
  return Math.sqrt(xx * yy - xy * yx);
}

export function getResidualPx(
  { xx, xy, yx, yy, tx, ty }: AffineTransform,
  { query, reference }: Correspondence,
): number {
  const errorX = xx * query.x + xy * query.y + tx - reference.x;
  const errorY = yx * query.x + yy * query.y + ty - reference.y;
  return Math.sqrt(errorX ** 2 + errorY ** 2);
}

/** Least squares on centred points, regularized towards `prior`. */
export function fitTransform(
  correspondences: Correspondence[],
  prior: AffineTransform,
): AffineTransform {
  function centerValues(getValue: (correspondence: Correspondence) => number): {
    mean: number;
    deviations: number[];
  } {
    const values = correspondences.map(getValue);
    const mean = getSum(values) / values.length;
    return { mean, deviations: values.map((value) => value - mean) };
  }
  const x = centerValues(({ query }) => query.x);
  const y = centerValues(({ query }) => query.y);
  const getDotProduct = (left: typeof x, right: typeof x): number =>
    getSum(
      left.deviations.map((value, index) => value * right.deviations[index]),
    );
  const sumXx = getDotProduct(x, x) + REGULARIZATION_PX2;
  const sumYy = getDotProduct(y, y) + REGULARIZATION_PX2;
  const sumXy = getDotProduct(x, y);
  const determinant = sumXx * sumYy - sumXy ** 2;

  function solveRow(
    target: typeof x,
    priorX: number,
    priorY: number,
  ): number[] {
    const targetX = getDotProduct(x, target) + REGULARIZATION_PX2 * priorX;
    const targetY = getDotProduct(y, target) + REGULARIZATION_PX2 * priorY;
    const factorX = (targetX * sumYy - targetY * sumXy) / determinant;
    const factorY = (targetY * sumXx - targetX * sumXy) / determinant;
    return [
      factorX,
      factorY,
      target.mean - factorX * x.mean - factorY * y.mean,
    ];
  }
  const [xx, xy, tx] = solveRow(
    centerValues(({ reference }) => reference.x),
    prior.xx,
    prior.xy,
  );
  const [yx, yy, ty] = solveRow(
    centerValues(({ reference }) => reference.y),
    prior.yx,
    prior.yy,
  );
  return { xx, xy, yx, yy, tx, ty };
}

/** Whether two upright photos of one building can differ by `transform`. */
export function isPlausibleTransform(transform: AffineTransform): boolean {
  const { xx, xy, yx, yy } = transform;
  const scale = getScale(transform);
  // The singular values are proportional to the sum and difference of these.
  const similarity = Math.hypot(xx + yy, yx - xy);
  const shear = Math.hypot(xx - yy, yx + xy);
  return (
    scale > 1 / MAX_SCALE &&
    scale < MAX_SCALE &&
    Math.abs(Math.atan2(yx - xy, xx + yy)) < MAX_ROTATION_RAD &&
    similarity + shear < MAX_ANISOTROPY * (similarity - shear)
  );
}
