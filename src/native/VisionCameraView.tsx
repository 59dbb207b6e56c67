import { useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import FileSystem from 'react-native-fs';
import type { Image } from 'react-native-nitro-image';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps, CapturedPhoto } from '../services/cameraView';

const LONG_SIDE_PX = 1024;
const JPEG_QUALITY_PERCENT = 85;

/** The camera treats `targetResolution` as a hint and may deliver more. */
async function saveScaledImage(image: Image): Promise<string> {
  const scale = Math.min(1, LONG_SIDE_PX / Math.max(image.width, image.height));
  const scaledImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  return scaledImage
    .saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT)
    .finally(() => scaledImage.dispose());
}

/** Disposes each native buffer, because the garbage collector frees them late. */
async function capturePhoto(output: CameraPhotoOutput): Promise<CapturedPhoto> {
  const photo = await output.capturePhoto({ flashMode: 'off' }, {});
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  // At a scale of 1, both images share one bitmap on Android.
  const path = await saveScaledImage(image).finally(() => image.dispose());
  const base64 = await FileSystem.readFile(path, 'base64').finally(() =>
    FileSystem.unlink(path),
  );
  return { base64 };
}

export function VisionCameraView({
  ref,
  isActive,
  onError,
}: CameraViewProps): ReactElement {
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  useImperativeHandle(
    ref,
    () => ({ capturePhoto: () => capturePhoto(output) }),
    [output],
  );
  return (
    <Camera
      device="back"
      outputs={[output]}
      isActive={isActive}
      onError={onError}
      resizeMode="cover"
      // Android's default SurfaceView ignores clipping and screen transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      style={StyleSheet.absoluteFill}
    />
  );
}
