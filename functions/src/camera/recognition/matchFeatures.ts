import {
  DESCRIPTOR_BYTES,
  type ImageFeatures,
  type Keypoint,
} from './extractFeatures';
import { runWithCleanup, type OpenCv } from './openCv';

/** Lenient, because repeated windows make true matches ambiguous. */
const MAX_DISTANCE_RATIO = 0.9;

export interface Correspondence {
  query: Keypoint;
  reference: Keypoint;
}

interface NearestDescriptor {
  sourceIndex: number;
  targetIndex: number;
  /** The distance to the nearest descriptor over that to the second nearest. */
  distanceRatio: number;
}

function findNearestDescriptors(
  cv: OpenCv,
  sources: Uint8Array,
  targets: Uint8Array,
): NearestDescriptor[] {
  if (sources.length === 0 || targets.length < 2 * DESCRIPTOR_BYTES) {
    return [];
  }
  return runWithCleanup((track) => {
    const [sourceMatrix, targetMatrix] = [sources, targets].map((bytes) => {
      const matrix = track(
        new cv.Mat(
          bytes.length / DESCRIPTOR_BYTES,
          DESCRIPTOR_BYTES,
          cv.CV_8UC1,
        ),
      );
      matrix.data.set(bytes);
      return matrix;
    });
    const neighbors = track(new cv.DMatchVectorVector());
    track(new cv.BFMatcher(cv.NORM_HAMMING, false)).knnMatch(
      sourceMatrix,
      targetMatrix,
      neighbors,
      2,
    );
    return Array.from({ length: neighbors.size() }, (_item, sourceIndex) => {
      const pair = track(neighbors.get(sourceIndex));
      const { trainIdx: targetIndex, distance } = pair.get(0);
      return {
        sourceIndex,
        targetIndex,
        distanceRatio: distance / pair.get(1).distance,
      };
    });
  });
}

/** Mutual nearest neighbours among the strongest features, most distinctive first. */
export function matchFeatures(
  cv: OpenCv,
  query: ImageFeatures,
  reference: ImageFeatures,
  featureCount: number,
): Correspondence[] {
  const queryDescriptors = query.descriptors.subarray(
    0,
    featureCount * DESCRIPTOR_BYTES,
  );
  const referenceDescriptors = reference.descriptors.subarray(
    0,
    featureCount * DESCRIPTOR_BYTES,
  );
  const forwardMatches = findNearestDescriptors(
    cv,
    queryDescriptors,
    referenceDescriptors,
  )
    .filter(({ distanceRatio }) => distanceRatio < MAX_DISTANCE_RATIO)
    .sort((left, right) => left.distanceRatio - right.distanceRatio);
  const matchedDescriptors = Buffer.concat(
    forwardMatches.map(({ targetIndex }) =>
      referenceDescriptors.subarray(
        targetIndex * DESCRIPTOR_BYTES,
        (targetIndex + 1) * DESCRIPTOR_BYTES,
      ),
    ),
  );
  const backwardMatches = findNearestDescriptors(
    cv,
    matchedDescriptors,
    queryDescriptors,
  );
  return forwardMatches
    .filter(
      ({ sourceIndex }, index) =>
        backwardMatches[index]?.targetIndex === sourceIndex,
    )
    .map(({ sourceIndex, targetIndex }) => ({
      query: query.keypoints[sourceIndex],
      reference: reference.keypoints[targetIndex],
    }));
}
