import { hasClaim } from '../itemProperties';
import { hasNotableTag } from '../map/elementFilters';
import { getElementType, isAreaElement } from '../map/elementTypes';
import { getCategory, type PlaceType } from '../placeTypes';
import { findGeometry, getArticleTitles, type Candidate } from './candidate';
import { isPlaceKind } from './itemKinds';
import { refineTypeByName } from './refineTypeByName';

/** Map types that Wikidata can make more specific. */
const GENERAL_TYPES: PlaceType[] = [
  'street',
  'building',
  'historicBuilding',
  'historicSite',
  'placeOfWorship',
  'lake',
  'sight',
];

const COORDINATE_TYPES: [RegExp, PlaceType][] = [
  [/^city/, 'town'],
  [/^(adm|state)/, 'region'],
  [/^country/, 'country'],
  [/^isle/, 'island'],
  [/^mountain/, 'mountain'],
  [/^river/, 'river'],
  [/^railwaystation/, 'station'],
];

function getCoordinateType({ articles }: Candidate): string | undefined {
  return Object.values(articles).find(({ coordinateType }) => coordinateType)
    ?.coordinateType;
}

export function getPlaceType(candidate: Candidate): PlaceType {
  const { feature, item, itemKind } = candidate;
  const itemType = itemKind && isPlaceKind(itemKind) ? itemKind : undefined;
  const mapType = feature && getElementType(feature.tags);
  if (!mapType) {
    const defaultType = hasClaim(item, 'population') ? 'municipality' : 'sight';
    return (
      itemType ??
      COORDINATE_TYPES.find(([pattern]) =>
        pattern.test(getCoordinateType(candidate) ?? ''),
      )?.[1] ??
      defaultType
    );
  }
  if (
    GENERAL_TYPES.includes(mapType) &&
    itemType &&
    !GENERAL_TYPES.includes(itemType) &&
    getCategory(itemType) !== 'area'
  ) {
    return itemType;
  }
  return refineTypeByName(mapType, feature.tags.name);
}

export function isEvent(candidate: Candidate): boolean {
  const { item, itemKind } = candidate;
  return itemKind
    ? itemKind === 'event'
    : getCoordinateType(candidate) === 'event' || hasClaim(item, 'pointInTime');
}

function isDemolished({ item, itemKind }: Candidate): boolean {
  const hasRemains =
    itemKind && isPlaceKind(itemKind) && getCategory(itemKind) === 'ruins';
  return (
    !hasRemains &&
    (hasClaim(item, 'demolitionDate') || hasClaim(item, 'endTime'))
  );
}

/** Decides for an article whose subject the map does not confirm. */
function isArticleAboutPlace(candidate: Candidate): boolean {
  const { articles, feature, item, itemKind } = candidate;
  const isDisambiguation = Object.values(articles).some(
    (article) => article.isDisambiguation,
  );
  if (isDisambiguation || isEvent(candidate) || isDemolished(candidate)) {
    return false;
  }
  if (itemKind && itemKind !== 'organization') {
    return isPlaceKind(itemKind);
  }
  // A map element without a place type is an office or a similar tenant.
  const isOrganization =
    itemKind === 'organization' ||
    hasClaim(item, 'headquarters') ||
    feature !== undefined;
  return !isOrganization || hasClaim(item, 'heritageDesignation');
}

/** Whether the candidate is a sight or an area that exists today. */
export function isVisitable(candidate: Candidate): boolean {
  const tags = candidate.feature?.tags ?? {};
  if (!findGeometry(candidate)) {
    return false;
  }
  if (
    hasNotableTag(tags) ||
    isAreaElement(tags) ||
    Object.keys(candidate.listings).length > 0
  ) {
    return true;
  }
  const hasArticle = Object.keys(getArticleTitles(candidate)).length > 0;
  return (
    hasArticle &&
    (getElementType(tags) !== undefined || isArticleAboutPlace(candidate))
  );
}
