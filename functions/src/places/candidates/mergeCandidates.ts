import { getDistanceM, normalizeText } from '@hereabouts/contracts';
import {
  areWithinDistance,
  SAME_NAME_DISTANCE_M,
} from '../map/elementGeometry';
import type { MapFeature } from '../map/mapFeatures';
import { findGeometry, listIdentityKeys, type Candidate } from './candidate';
import { listAllNames } from './candidateNames';
import { getPositionToleranceM, removeUnverifiedLinks } from './verifyLinks';

/** Guides in different languages name a sight differently, but copy its position. */
const SAME_LISTING_DISTANCE_M = 10;

/** `primary` takes precedence wherever both have a value. */
export function combineCandidates(
  primary: Candidate,
  secondary: Candidate,
): Candidate {
  const feature = primary.feature ?? secondary.feature;
  // A sights query returns no streets.
  const street = primary.feature?.street ?? secondary.feature?.street;
  return removeUnverifiedLinks({
    feature: feature && { ...feature, street },
    wikidataId: primary.wikidataId ?? secondary.wikidataId,
    item: primary.item ?? secondary.item,
    itemKind: primary.itemKind ?? secondary.itemKind,
    articles: combineArticles(primary, secondary),
    listings: { ...secondary.listings, ...primary.listings },
    photo: primary.photo ?? secondary.photo,
    hasUnrelatedLink: primary.hasUnrelatedLink ?? secondary.hasUnrelatedLink,
    subjectId: primary.subjectId ?? secondary.subjectId,
  });
}

/** A bare title from a tag or listing never replaces a geotagged article. */
function combineArticles(
  primary: Candidate,
  secondary: Candidate,
): Candidate['articles'] {
  const articles = { ...secondary.articles };
  for (const article of Object.values(primary.articles)) {
    if (article.position || !articles[article.wikiCode]?.position) {
      articles[article.wikiCode] = article;
    }
  }
  return articles;
}

/** A bridge precedes the road across it, and a building the node inside it. */
function compareFeatures(first: MapFeature, second: MapFeature): number {
  return (
    Number('highway' in first.tags) - Number('highway' in second.tags) ||
    second.areaM2 - first.areaM2 ||
    first.id.localeCompare(second.id)
  );
}

function combineFeatures(first: MapFeature, second: MapFeature): MapFeature {
  const [primary, secondary] = [first, second].sort(compareFeatures);
  return {
    ...primary,
    tags:
      'highway' in secondary.tags && primary.tags.name
        ? primary.tags
        : { ...secondary.tags, ...primary.tags },
    outline: [...new Set([...primary.outline, ...secondary.outline])],
  };
}

function mergePair(first: Candidate, second: Candidate): Candidate {
  const candidate = combineCandidates(first, second);
  return first.feature && second.feature
    ? { ...candidate, feature: combineFeatures(first.feature, second.feature) }
    : candidate;
}

function haveDifferentItems(first: Candidate, second: Candidate): boolean {
  return Boolean(
    first.wikidataId &&
    second.wikidataId &&
    first.wikidataId !== second.wikidataId,
  );
}

/** Whether two candidates that share an identity key can be one place. */
export function areCompatible(first: Candidate, second: Candidate): boolean {
  const [firstGeometry, secondGeometry] = [first, second].map(findGeometry);
  const distanceM =
    firstGeometry && secondGeometry
      ? getDistanceM(firstGeometry, secondGeometry)
      : 0;
  return (
    !haveDifferentItems(first, second) &&
    [first, second].some(
      (candidate) => distanceM <= getPositionToleranceM(candidate),
    )
  );
}

function isWithinDistance(
  first: Candidate,
  second: Candidate,
  distanceM: number,
): boolean {
  const [firstGeometry, secondGeometry] = [first, second].map(findGeometry);
  return (
    firstGeometry !== undefined &&
    secondGeometry !== undefined &&
    areWithinDistance(firstGeometry, secondGeometry, distanceM)
  );
}

function areNamesakesOnePlace(first: Candidate, second: Candidate): boolean {
  return (
    !haveDifferentItems(first, second) &&
    isWithinDistance(first, second, SAME_NAME_DISTANCE_M)
  );
}

function areTranslatedListings(first: Candidate, second: Candidate): boolean {
  return (
    Object.keys(first.listings).every(
      (wikiCode) => !(wikiCode in second.listings),
    ) &&
    !(first.feature && second.feature) &&
    !haveDifferentItems(first, second) &&
    isWithinDistance(first, second, SAME_LISTING_DISTANCE_M)
  );
}

/** Merges each candidate into the first earlier one that shares a key and passes `canMerge`. */
function mergeByKeys(
  candidates: Candidate[],
  listKeys: (candidate: Candidate) => string[],
  canMerge: (first: Candidate, second: Candidate) => boolean,
): Candidate[] {
  const merged: Candidate[] = [];
  const indexesByKey = new Map<string, Set<number>>();
  for (const candidate of candidates) {
    const keys = listKeys(candidate);
    const matchIndex = keys
      .flatMap((key) => [...(indexesByKey.get(key) ?? [])])
      .find((index) => canMerge(merged[index], candidate));
    const index = matchIndex ?? merged.length;
    merged[index] =
      matchIndex === undefined
        ? candidate
        : mergePair(merged[index], candidate);
    for (const key of keys) {
      indexesByKey.set(
        key,
        (indexesByKey.get(key) ?? new Set<number>()).add(index),
      );
    }
  }
  // A middle segment that comes last connects two candidates that were apart.
  return merged.length < candidates.length
    ? mergeByKeys(merged, listKeys, canMerge)
    : merged;
}

/** Merges by item and article, then by name, then by listing position. */
export function mergeCandidates(candidates: Candidate[]): Candidate[] {
  const mergedByIdentity = mergeByKeys(
    candidates,
    listIdentityKeys,
    areCompatible,
  );
  const mergedByName = mergeByKeys(
    mergedByIdentity,
    (candidate) => listAllNames(candidate).map(normalizeText),
    areNamesakesOnePlace,
  );
  return mergeByKeys(
    mergedByName,
    ({ listings }) => (Object.keys(listings).length > 0 ? ['listing'] : []),
    areTranslatedListings,
  );
}
