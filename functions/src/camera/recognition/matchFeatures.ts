import {
  DESCRIPTOR_BYTES,
  type ImageFeatures,
  type Keypoint,
} from './extractFeatures';
import { findNearestDescriptors } from './findNearestDescriptors';

/** Lenient, because repeated windows make true matches ambiguous. */
const MAX_DISTANCE_RATIO = 0.9;

export interface Correspondence {
  query: Keypoint;
  reference: Keypoint;
}

/** Mutual nearest neighbours among the strongest features, most distinctive first. */
export function matchFeatures(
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
