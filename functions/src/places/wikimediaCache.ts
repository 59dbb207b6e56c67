import {
  DAY_MS,
  getBoundsCenter,
  type Bounds,
  type Position,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { getCachedValue, getCachedValues } from '../core/sharedCache';
import { fetchPhotos, type Photo } from '../providers/commons';
import { MAX_BATCH_VALUE_COUNT } from '../providers/mediaWiki';
import { fetchItems, type Item } from '../providers/wikidata';
import {
  fetchArticlesByTitle,
  fetchArticlesInBounds,
  MAX_GEOSEARCH_COUNT,
  type Article,
} from '../providers/wikipedia';
import {
  fetchListings,
  fetchNearestGuideTitles,
  type Listing,
} from '../providers/wikivoyage';
import { getItemPosition, PROPERTIES } from './itemProperties';

export const CONTENT_LIFETIME_MS = 7 * DAY_MS;
/** For data that rarely changes: classes, labels, credits and guide positions. */
const METADATA_LIFETIME_MS = 30 * DAY_MS;

function getItemsWithProperties(
  dependencies: Dependencies,
  ids: string[],
  propertyIds: string[],
  lifetimeMs: number,
): Promise<Map<string, Item>> {
  return getCachedValues(dependencies, {
    namespace: `item/${propertyIds.join()}`,
    ids,
    lifetimeMs,
    batchSize: MAX_BATCH_VALUE_COUNT,
    loadBatch: (batch) => fetchItems(dependencies, batch, propertyIds),
  });
}

export function getItems(
  dependencies: Dependencies,
  ids: string[],
): Promise<Map<string, Item>> {
  return getItemsWithProperties(
    dependencies,
    ids,
    Object.values(PROPERTIES),
    CONTENT_LIFETIME_MS,
  );
}

/** The returned items have labels and sitelinks, but no claims. */
export function getItemLabels(
  dependencies: Dependencies,
  ids: string[],
): Promise<Map<string, Item>> {
  return getItemsWithProperties(dependencies, ids, [], METADATA_LIFETIME_MS);
}

export function getClassItems(
  dependencies: Dependencies,
  ids: string[],
): Promise<Map<string, Item>> {
  return getItemsWithProperties(
    dependencies,
    ids,
    [PROPERTIES.subclassOf],
    METADATA_LIFETIME_MS,
  );
}

export function getPhotos(
  dependencies: Dependencies,
  fileNames: string[],
): Promise<Map<string, Photo>> {
  return getCachedValues(dependencies, {
    namespace: 'photo',
    ids: fileNames,
    lifetimeMs: METADATA_LIFETIME_MS,
    batchSize: MAX_BATCH_VALUE_COUNT,
    loadBatch: (batch) => fetchPhotos(dependencies, batch),
  });
}

export function getArticlesByTitle(
  dependencies: Dependencies,
  wikiCode: string,
  titles: string[],
): Promise<Map<string, Article>> {
  return getCachedValues(dependencies, {
    namespace: `article/${wikiCode}`,
    ids: titles,
    lifetimeMs: CONTENT_LIFETIME_MS,
    batchSize: MAX_BATCH_VALUE_COUNT,
    loadBatch: (batch) => fetchArticlesByTitle(dependencies, wikiCode, batch),
  });
}

function splitIntoQuadrants(bounds: Bounds): Bounds[] {
  const { lat, lon } = getBoundsCenter(bounds);
  return [
    { ...bounds, north: lat, east: lon },
    { ...bounds, north: lat, west: lon },
    { ...bounds, south: lat, east: lon },
    { ...bounds, south: lat, west: lon },
  ];
}

/** Repeats a truncated search once, by quadrant. */
export function getArticlesInBounds(
  dependencies: Dependencies,
  wikiCode: string,
  bounds: Bounds,
): Promise<Article[]> {
  const fetchArticles = (box: Bounds): Promise<Article[]> =>
    fetchArticlesInBounds(dependencies, wikiCode, box);
  return getCachedValue(dependencies, {
    key: `articlesInBounds/${wikiCode}/${JSON.stringify(bounds)}`,
    lifetimeMs: CONTENT_LIFETIME_MS,
    async loadValue() {
      const articles = await fetchArticles(bounds);
      if (articles.length < MAX_GEOSEARCH_COUNT) {
        return articles;
      }
      return (
        await Promise.all(splitIntoQuadrants(bounds).map(fetchArticles))
      ).flat();
    },
  });
}

/** Many listings, above all German ones, take their position from Wikidata. */
async function fetchLocatedListings(
  dependencies: Dependencies,
  wikiCode: string,
  titles: string[],
): Promise<Map<string, Listing[]>> {
  const listingsByTitle = await fetchListings(dependencies, wikiCode, titles);
  const unlocatedListings = [...listingsByTitle.values()]
    .flat()
    .filter(({ position }) => !position);
  const items = await getItems(
    dependencies,
    unlocatedListings.flatMap(({ wikidataId }) => wikidataId ?? []),
  );
  for (const listing of unlocatedListings) {
    listing.position = getItemPosition(items.get(listing.wikidataId ?? ''));
  }
  return listingsByTitle;
}

/** All sights of the travel guides nearest to `center`. */
export async function getListingsAround(
  dependencies: Dependencies,
  wikiCode: string,
  center: Position,
): Promise<Listing[]> {
  const titles = await getCachedValue(dependencies, {
    key: `guideTitles/${wikiCode}/${JSON.stringify(center)}`,
    lifetimeMs: METADATA_LIFETIME_MS,
    loadValue: () => fetchNearestGuideTitles(dependencies, wikiCode, center),
  });
  const listingsByTitle = await getCachedValues(dependencies, {
    namespace: `listings/${wikiCode}`,
    ids: titles,
    lifetimeMs: CONTENT_LIFETIME_MS,
    batchSize: MAX_BATCH_VALUE_COUNT,
    loadBatch: (batch) => fetchLocatedListings(dependencies, wikiCode, batch),
  });
  return [...listingsByTitle.values()].flat();
}
