import {
  clampZoom,
  moveCamera,
  TILE_SIZE_PT,
  type MapCamera,
  type Position,
  type Size,
} from '@hereabouts/contracts';
import type { LatLng, Region } from 'react-native-maps';

const DEGREES_PER_PT_AT_ZOOM_0 = 360 / TILE_SIZE_PT;

export function convertToLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

/** Apple Maps has no zoom level, so both platforms are driven by regions. */
export function convertToRegion(camera: MapCamera, size: Size): Region {
  const north = moveCamera(camera, { x: 0, y: -size.height / 2 }).center.lat;
  const south = moveCamera(camera, { x: 0, y: size.height / 2 }).center.lat;
  return {
    ...convertToLatLng(camera.center),
    latitudeDelta: north - south,
    longitudeDelta: (size.width * DEGREES_PER_PT_AT_ZOOM_0) / 2 ** camera.zoom,
  };
}

export function convertToCamera(region: Region, size: Size): MapCamera {
  // Android reports a negative span across the antimeridian.
  const longitudeDelta = (region.longitudeDelta + 360) % 360;
  return {
    center: { lat: region.latitude, lon: region.longitude },
    zoom: clampZoom(
      Math.log2((size.width * DEGREES_PER_PT_AT_ZOOM_0) / longitudeDelta),
    ),
  };
}
