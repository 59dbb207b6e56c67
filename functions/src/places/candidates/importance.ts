import { getSum } from '@hereabouts/contracts';
import { hasClaim } from '../itemProperties';
import { hasNotableTag } from '../map/elementFilters';
import type { PlaceType } from '../placeTypes';
import { getArticleTitles, type Candidate } from './candidate';
import { getPlaceType } from './classifyCandidate';

/** World-famous sights have articles in about this many languages. */
const MAX_LANGUAGE_COUNT = 60;

/** Types whose articles exist for completeness more than for their interest. */
const TYPE_FACTORS: Partial<Record<PlaceType, number>> = {
  street: 0.35,
  plaque: 0.5,
  memorialStone: 0.5,
  river: 0.5,
  school: 0.6,
  station: 0.6,
  hospital: 0.7,
  hotel: 0.7,
  shop: 0.7,
  university: 0.7,
};

/** From 0 to 1. The weights of the signals add up to 1. */
export function computeImportance(candidate: Candidate): number {
  const tags = candidate.feature?.tags ?? {};
  const articleCount = Object.keys(getArticleTitles(candidate)).length;
  // Translated map names estimate the language count before Wikidata has answered.
  const translationCount = Object.keys(tags).filter((key) =>
    /^name:[a-z]{2,3}$/.test(key),
  ).length;
  const languageCount = Math.min(
    MAX_LANGUAGE_COUNT,
    Math.max(1, articleCount, translationCount),
  );
  const score = getSum([
    0.45 * (Math.log(languageCount) / Math.log(MAX_LANGUAGE_COUNT)),
    0.2 * Number(articleCount > 0),
    0.1 * Number(Object.keys(candidate.listings).length > 0),
    0.1 * Number(hasNotableTag(tags)),
    0.05 * Number(tags.tourism === 'attraction' || tags.tourism === 'museum'),
    0.05 *
      Number(
        'heritage' in tags || hasClaim(candidate.item, 'heritageDesignation'),
      ),
    0.05 * Number(candidate.wikidataId !== undefined),
  ]);
  return Number(
    (score * (TYPE_FACTORS[getPlaceType(candidate)] ?? 1)).toFixed(3),
  );
}
