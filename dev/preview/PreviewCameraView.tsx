import type { ReactNode } from 'react';
import type { CameraViewProps } from '../../src/services/cameraView';

export function PreviewCameraView(_props: CameraViewProps): ReactNode {
  return null;
}
