import { getOffsetPt, type MapCamera, type Size } from '@hereabouts/contracts';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { MapViewProps } from '../../services/mapView';
import { MapSurface } from './MapSurface';
import { MarkerLayer } from './MarkerLayer';
import { ShapeLayer } from './ShapeLayer';
import { TileLayer } from './TileLayer';
import { useCameraGestures } from './useCameraGestures';

/**
 * The layers extend this far beyond each edge. A pan translates them as one
 * view, and they render again only after it has covered this distance.
 */
const OVERSCAN_PT = 64;

/**
 * A `MapView` that needs no map SDK. It ignores `tileSource` and asks the tile
 * store for each tile, which also finds downloads of another zoom or style.
 */
export function PannableTileMap(props: MapViewProps): ReactElement {
  return (
    <MapSurface
      renderLayers={(size) => <GestureArea {...props} size={size} />}
    />
  );
}

function GestureArea({
  camera: requestedCamera,
  size,
  markers,
  lines,
  onCameraChange,
}: MapViewProps & { size: Size }): ReactElement {
  const { camera, gesture } = useCameraGestures(
    requestedCamera,
    size,
    onCameraChange,
  );
  const [layerCamera, setLayerCamera] = useState(camera);
  const { x, y } = getOffsetPt(camera.center, layerCamera.center, camera.zoom);
  if (camera.zoom !== layerCamera.zoom || Math.hypot(x, y) > OVERSCAN_PT) {
    setLayerCamera(camera);
  }
  const transform = [
    { translateX: Math.round(x) },
    { translateY: Math.round(y) },
  ];
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View style={[styles.layers, { transform }]}>
          <Layers
            camera={layerCamera}
            size={size}
            markers={markers}
            lines={lines}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

interface LayersProps extends Pick<MapViewProps, 'markers' | 'lines'> {
  camera: MapCamera;
  size: Size;
}

const Layers = memo(function Layers({
  camera,
  size,
  markers,
  lines,
}: LayersProps) {
  const viewport = {
    ...camera,
    width: size.width + 2 * OVERSCAN_PT,
    height: size.height + 2 * OVERSCAN_PT,
  };
  return (
    <>
      <TileLayer viewport={viewport} />
      <ShapeLayer viewport={viewport} lines={lines} />
      <MarkerLayer viewport={viewport} markers={markers} />
    </>
  );
});

const styles = StyleSheet.create({
  layers: { position: 'absolute', inset: -OVERSCAN_PT },
});
