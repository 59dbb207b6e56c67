import { addOffset, type Position } from '@hereabouts/contracts';
import {
  convertArticle,
  convertFeature,
  convertListing,
  type Candidate,
} from '../../functions/src/places/candidates/candidate';
import { getDirectKind } from '../../functions/src/places/candidates/itemKinds';
import { getElementGeometry } from '../../functions/src/places/map/elementGeometry';
import type { OsmElement, Tags } from '../../functions/src/providers/overpass';
import type { Item } from '../../functions/src/providers/wikidata';
import { createWikiSource } from '../../functions/src/providers/wikiExtracts';
import type { Article } from '../../functions/src/providers/wikipedia';
import type { Listing } from '../../functions/src/providers/wikivoyage';

export const ORIGIN = { lat: 50, lon: 8 };

export function getPositionAt(eastM: number, northM = 0): Position {
  return addOffset(ORIGIN, { eastM, northM });
}

/** A closed ring whose south-west corner is `westM` east of the origin. */
export function buildSquare(sizeM: number, westM = 0): Position[] {
  return [
    getPositionAt(westM, 0),
    getPositionAt(westM + sizeM, 0),
    getPositionAt(westM + sizeM, sizeM),
    getPositionAt(westM, sizeM),
    getPositionAt(westM, 0),
  ];
}

export function buildElement(
  tags: Tags,
  overrides: Partial<OsmElement> = {},
): OsmElement {
  return { id: 'node/1', tags, center: ORIGIN, lines: [], ...overrides };
}

export function buildMapCandidate(
  tags: Tags,
  overrides: Partial<OsmElement> = {},
): Candidate {
  const element = buildElement(tags, overrides);
  return convertFeature({
    id: element.id,
    tags,
    ...getElementGeometry(element),
  });
}

export function buildArticleCandidate(
  overrides: Partial<Article> = {},
): Candidate {
  return convertArticle({
    wikiCode: 'en',
    title: 'Old Mill',
    position: ORIGIN,
    ...overrides,
  });
}

export function buildListingCandidate(overrides: Partial<Listing>): Candidate {
  const source = createWikiSource(
    { project: 'wikivoyage', code: 'en' },
    'Milltown',
  );
  return convertListing({ wikiCode: 'en', source, ...overrides });
}

export function addItem(
  candidate: Candidate,
  overrides: Partial<Item>,
): Candidate {
  const item = {
    id: 'Q1',
    labels: {},
    names: {},
    descriptions: {},
    articleTitles: {},
    guideTitles: {},
    claims: {},
    ...overrides,
  };
  return {
    ...candidate,
    item,
    wikidataId: item.id,
    itemKind: getDirectKind(item),
  };
}
