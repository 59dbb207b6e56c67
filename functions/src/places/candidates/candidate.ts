import type { Photo } from '../../providers/commons';
import type { Item } from '../../providers/wikidata';
import type { Article } from '../../providers/wikipedia';
import type { Listing } from '../../providers/wikivoyage';
import { getItemPosition } from '../itemProperties';
import type { Geometry } from '../map/elementGeometry';
import { getOwnLinks } from '../map/elementLinks';
import type { MapFeature } from '../map/mapFeatures';
import type { ItemKind } from './itemKinds';

/** The limit of `placeIdSchema`. */
const MAX_KEY_LENGTH = 400;

/** What the providers say about one place, in any language. */
export interface Candidate {
  feature?: MapFeature;
  wikidataId?: string;
  item?: Item;
  itemKind?: ItemKind;
  /** By wiki code. The item's sitelinks can name further articles. */
  articles: Record<string, Article>;
  /** By wiki code. */
  listings: Record<string, Listing>;
  photo?: Photo;
  /** The map element or listing links to something other than this place. */
  hasUnrelatedLink?: boolean;
  /** The item of that link, when it is a person or an event. */
  subjectId?: string;
}

export function convertFeature(feature: MapFeature): Candidate {
  const { wikidataId, article } = getOwnLinks(feature.tags);
  return {
    feature,
    wikidataId,
    articles: article ? { [article.wikiCode]: article } : {},
    listings: {},
  };
}

export function convertArticle(article: Article): Candidate {
  return {
    wikidataId: article.wikidataId,
    articles: { [article.wikiCode]: article },
    listings: {},
  };
}

export function convertListing(listing: Listing): Candidate {
  const { wikiCode, wikidataId, articleTitle } = listing;
  return {
    wikidataId,
    articles: articleTitle
      ? { [wikiCode]: { wikiCode, title: articleTitle } }
      : {},
    listings: { [wikiCode]: listing },
  };
}

/** Uses the most precise source that has a position. */
export function findGeometry({
  feature,
  articles,
  listings,
  item,
}: Candidate): Geometry | undefined {
  if (feature) {
    const { lat, lon, outline, areaM2 } = feature;
    return { lat, lon, outline, areaM2 };
  }
  const sources = [...Object.values(articles), ...Object.values(listings)];
  const position =
    sources.find((source) => source.position)?.position ??
    getItemPosition(item);
  return position && { ...position, outline: [], areaM2: 0 };
}

/** Wikipedia titles by wiki code. */
export function getArticleTitles({
  articles,
  item,
}: Candidate): Partial<Record<string, string>> {
  const entries = Object.values(articles).map(({ wikiCode, title }) => [
    wikiCode,
    title,
  ]);
  return { ...Object.fromEntries(entries), ...item?.articleTitles };
}

/** Everything that identifies the place, strongest first. Each is a valid place id. */
export function listIdentityKeys({
  wikidataId,
  articles,
  feature,
  listings,
}: Candidate): string[] {
  return [
    ...(wikidataId ? [`wikidata/${wikidataId}`] : []),
    ...(feature ? [feature.id] : []),
    ...Object.values(articles).map(
      ({ wikiCode, title }) => `wikipedia/${wikiCode}:${title}`,
    ),
    ...Object.values(listings).flatMap(({ wikiCode, source, name }) =>
      name ? `voyage/${wikiCode}:${source.title}/${name}` : [],
    ),
  ].map((key) => key.slice(0, MAX_KEY_LENGTH));
}
