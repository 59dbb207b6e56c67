import { clampZoom } from '@hereabouts/contracts';
import { useRef, useState, type ReactElement, type WheelEvent } from 'react';
import { PannableTileMap } from '../../src/components/map/PannableTileMap';
import type { MapViewProps } from '../../src/services/mapView';

const WHEEL_PIXELS_PER_ZOOM = 250;

/** Adds wheel zoom, because a mouse cannot pinch. */
export function PreviewMapView(props: MapViewProps): ReactElement {
  const latestCamera = useRef(props.camera);
  const [override, setOverride] = useState({
    replacedCamera: props.camera,
    camera: props.camera,
  });

  function handleWheel({ deltaY }: WheelEvent): void {
    const { center, zoom } = latestCamera.current;
    const camera = {
      center,
      zoom: clampZoom(zoom - deltaY / WHEEL_PIXELS_PER_ZOOM),
    };
    latestCamera.current = camera;
    setOverride({ replacedCamera: props.camera, camera });
  }

  return (
    <div onWheel={handleWheel} style={{ display: 'flex', flex: 1 }}>
      <PannableTileMap
        {...props}
        camera={
          override.replacedCamera === props.camera
            ? override.camera
            : props.camera
        }
        onCameraChange={(camera) => {
          latestCamera.current = camera;
          props.onCameraChange(camera);
        }}
      />
    </div>
  );
}
