import {
  clampZoom,
  getOffsetPt,
  moveCamera,
  type MapCamera,
  type Point,
} from '@hereabouts/contracts';

/** Maps an animation's progress, from 0 to 1, to a camera. */
export type CameraMotion = (progress: number) => MapCamera;

/** With the easing and duration in use, a fling continues at the finger's speed. */
const FLING_TIME_SEC = 0.14;
/** A longer flight would request tiles that are visible for one frame only. */
const MAX_FLIGHT_DISTANCE_PT = 1000;

/** Keeps the position at `focus`, an offset from the map's centre, in place. */
export function zoomCamera(
  camera: MapCamera,
  zoomChange: number,
  focus: Point,
): MapCamera {
  const { center } = moveCamera(camera, focus);
  const zoom = clampZoom(camera.zoom + zoomChange);
  return moveCamera({ center, zoom }, { x: -focus.x, y: -focus.y });
}

/** `velocity` is that of the finger, in pt per second. */
export function createFling(start: MapCamera, velocity: Point): CameraMotion {
  return (progress) =>
    moveCamera(start, {
      x: -velocity.x * FLING_TIME_SEC * progress,
      y: -velocity.y * FLING_TIME_SEC * progress,
    });
}

export function createFlight(start: MapCamera, end: MapCamera): CameraMotion {
  const maxZoom = Math.max(start.zoom, end.zoom);
  const { x, y } = getOffsetPt(start.center, end.center, maxZoom);
  return (progress) => {
    if (progress === 1 || Math.hypot(x, y) > MAX_FLIGHT_DISTANCE_PT) {
      return end;
    }
    const { center } = moveCamera(
      { center: start.center, zoom: maxZoom },
      { x: x * progress, y: y * progress },
    );
    return { center, zoom: start.zoom + (end.zoom - start.zoom) * progress };
  };
}
