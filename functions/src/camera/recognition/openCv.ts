import { createRequire } from 'node:module';
import type * as OpenCvModule from '@techstark/opencv-js';

/** The package's type declarations omit AKAZE. */
type OpenCv = typeof OpenCvModule & {
  AKAZE: new () => OpenCvModule.Feature2D & {
    setDescriptorType(type: object): void;
    setThreshold(threshold: number): void;
  };
  AKAZE_DescriptorType: { DESCRIPTOR_MLDB_UPRIGHT: object };
};

let runtimePromise: Promise<{ cv: OpenCv }> | undefined;

/**
 * The module has a `then` method that resolves with the module itself, so it
 * can neither be imported nor awaited directly.
 */
export function loadOpenCv(): Promise<{ cv: OpenCv }> {
  runtimePromise ??= new Promise((resolve) => {
    const cv = createRequire(__filename)('@techstark/opencv-js');
    cv.then(() => resolve({ cv }));
  });
  return runtimePromise;
}

interface NativeObject {
  delete(): void;
}

/** Frees the objects passed to `track`; WebAssembly memory is not collected. */
export function runWithCleanup<Result>(
  operation: (
    track: <Value extends NativeObject>(value: Value) => Value,
  ) => Result,
): Result {
  const objects: NativeObject[] = [];
  try {
    return operation((value) => {
      objects.push(value);
      return value;
    });
  } finally {
    objects.forEach((object) => object.delete());
  }
}
