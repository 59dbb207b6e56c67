import type { MapCamera, Position } from '@hereabouts/contracts';
import type { ReactElement } from 'react';

export interface TileSource {
  /** With `{z}`, `{x}` and `{y}`. Absent while offline. */
  urlTemplate?: string;
  /** A `FileStorage` directory of downloaded tiles, at `{z}/{x}/{y}`. */
  directory: string;
}

export interface MapMarker {
  id: string;
  position: Position;
  /** The accessibility label. Screen readers skip a marker without one. */
  label?: string;
  /** A square of `sizePt`, centred on `position`. */
  element: ReactElement;
  sizePt: number;
  onPress?(): void;
}

export interface MapLine {
  id: string;
  path: Position[];
  color: string;
  isDotted: boolean;
  /** By default, the width of a route. */
  widthPt?: number;
}

/** A map that fills its parent and that the user can pan and zoom. */
export interface MapViewProps {
  /** The map moves whenever this prop is a different object. */
  camera: MapCamera;
  tileSource: TileSource;
  /** Later markers are drawn above earlier ones. */
  markers: MapMarker[];
  lines: MapLine[];
  /** Called when the map has come to rest after a movement. */
  onCameraChange(camera: MapCamera): void;
}
