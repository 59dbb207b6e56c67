import { getDistanceM } from '@hereabouts/contracts';
import { getItemPosition, hasClaim } from '../itemProperties';
import { hasNotableTag } from '../map/elementFilters';
import { getCategory, type PlaceType } from '../placeTypes';
import type { Candidate } from './candidate';
import { getPlaceType, isEvent } from './classifyCandidate';

/** Coordinates rounded to an arc minute can be almost this far off. */
const POINT_TOLERANCE_M = 2000;
const EXTENDED_TOLERANCE_M = 50_000;
/** A river's coordinates are those of its mouth or its source. */
const RIVER_TOLERANCE_M = 3_000_000;

const EXTENDED_TYPES: PlaceType[] = [
  'street',
  'canal',
  'aqueduct',
  'cityWall',
  'lake',
  'forest',
  'natureReserve',
];

/** How far apart two sources can locate the same place. */
export function getPositionToleranceM(candidate: Candidate): number {
  const type = getPlaceType(candidate);
  if (type === 'river') {
    return RIVER_TOLERANCE_M;
  }
  return EXTENDED_TYPES.includes(type) || getCategory(type) === 'area'
    ? EXTENDED_TOLERANCE_M
    : POINT_TOLERANCE_M + Math.sqrt(candidate.feature?.areaM2 ?? 0);
}

/**
 * A concept, a chain or a species has no position of its own. Many museums lack
 * one too, so a notable element keeps its link to an organisation.
 */
function linksToTopic({
  articles,
  feature,
  item,
  itemKind,
}: Candidate): boolean {
  const isOrganization =
    itemKind === 'organization' || hasClaim(item, 'headquarters');
  const isChain = isOrganization && !hasNotableTag(feature?.tags ?? {});
  const isGeneral = isChain || hasClaim(item, 'subclassOf');
  return (
    itemKind === 'abstract' ||
    (isGeneral && !getItemPosition(item)) ||
    Object.values(articles).some(({ isDisambiguation }) => isDisambiguation)
  );
}

/** Drops the links of a map element or listing that describe something else. */
export function removeUnrelatedLinks(candidate: Candidate): Candidate {
  const { feature, listings, articles, item, itemKind, wikidataId } = candidate;
  const ownPosition = feature ?? Object.values(listings).at(0)?.position;
  if (!ownPosition) {
    return candidate;
  }
  const linkedPosition =
    getItemPosition(item) ?? Object.values(articles).at(0)?.position;
  const isDistant =
    linkedPosition &&
    getDistanceM(ownPosition, linkedPosition) >
      getPositionToleranceM(candidate);
  const isSubject = itemKind === 'person' || isEvent(candidate);
  if (!isDistant && !isSubject && !linksToTopic(candidate)) {
    return candidate;
  }
  return {
    feature,
    listings,
    articles: {},
    hasUnrelatedLink: true,
    subjectId: isSubject ? wikidataId : undefined,
  };
}

/**
 * While a provider is down, a link cannot be checked. This keeps such a link
 * out of a place for which an earlier or later check fails.
 */
export function removeUnverifiedLinks(candidate: Candidate): Candidate {
  if (!candidate.hasUnrelatedLink) {
    return candidate;
  }
  const locatedArticles = Object.entries(candidate.articles).filter(
    ([, { position }]) => position,
  );
  return {
    ...candidate,
    wikidataId: candidate.item?.id,
    articles: Object.fromEntries(locatedArticles),
  };
}
