import {
  TILE_ZOOM_RANGE,
  type MapCamera,
  type Size,
} from '@hereabouts/contracts';
import {
  Fragment,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView from 'react-native-maps';
import { MapSurface } from '../../components/map/MapSurface';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { MapViewProps } from '../../services/mapView';
import { LineOverlay, MarkerOverlay, TileOverlays } from './overlays';
import { convertToCamera, convertToRegion } from './region';

const CAMERA_ANIMATION_MS = 350;
/** iOS springs back from its limit, so a camera must never rest exactly on it. */
const MAX_GESTURE_ZOOM = TILE_ZOOM_RANGE.max + 1;

/** Google Maps or Apple Maps, with our tiles in place of their own. */
export function PlatformMapView(props: MapViewProps): ReactElement {
  return (
    <MapSurface
      renderLayers={(size) => <MeasuredMap {...props} size={size} />}
    />
  );
}

function MeasuredMap({
  camera,
  tileSource,
  markers,
  lines,
  onCameraChange,
  size,
}: MapViewProps & { size: Size }): ReactElement {
  const mapRef = useRef<MapView>(null);
  const isMotionReduced = useReducedMotion();
  const [initialRegion] = useState(() => convertToRegion(camera, size));
  const [isReady, setIsReady] = useState(false);
  const animateToCamera = useEffectEvent((target: MapCamera) =>
    mapRef.current?.animateToRegion(
      convertToRegion(target, size),
      isMotionReduced ? 0 : CAMERA_ANIMATION_MS,
    ),
  );
  useEffect(() => {
    if (isReady) {
      animateToCamera(camera);
    }
  }, [camera, isReady]);

  return (
    <MapView
      ref={mapRef}
      initialRegion={initialRegion}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      minZoomLevel={TILE_ZOOM_RANGE.min}
      maxZoomLevel={MAX_GESTURE_ZOOM}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) =>
        isReady && onCameraChange(convertToCamera(region, size))
      }
      style={StyleSheet.absoluteFill}
    >
      {/* iOS draws overlays in mount order, so new tiles would hide the lines. */}
      <Fragment key={`${tileSource.directory} ${tileSource.urlTemplate}`}>
        <TileOverlays {...tileSource} />
        {/* Android cannot remove the pattern of a mounted line. */}
        {lines.map((line) => (
          <LineOverlay key={`${line.id} ${line.isDotted}`} {...line} />
        ))}
        {markers.map((marker, index) => (
          <MarkerOverlay
            key={`${marker.id} ${marker.sizePt}`}
            {...marker}
            zIndex={index}
          />
        ))}
      </Fragment>
    </MapView>
  );
}
