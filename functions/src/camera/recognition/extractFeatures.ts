import { loadOpenCv, runWithCleanup } from './openCv';

/** Part of the cache key; raise it when the features change. */
export const EXTRACTOR_VERSION = 1;
export const IMAGE_SIZE_PX = 1024;
/** The length of AKAZE's full binary descriptor. */
export const DESCRIPTOR_BYTES = 61;

const MAX_FEATURE_COUNT = 2000;
/** A fifth of OpenCV's default, which finds too few points on plain facades. */
const DETECTOR_THRESHOLD = 0.0002;

export interface Keypoint {
  x: number;
  y: number;
  size: number;
}

export interface ImageFeatures {
  widthPx: number;
  /** Strongest first. */
  keypoints: Keypoint[];
  /** `DESCRIPTOR_BYTES` per keypoint. */
  descriptors: Uint8Array;
}

export async function extractFeatures(image: Buffer): Promise<ImageFeatures> {
  const [{ cv }, { default: sharp }] = await Promise.all([
    loadOpenCv(),
    import('sharp'),
  ]);
  const { data, info } = await sharp(image)
    .rotate()
    .resize(IMAGE_SIZE_PX, IMAGE_SIZE_PX, { fit: 'inside' })
    .removeAlpha()
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });

  return runWithCleanup((track) => {
    const pixels = track(new cv.Mat(info.height, info.width, cv.CV_8UC1));
    pixels.data.set(data);
    const detector = track(new cv.AKAZE());
    // Photos of buildings are upright, and rotation invariance costs precision.
    detector.setDescriptorType(cv.AKAZE_DescriptorType.DESCRIPTOR_MLDB_UPRIGHT);
    detector.setThreshold(DETECTOR_THRESHOLD);
    const keypoints = track(new cv.KeyPointVector());
    const descriptors = track(new cv.Mat());
    detector.detectAndCompute(
      pixels,
      track(new cv.Mat()),
      keypoints,
      descriptors,
    );

    const strongest = Array.from(
      { length: keypoints.size() },
      (_item, index) => ({ ...keypoints.get(index), index }),
    )
      .sort((left, right) => right.response - left.response)
      .slice(0, MAX_FEATURE_COUNT);
    return {
      widthPx: info.width,
      keypoints: strongest.map(({ pt, size }) => ({ x: pt.x, y: pt.y, size })),
      descriptors: Buffer.concat(
        strongest.map(({ index }) => descriptors.ucharPtr(index)),
      ),
    };
  });
}
