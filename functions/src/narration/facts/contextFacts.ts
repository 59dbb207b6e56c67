import { normalizeText } from '@hereabouts/contracts';
import type { MapFacts } from '../../places/placeSources';
import { TEMPLATES } from '../languages/templatesByLanguage';
import { cleanName } from '../names/cleanName';
import type { FactSentence } from './factSentence';
import { getTypeNoun, type FactContext } from './renderFact';

const DISTANCE_STEP_M = 10;
/** A closer neighbor is a part of the place, or has no clear direction. */
const MIN_NEIGHBOR_DISTANCE_M = 15;
/** A neighbor of importance 1 is worth this much more walking than one of 0. */
const IMPORTANCE_DISTANCE_M = 600;
const DIRECTION_COUNT = 8;

export function describeLocation({
  sources: { map, place },
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  if (!map) {
    return [];
  }
  // A numbered district, such as `5th Ward`, would need an article and a case.
  const areaNames = [map.town, map.district].map((name = '') =>
    /\d/.test(name) ? '' : name,
  );
  const [, town, district, street] = [place.name, ...areaNames, map.street]
    .map((name) => cleanName(name ?? ''))
    .map((name, index, names) =>
      names.indexOf(name) === index ? name : undefined,
    );
  return street || district || town
    ? renderFact('location', templates.location, [
        { value: { street, district, town }, source: map.source },
      ])
    : [];
}

function getNeighborCostM({
  place,
  distanceM,
}: MapFacts['neighbors'][number]): number {
  return distanceM - place.importance * IMPORTANCE_DISTANCE_M;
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
    ({ name }) => normalizeText(name),
  );
  return map.neighbors
    .filter(
      (neighbor, index) =>
        neighbor.distanceM >= MIN_NEIGHBOR_DISTANCE_M &&
        neighbor.place.name !== map.street &&
        names.indexOf(names[index + 1]) === index + 1 &&
        cleanName(neighbor.place.name),
    )
    .sort((first, second) => getNeighborCostM(first) - getNeighborCostM(second))
    .slice(0, templates.neighbors.length)
    .flatMap((neighbor, index) => {
      const value = {
        description: TEMPLATES[language].describePlace(
          cleanName(neighbor.place.name),
          getTypeNoun(neighbor.place, language),
        ),
        distanceM:
          Math.round(neighbor.distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M,
        directionIndex:
          Math.round(((neighbor.bearingDeg + 360) / 360) * DIRECTION_COUNT) %
          DIRECTION_COUNT,
      };
      return renderFact('neighbors', templates.neighbors[index], [
        { value, source: map.source },
      ]);
    });
}
