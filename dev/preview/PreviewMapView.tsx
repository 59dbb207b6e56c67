import type { ReactNode } from 'react';
import type { MapViewProps } from '../../src/services/mapView';

export function PreviewMapView(_props: MapViewProps): ReactNode {
  return null;
}
