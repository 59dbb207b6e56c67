import {
  getEnclosingFrame,
  getOffsetPt,
  layOutMarkers,
  moveCamera,
  type Frame,
  type MapCamera,
  type Point,
  type Position,
  type RoundMarker,
} from '@hereabouts/contracts';
import { useMemo } from 'react';
import type { MapContent, MapPlace } from './mapContent';
import { DOT_MARKER_SIZE_PT, USER_DOT_DIAMETER_PT } from './markerParts';
import {
  getPlaceMarkerRadiusPt,
  getPlaceMarkerSizePt,
  getTouchRadiusPt,
  isNumberDisc,
} from './placeMarkerSize';

/** The user's dot is rounded to this grid, so that jitter moves no stop. */
const USER_GRID_PT = 4;
/** Around a smaller route, the layout is slowest and its leaders are illegible. */
const MIN_ROUTE_SPAN_PT = 50;
/** From this zoom, a small route's stops are too close for a zoom to separate. */
const STREET_ZOOM = 15;

export interface DisplacementOptions {
  /** Displaced stops stay inside it. Relative to the camera's centre. */
  frame?: Frame;
  /** Also keeps each number clear of the other markers' touch squares. */
  isPressable?: boolean;
}

interface LayoutInput {
  markers: (RoundMarker & { id: string })[];
  paths: Point[][];
  camera: MapCamera;
  frame?: Frame;
}

function isStop({ stopNumber }: MapPlace): boolean {
  return stopNumber !== undefined;
}

function roundToUserGrid({ x, y }: Point): Point {
  return {
    x: Math.round(x / USER_GRID_PT) * USER_GRID_PT,
    y: Math.round(y / USER_GRID_PT) * USER_GRID_PT,
  };
}

function getPressableRadiusPt(mapPlace: MapPlace): number {
  return Math.max(
    getPlaceMarkerRadiusPt(mapPlace),
    getTouchRadiusPt(getPlaceMarkerSizePt(mapPlace), mapPlace.stopStyle),
  );
}

function createLayoutInput(
  { places = [], lines = [], userPosition }: MapContent,
  camera: MapCamera,
  { frame, isPressable }: DisplacementOptions,
): LayoutInput {
  const getPoint = (position: Position): Point =>
    getOffsetPt(camera.center, position, camera.zoom);
  const markers = places
    .filter((mapPlace) => isStop(mapPlace) || mapPlace.isHighlighted)
    .sort((first, second) => (first.stopNumber ?? 0) - (second.stopNumber ?? 0))
    .map((mapPlace) => ({
      id: mapPlace.place.id,
      anchor: getPoint(mapPlace.place),
      radiusPt: isPressable
        ? getPressableRadiusPt(mapPlace)
        : getPlaceMarkerRadiusPt(mapPlace),
      isFixed: !isStop(mapPlace),
    }));
  // The user's dot hides a whole number disc, but only a part of a photo.
  if (userPosition && places.some(isNumberDisc)) {
    markers.push({
      id: 'userPosition',
      anchor: roundToUserGrid(getPoint(userPosition)),
      // A native marker consumes taps even without `onPress`.
      radiusPt: isPressable
        ? getTouchRadiusPt(DOT_MARKER_SIZE_PT)
        : USER_DOT_DIAMETER_PT / 2,
      isFixed: true,
    });
  }
  const routeLine = places.some(isStop) ? lines.at(0) : undefined;
  const paths = routeLine ? [routeLine.path.map(getPoint)] : [];
  return { markers, paths, camera, frame };
}

function isZoomedFarOut({ markers, paths, camera }: LayoutInput): boolean {
  const routePoints = [
    ...markers.filter(({ isFixed }) => !isFixed).map(({ anchor }) => anchor),
    ...paths.flat(),
  ];
  if (camera.zoom >= STREET_ZOOM || routePoints.length === 0) {
    return false;
  }
  const { width, height } = getEnclosingFrame(routePoints);
  return Math.max(width, height) < MIN_ROUTE_SPAN_PT;
}

function displaceStops(input: LayoutInput): Map<string, Position> {
  const { markers, paths, camera, frame } = input;
  const positions = new Map<string, Position>();
  if (isZoomedFarOut(input)) {
    return positions;
  }
  layOutMarkers(markers, { paths, frame }).forEach((center, index) => {
    const { id, anchor } = markers[index];
    if (center !== anchor) {
      positions.set(id, moveCamera(camera, center).center);
    }
  });
  return positions;
}

/** Returns where to draw each stop whose number would be covered, by place id. */
export function useDisplacedStops(
  content: MapContent,
  camera: MapCamera,
  options: DisplacementOptions,
): Map<string, Position> {
  // Each location fix renders new `content` objects, so they are compared as JSON.
  const inputJson = JSON.stringify(createLayoutInput(content, camera, options));
  return useMemo(() => displaceStops(JSON.parse(inputJson)), [inputJson]);
}
