import { selectVariant } from '../selectVariant';
import type { FactSentence } from './factSentence';
import { isExtensive } from './isExtensive';
import { describePlace, type FactContext } from './renderFact';
import { getDirectionIndex, selectNeighbors } from './selectNeighbors';

const DISTANCE_STEP_M = 10;
const MAX_CLOSE_DISTANCE_M = 100;
const MIN_DETOUR_DISTANCE_M = 130;

export function describeNeighbors({
  sources,
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  const { map, place, language } = sources;
  if (!map) {
    return [];
  }
  const neighbors = selectNeighbors(sources);
  const distancesM = neighbors.map(({ distanceM }) => distanceM);
  return neighbors.flatMap((neighbor, index) => {
    const isTypeRepeated = [{ place }, ...neighbors.slice(0, index)].some(
      (other) => other.place.localizedType === neighbor.place.localizedType,
    );
    const description = describePlace(neighbor.place, language, isTypeRepeated);
    if (isExtensive(place)) {
      return renderFact(
        'neighbors',
        selectVariant(templates.surroundings, place.id, index),
        [{ value: description, source: map.source }],
      );
    }
    const value = {
      description,
      distanceM:
        Math.round(neighbor.distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M,
      directionIndex: getDirectionIndex(neighbor),
    };
    const variants = [selectVariant(templates.neighbors, place.id, index)];
    if (neighbor.distanceM === Math.min(MAX_CLOSE_DISTANCE_M, ...distancesM)) {
      variants.push(templates.closeNeighbor);
    }
    if (neighbor.distanceM === Math.max(MIN_DETOUR_DISTANCE_M, ...distancesM)) {
      variants.push(templates.distantNeighbor);
    }
    return renderFact('neighbors', selectVariant(variants, neighbor.place.id), [
      { value, source: map.source },
    ]).map((fact) => ({ ...fact, distanceM: value.distanceM }));
  });
}
