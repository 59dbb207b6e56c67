import type { Frame, MapCamera, Place } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootStore, useStores } from '../../hooks/useStores';
import { useAppColorScheme, usePalette } from '../../theme/usePalette';
import { MapAttribution } from './MapAttribution';
import type { MapContent } from './mapContent';
import { useMapOverlays } from './useMapOverlays';

/** A native map derives its zoom from a region, so each pan changes it slightly. */
function roundZoom(zoom: number): number {
  return Math.round(zoom * 100) / 100;
}

interface InteractiveMapProps extends MapContent {
  /** The map moves whenever this prop is a different object. */
  camera: MapCamera;
  /** The height of whatever covers the map's bottom edge. */
  bottomInset?: number;
  /** Keeps displaced stops clear of controls. Relative to `camera.center`. */
  uncoveredFrame?: Frame;
  /** Called when the map has come to rest after a movement. */
  onCameraChange?(camera: MapCamera): void;
  onPlacePress?(place: Place): void;
}

/** A map that fills its parent and that the user can pan and zoom. */
export const InteractiveMap = observer(function InteractiveMap({
  camera,
  bottomInset = 0,
  uncoveredFrame,
  onCameraChange,
  onPlacePress,
  ...content
}: InteractiveMapProps) {
  const { MapView } = useRootStore().services;
  const { tiles } = useStores();
  const colorScheme = useAppColorScheme();
  const backgroundColor = usePalette().mapLand;
  const [restingCamera, setRestingCamera] = useState(camera);
  // A pan must not change this camera, which would repeat the stop layout.
  const layoutCamera = {
    center: camera.center,
    zoom: roundZoom(restingCamera.zoom),
  };
  const { markers, lines } = useMapOverlays(
    content,
    layoutCamera,
    uncoveredFrame,
    onPlacePress,
  );
  return (
    <View style={[styles.fill, { backgroundColor }]}>
      <MapView
        camera={camera}
        tileSource={tiles.getTileSource(colorScheme, restingCamera.center)}
        markers={markers}
        lines={lines}
        onCameraChange={(changedCamera) => {
          setRestingCamera(changedCamera);
          onCameraChange?.(changedCamera);
        }}
      />
      <MapAttribution bottomInset={bottomInset} />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
