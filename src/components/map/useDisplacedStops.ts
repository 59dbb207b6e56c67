import {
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
import { USER_DOT_DIAMETER_PT } from './markerParts';
import { getPlaceMarkerRadiusPt, isNumberDisc } from './placeMarkerSize';

/** The user's dot is rounded to this grid, so that jitter moves no stop. */
const USER_GRID_PT = 4;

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

function createLayoutInput(
  { places = [], lines = [], userPosition }: MapContent,
  camera: MapCamera,
  frame?: Frame,
): LayoutInput {
  const getPoint = (position: Position): Point =>
    getOffsetPt(camera.center, position, camera.zoom);
  const markers = places
    .filter((mapPlace) => isStop(mapPlace) || mapPlace.isHighlighted)
    .sort((first, second) => (first.stopNumber ?? 0) - (second.stopNumber ?? 0))
    .map((mapPlace) => ({
      id: mapPlace.place.id,
      anchor: getPoint(mapPlace.place),
      radiusPt: getPlaceMarkerRadiusPt(mapPlace),
      isFixed: !isStop(mapPlace),
    }));
  // The user's dot hides a whole number disc, but only a part of a photo.
  if (userPosition && places.some(isNumberDisc)) {
    markers.push({
      id: 'userPosition',
      anchor: roundToUserGrid(getPoint(userPosition)),
      radiusPt: USER_DOT_DIAMETER_PT / 2,
      isFixed: true,
    });
  }
  const routeLine = places.some(isStop) ? lines.at(0) : undefined;
  const paths = routeLine ? [routeLine.path.map(getPoint)] : [];
  return { markers, paths, camera, frame };
}

function displaceStops({
  markers,
  camera,
  ...options
}: LayoutInput): Map<string, Position> {
  const positions = new Map<string, Position>();
  layOutMarkers(markers, options).forEach((center, index) => {
    const { id, anchor } = markers[index];
    if (center !== anchor) {
      positions.set(id, moveCamera(camera, center).center);
    }
  });
  return positions;
}

/**
 * Returns where to draw each stop whose number would be covered, by place id.
 * `frame` is relative to the camera's centre.
 */
export function useDisplacedStops(
  content: MapContent,
  camera: MapCamera,
  frame?: Frame,
): Map<string, Position> {
  // Each location fix renders new `content` objects, so they are compared as JSON.
  const inputJson = JSON.stringify(createLayoutInput(content, camera, frame));
  return useMemo(() => displaceStops(JSON.parse(inputJson)), [inputJson]);
}
