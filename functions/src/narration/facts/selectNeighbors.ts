import {
  normalizeText,
  type Language,
  type Place,
} from '@hereabouts/contracts';
import type { MapFacts, PlaceSources } from '../../places/placeSources';
import type { PlaceType } from '../../places/placeTypes';
import { cleanName } from '../names/cleanName';
import { findNameNoun } from '../names/findNameNoun';
import { isType } from '../names/isType';
import { findSpokenName } from './renderFact';
import { getTypeNoun } from './typeNouns';

type MapNeighbor = MapFacts['neighbors'][number];

/** More sentences of distances and directions sound like a list. */
const MAX_NEIGHBOR_COUNT = 3;
/** A closer neighbor is a part of the place, or has no clear direction. */
const MIN_DISTANCE_M = 15;
/** A closer street or square is the one on which the place stands. */
const MIN_STREET_DISTANCE_M = 70;
/** A neighbor of importance 1 is worth this much more walking than one of 0. */
const IMPORTANCE_DISTANCE_M = 600;
/** A minor place with a one-word name is mostly a common noun: `Watchtower`. */
const MIN_SINGLE_WORD_IMPORTANCE = 0.25;
const DIRECTION_COUNT = 8;
const LARGE_TYPES: PlaceType[] = ['island', 'park', 'garden', 'cemetery'];

/** `The sight “Blue Moon”` does not tell a listener what to expect. */
function isDescribable(place: Place, language: Language): boolean {
  const name = findSpokenName(place);
  return (
    name !== undefined &&
    (/[ -]/.test(name) || place.importance >= MIN_SINGLE_WORD_IMPORTANCE) &&
    (findNameNoun(name) !== undefined ||
      !isType(getTypeNoun(place, language), 'sight'))
  );
}

function isElsewhere(
  { place, distanceM }: MapNeighbor,
  language: Language,
): boolean {
  const noun = getTypeNoun(place, language);
  // The listener may be inside a large place that the map has only as a point.
  const maySurround =
    place.areaM2 === 0 && LARGE_TYPES.some((type) => isType(noun, type));
  return (
    !maySurround &&
    distanceM >=
      (place.category === 'street' ? MIN_STREET_DISTANCE_M : MIN_DISTANCE_M)
  );
}

function getNeighborCostM({ place, distanceM }: MapNeighbor): number {
  return distanceM - place.importance * IMPORTANCE_DISTANCE_M;
}

export function getDirectionIndex({ bearingDeg }: MapNeighbor): number {
  return (
    Math.round(((bearingDeg + 360) / 360) * DIRECTION_COUNT) % DIRECTION_COUNT
  );
}

/** Moves a neighbor back when an earlier one has its type or its direction. */
function sortByVariety(neighbors: readonly MapNeighbor[]): MapNeighbor[] {
  const variedNeighbors: MapNeighbor[] = [];
  for (const neighbor of neighbors) {
    const isNew = variedNeighbors.every(
      (other) =>
        other.place.localizedType !== neighbor.place.localizedType &&
        getDirectionIndex(other) !== getDirectionIndex(neighbor),
    );
    if (isNew) {
      variedNeighbors.push(neighbor);
    }
  }
  return [...new Set([...variedNeighbors, ...neighbors])];
}

function getNameKey(name = ''): string {
  return normalizeText(cleanName(name) ?? name);
}

/** The neighbors worth naming, best first. */
export function selectNeighbors({
  map,
  place,
  language,
}: PlaceSources): MapNeighbor[] {
  const neighbors = map?.neighbors ?? [];
  const names = neighbors.map((neighbor) => getNameKey(neighbor.place.name));
  const isNewName = (index: number): boolean =>
    names.indexOf(names[index]) === index &&
    names[index] !== getNameKey(map?.street) &&
    // The place is a part of the institution that runs it.
    names[index] !== getNameKey(map?.tags.operator) &&
    !getNameKey(place.name).includes(names[index]);
  return sortByVariety(
    neighbors
      .filter(
        (neighbor, index) =>
          isNewName(index) &&
          isElsewhere(neighbor, language) &&
          isDescribable(neighbor.place, language),
      )
      .sort(
        (first, second) => getNeighborCostM(first) - getNeighborCostM(second),
      ),
  ).slice(0, MAX_NEIGHBOR_COUNT);
}
