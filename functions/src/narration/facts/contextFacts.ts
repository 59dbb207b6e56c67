import {
  normalizeText,
  type Language,
  type Place,
} from '@hereabouts/contracts';
import type { MapFacts } from '../../places/placeSources';
import type { PlaceType } from '../../places/placeTypes';
import { cleanName } from '../names/cleanName';
import { findNameNoun } from '../names/findNameNoun';
import { isType } from '../names/isType';
import { selectVariant } from '../selectVariant';
import { hasNumber } from '../text/words';
import type { FactSentence } from './factSentence';
import { describePlace, findSpokenName, type FactContext } from './renderFact';
import { getTypeNoun } from './typeNouns';

type MapNeighbor = MapFacts['neighbors'][number];

/** More sentences of distances and directions sound like a list. */
const MAX_NEIGHBOR_COUNT = 3;
const DISTANCE_STEP_M = 10;
/** A closer neighbor is a part of the place, or has no clear direction. */
const MIN_NEIGHBOR_DISTANCE_M = 15;
/** A closer street or square is the one on which the place stands. */
const MIN_STREET_DISTANCE_M = 70;
/** A neighbor of importance 1 is worth this much more walking than one of 0. */
const IMPORTANCE_DISTANCE_M = 600;
/** A minor place with a one-word name is mostly a common noun: `Watchtower`. */
const MIN_SINGLE_WORD_IMPORTANCE = 0.25;
const MIN_DETOUR_DISTANCE_M = 130;
const DIRECTION_COUNT = 8;
const LARGE_TYPES: PlaceType[] = ['island', 'park', 'garden', 'cemetery'];

/** Excludes `A-5`, `by Am Markt`, and a foreign name with a number. */
function isSpeakableStreet(name: string, language: Language): boolean {
  const isForeign = (findNameNoun(name)?.language ?? language) !== language;
  // The grammar has no plural articles.
  const isPlural =
    !findNameNoun(name) &&
    findNameNoun(name.replace(/^(\S+)s /, '$1 ')) !== undefined;
  return (
    !isPlural &&
    /\p{L}{3}/u.test(name) &&
    !(isForeign && hasNumber(name)) &&
    (language === 'de' || !/^(Am|An|Auf|Im|In|Zum|Zur) /.test(name))
  );
}

export function describeLocation({
  sources: { map, place, language },
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  if (!map) {
    return [];
  }
  // A numbered district, such as `5th Ward`, would need an article and a case.
  const areaNames = [map.district ?? map.tags['addr:suburb'], map.town].map(
    (name = '') => (/\d/.test(name) ? '' : name),
  );
  const streetName = isSpeakableStreet(map.street ?? '', language)
    ? map.street
    : '';
  const [, street, district, town] = [place.name, streetName, ...areaNames]
    .map((name) => cleanName(name ?? ''))
    .map((name, index, names) =>
      names.slice(0, index).some((other) => name && other?.includes(name))
        ? undefined
        : name,
    );
  // The listener knows which town this is.
  return street || district || (town && place.category === 'area')
    ? renderFact('location', templates.location, [
        { value: { street, district, town }, source: map.source },
      ])
    : [];
}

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

/** The listener may be inside a large place that the map has only as a point. */
function maySurround(place: Place, language: Language): boolean {
  const noun = getTypeNoun(place, language);
  return place.areaM2 === 0 && LARGE_TYPES.some((type) => isType(noun, type));
}

function getNeighborCostM({ place, distanceM }: MapNeighbor): number {
  return distanceM - place.importance * IMPORTANCE_DISTANCE_M;
}

function getDirectionIndex({ bearingDeg }: MapNeighbor): number {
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

export function describeNeighbors({
  sources: { map, place, language },
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  if (!map) {
    return [];
  }
  const names = [place, ...map.neighbors.map((neighbor) => neighbor.place)].map(
    ({ name }) => getNameKey(name),
  );
  const neighbors = map.neighbors
    .filter(
      (neighbor, index) =>
        neighbor.distanceM >=
          (neighbor.place.category === 'street'
            ? MIN_STREET_DISTANCE_M
            : MIN_NEIGHBOR_DISTANCE_M) &&
        names[index + 1] !== getNameKey(map.street) &&
        names.indexOf(names[index + 1]) === index + 1 &&
        !names[0].includes(names[index + 1]) &&
        !maySurround(neighbor.place, language) &&
        isDescribable(neighbor.place, language),
    )
    .sort(
      (first, second) => getNeighborCostM(first) - getNeighborCostM(second),
    );
  return sortByVariety(neighbors)
    .slice(0, MAX_NEIGHBOR_COUNT)
    .flatMap((neighbor, index, selection) => {
      const isTypeRepeated = [{ place }, ...selection.slice(0, index)].some(
        (other) => other.place.localizedType === neighbor.place.localizedType,
      );
      const value = {
        description: describePlace(neighbor.place, language, isTypeRepeated),
        distanceM:
          Math.round(neighbor.distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M,
        directionIndex: getDirectionIndex(neighbor),
      };
      const variants = [
        ...templates.neighbors,
        value.distanceM < MIN_DETOUR_DISTANCE_M
          ? templates.closeNeighbor
          : templates.distantNeighbor,
      ];
      return renderFact('neighbors', selectVariant(variants, place.id, index), [
        { value, source: map.source },
      ]).map((fact) => ({ ...fact, distanceM: value.distanceM }));
    });
}
