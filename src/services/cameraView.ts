import type { Ref } from 'react';

export interface CapturedPhoto {
  /** A JPEG of about 1024 px on its long side, upright or with EXIF orientation. */
  base64: string;
}

export interface CameraHandle {
  capturePhoto(): Promise<CapturedPhoto>;
}

/** A viewfinder that fills its parent. Requires the camera permission. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  /** The phone has no usable camera, or the session failed. */
  onError(error: Error): void;
}
