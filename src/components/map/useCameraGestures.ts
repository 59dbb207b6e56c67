import {
  moveCamera,
  type MapCamera,
  type Point,
  type Size,
} from '@hereabouts/contracts';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { CameraController } from './CameraController';
import {
  createFlight,
  createFling,
  zoomCamera,
  type CameraMotion,
} from './cameraMotions';

const MOTION_DURATION_MS = 420;
/** Without a limit, two quick swipes would count as a double tap. */
const MAX_TAP_DISTANCE_PT = 24;

/** The camera follows pans, pinches, double taps and `requestedCamera`. */
export function useCameraGestures(
  requestedCamera: MapCamera,
  size: Size,
  onRest: (camera: MapCamera) => void,
): { camera: MapCamera; gesture: ComposedGesture } {
  const isMotionReduced = useReducedMotion();
  const [camera, setCamera] = useState(requestedCamera);
  const [controller] = useState(() => new CameraController(camera, setCamera));

  function startMotion(motion: CameraMotion): void {
    controller.startMotion(
      motion,
      isMotionReduced ? 0 : MOTION_DURATION_MS,
      onRest,
    );
  }
  function getFocus(x: number, y: number): Point {
    return { x: x - size.width / 2, y: y - size.height / 2 };
  }

  const flyToCamera = useEffectEvent((target: MapCamera) => {
    if (target !== controller.camera) {
      startMotion(createFlight(controller.camera, target));
    }
  });
  useEffect(() => {
    flyToCamera(requestedCamera);
    return () => controller.stopMotion();
  }, [controller, requestedCamera]);

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      controller.jumpToCamera(
        moveCamera(controller.camera, { x: -changeX, y: -changeY }),
      ),
    onDeactivate: ({ velocityX: x, velocityY: y }) =>
      isMotionReduced
        ? onRest(controller.camera)
        : startMotion(createFling(controller.camera, { x, y })),
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      controller.jumpToCamera(
        zoomCamera(
          controller.camera,
          Math.log2(scaleChange),
          getFocus(focalX, focalY),
        ),
      ),
    onDeactivate: () => onRest(controller.camera),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE_PT,
    onActivate: ({ x, y }) => {
      const start = controller.camera;
      startMotion((progress) => zoomCamera(start, progress, getFocus(x, y)));
    },
  });
  return { camera, gesture: useSimultaneousGestures(pan, pinch, doubleTap) };
}
