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
  lines?: readonly { path: Position[]; isDotted?: boolean }[];
  userPosition?: Position;
}

/** Markers that are closer than this hide a noticeable part of each other. */
const MIN_MARKER_DISTANCE_PT = 40;

function isCollapsible({ isHighlighted, stopNumber }: MapPlace): boolean {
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
 */
export function arrangePlaces(
  places: readonly MapPlace[],
  zoom: number,
): { expanded: MapPlace[]; collapsed: MapPlace[] } {
  const expanded: MapPlace[] = [];
  const collapsed: MapPlace[] = [];
  const rankedPlaces = [...places].sort(
    (left, right) => getPriority(right) - getPriority(left),
  );
  for (const mapPlace of rankedPlaces) {
    const isCovered = expanded.some(({ place }) => {
      const { x, y } = getOffsetPt(place, mapPlace.place, zoom);
      return Math.hypot(x, y) < MIN_MARKER_DISTANCE_PT;
    });
    const group = isCovered && isCollapsible(mapPlace) ? collapsed : expanded;
    group.unshift(mapPlace);
  }
  return { expanded, collapsed };
}
