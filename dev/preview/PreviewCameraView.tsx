import { observer } from 'mobx-react-lite';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
  type ComponentType,
} from 'react';
import { Image, StyleSheet } from 'react-native';
import { useStores } from '../../src/hooks/useStores';
import type { CameraViewProps } from '../../src/services/cameraView';
import type { PreviewCamera } from './PreviewCamera';
import { renderCameraFrame } from './renderCameraFrame';

/** A viewfinder that shows and captures a still frame of `camera.subject`. */
export function createPreviewCameraView(
  camera: PreviewCamera,
): ComponentType<CameraViewProps> {
  return observer(function PreviewCameraView({
    ref,
    isActive,
    onError,
  }: CameraViewProps) {
    const { subject } = camera;
    const nearestPhotoUrl = useStores().nearby.candidates.find(
      ({ place }) => place.photoUrl,
    )?.place.photoUrl;
    const framePromise = useMemo(
      () => renderCameraFrame(subject, nearestPhotoUrl),
      [subject, nearestPhotoUrl],
    );
    const [uri, setUri] = useState<string>();
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      framePromise.then(setUri, (error) => reportError(error));
    }, [framePromise]);
    useImperativeHandle(ref, () => ({
      capturePhoto: async () => ({
        base64: (await framePromise).split(',')[1],
      }),
    }));

    return isActive && uri ? (
      <Image source={{ uri }} style={StyleSheet.absoluteFill} />
    ) : null;
  });
}
