import { findMinimum, getSum } from '@hereabouts/contracts';
import {
  createTransform,
  fitTransform,
  getResidualPx,
  getScale,
  isPlausibleTransform,
  type AffineTransform,
} from './affineTransform';
import type { Keypoint } from './extractFeatures';
import type { Correspondence } from './matchFeatures';

const HYPOTHESIS_COUNT = 60;
const TOLERANCES_PX = [40, 25, 15, 10];
const MAX_KEYPOINT_SCALE_ERROR = 1.6;
/** The detector finds one corner at several scales; it counts once. */
const GRID_CELL_PX = 12;
/** A match outside this share of the width is usually the building next door. */
const CENTRAL_WIDTH_FRACTION = 0.6;

function selectInliers(
  correspondences: Correspondence[],
  transform: AffineTransform,
  tolerancePx: number,
): Correspondence[] {
  const scale = getScale(transform);
  const maxResidualPx = tolerancePx * Math.sqrt(scale);
  return correspondences.filter((correspondence) => {
    const scaleError =
      correspondence.reference.size / correspondence.query.size / scale;
    return (
      getResidualPx(transform, correspondence) < maxResidualPx &&
      Math.max(scaleError, 1 / scaleError) < MAX_KEYPOINT_SCALE_ERROR
    );
  });
}

/** Refits the transform of `seed` at shrinking tolerances (Philbin et al. 2007). */
function refineHypothesis(
  seed: Correspondence,
  correspondences: Correspondence[],
): Correspondence[] {
  let transform = createTransform(seed);
  let inliers: Correspondence[] = [];
  for (const tolerancePx of TOLERANCES_PX) {
    inliers = selectInliers(correspondences, transform, tolerancePx);
    if (inliers.length < 2) {
      return [];
    }
    transform = fitTransform(inliers, transform);
  }
  return isPlausibleTransform(transform) ? inliers : [];
}

function countGridCells(keypoints: Keypoint[]): number {
  return new Set(
    keypoints.map(
      ({ x, y }) =>
        `${Math.floor(x / GRID_CELL_PX)},${Math.floor(y / GRID_CELL_PX)}`,
    ),
  ).size;
}

function isCentered(keypoints: Keypoint[], widthPx: number): boolean {
  const meanX = getSum(keypoints.map(({ x }) => x)) / keypoints.length;
  return Math.abs(meanX / widthPx - 0.5) <= CENTRAL_WIDTH_FRACTION / 2;
}

/** The number of distinct points that agree with one affine transform. */
export function countInliers(
  correspondences: Correspondence[],
  queryWidthPx: number,
  referenceWidthPx: number,
): number {
  const hypotheses = correspondences
    .slice(0, HYPOTHESIS_COUNT)
    .map((seed) => refineHypothesis(seed, correspondences));
  const inliers = findMinimum(hypotheses, ({ length }) => -length) ?? [];
  const queryPoints = inliers.map(({ query }) => query);
  const referencePoints = inliers.map(({ reference }) => reference);
  return isCentered(queryPoints, queryWidthPx) &&
    isCentered(referencePoints, referenceWidthPx)
    ? Math.min(countGridCells(queryPoints), countGridCells(referencePoints))
    : 0;
}
