import { getOffsetPt, type Place, type Position } from '@hereabouts/contracts';

export interface MapPlace {
  place: Place;
  /** Larger, with an accent ring: the current, next or selected place. */
  isHighlighted?: boolean;
  isPlayed?: boolean;
  isSaved?: boolean;
  /** Starts at 1. */
  stopNumber?: number;
  /** How `stopNumber` is drawn. By default, a full-size disc replaces the photo. */
  stopStyle?: 'smallDisc' | 'photoBadge';
}

/** What `StaticMap` and `InteractiveMap` show above the tiles. */
export interface MapContent {
  places?: readonly MapPlace[];
  /** The line through the stops, if any, comes first. */
  lines?: readonly { path: Position[]; isDotted?: boolean }[];
  userPosition?: Position;
}

/** Markers that are closer than this hide a noticeable part of each other. */
const MIN_MARKER_DISTANCE_PT = 40;
/** With more stops displaced, their photos no longer show the route's shape. */
const MAX_OVERLAPPING_STOP_SHARE = 0.25;

function areOverlapping(
  first: Position,
  second: Position,
  zoom: number,
): boolean {
  const { x, y } = getOffsetPt(first, second, zoom);
  return Math.hypot(x, y) < MIN_MARKER_DISTANCE_PT;
}

/** Whether too many of `stops` lack the room for a photo at `zoom`. */
export function areStopsCrowded(
  stops: readonly Position[],
  zoom: number,
): boolean {
  const overlappingStops = stops.filter((stop) =>
    stops.some((other) => other !== stop && areOverlapping(stop, other, zoom)),
  );
  return overlappingStops.length > stops.length * MAX_OVERLAPPING_STOP_SHARE;
}

export function isCollapsible({
  isHighlighted,
  stopNumber,
}: MapPlace): boolean {
  return !isHighlighted && stopNumber === undefined;
}

/** Each flag outweighs all that follow it; `importance` is at most 1. */
export function getPriority(mapPlace: MapPlace): number {
  const { place, isHighlighted, stopNumber, isPlayed, isSaved } = mapPlace;
  return (
    (isHighlighted ? 8 : 0) +
    (stopNumber ? 4 : 0) +
    (isPlayed || isSaved ? 2 : 0) +
    place.importance
  );
}

/**
 * Splits `places` into those with a full marker, in drawing order, and those
 * that collapse to a dot because a more important marker is too close.
 * `displacedPositions` are those of stops that are drawn beside their place.
 */
export function arrangePlaces(
  places: readonly MapPlace[],
  zoom: number,
  displacedPositions: readonly Position[] = [],
): { expanded: MapPlace[]; collapsed: MapPlace[] } {
  const expanded: MapPlace[] = [];
  const collapsed: MapPlace[] = [];
  const rankedPlaces = [...places].sort(
    (left, right) => getPriority(right) - getPriority(left),
  );
  for (const mapPlace of rankedPlaces) {
    const isCovered = [
      ...expanded.map(({ place }) => place),
      ...displacedPositions,
    ].some((position) => areOverlapping(position, mapPlace.place, zoom));
    const group = isCovered && isCollapsible(mapPlace) ? collapsed : expanded;
    group.unshift(mapPlace);
  }
  return { expanded, collapsed };
}
