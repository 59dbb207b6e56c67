import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';
import type { CameraViewProps } from '../../src/services/cameraView';
import type { MapViewProps } from '../../src/services/mapView';

export function FakeMapView({ markers }: MapViewProps) {
  return markers.map(({ id, label, onPress }) => (
    <Pressable key={id} role="button" aria-label={label} onPress={onPress} />
  ));
}

/** The view captures whatever `camera.photoBase64` holds at that moment. */
export function createFakeCameraView(camera: { photoBase64: string }) {
  return function FakeCameraView({ ref, isActive }: CameraViewProps) {
    useImperativeHandle(ref, () => ({
      capturePhoto: async () => ({ base64: camera.photoBase64 }),
    }));
    return isActive ? <View testID="active-camera" /> : null;
  };
}
