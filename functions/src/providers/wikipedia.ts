import type { Bounds, Position } from '@hereabouts/contracts';
import { z } from 'zod';
import type { Dependencies } from '../core/dependencies';
import {
  getBoxParameters,
  getRadiusParameters,
  queryPages,
  queryTitles,
  type ApiParameters,
} from './mediaWiki';

/** Geosearch has no continuation, so a reply of this size may be truncated. */
export const MAX_GEOSEARCH_COUNT = 500;
const MAX_GEOSEARCH_RADIUS_M = 10_000;
const NEAREST_ARTICLE_COUNT = 20;
/** Most search hits have no coordinates and are discarded. */
const SEARCH_HIT_COUNT = 40;

export interface Article {
  wikiCode: string;
  title: string;
  wikidataId?: string;
  position?: Position;
  /** GeoData's unvalidated `type`, such as `landmark`, `event` or `city`. */
  coordinateType?: string;
  /** The lead image's file name. */
  imageName?: string;
  isDisambiguation?: boolean;
}

const ARTICLE_PARAMETERS = {
  prop: 'coordinates|pageprops',
  colimit: 'max',
  coprop: 'type|globe',
  // `page_image_free` names the lead image without the 50-page limit of `pageimages`.
  ppprop: 'wikibase_item|disambiguation|page_image_free',
};

const pageSchema = z.object({
  title: z.string(),
  pageid: z.number().optional(),
  index: z.number().default(0),
  coordinates: z
    .array(
      z.object({
        lat: z.number(),
        lon: z.number(),
        type: z.string().nullish(),
        globe: z.string().default('earth'),
      }),
    )
    .default([]),
  pageprops: z
    .object({
      wikibase_item: z.string().optional(),
      disambiguation: z.string().optional(),
      page_image_free: z.string().optional(),
    })
    .default({}),
});

function convertPage(
  wikiCode: string,
  { title, coordinates, pageprops }: z.infer<typeof pageSchema>,
): Article {
  const coordinate = coordinates.find(({ globe }) => globe === 'earth');
  return {
    wikiCode,
    title,
    wikidataId: pageprops.wikibase_item,
    position: coordinate && { lat: coordinate.lat, lon: coordinate.lon },
    coordinateType: coordinate?.type ?? undefined,
    imageName: pageprops.page_image_free,
    isDisambiguation: pageprops.disambiguation !== undefined,
  };
}

async function generateArticles(
  dependencies: Dependencies,
  wikiCode: string,
  generatorParameters: ApiParameters,
): Promise<Article[]> {
  const { pages } = await queryPages(
    dependencies,
    { project: 'wikipedia', code: wikiCode },
    { ...generatorParameters, ...ARTICLE_PARAMETERS },
    pageSchema,
  );
  return pages
    .sort((first, second) => first.index - second.index)
    .map((page) => convertPage(wikiCode, page));
}

export function fetchArticlesInBounds(
  dependencies: Dependencies,
  wikiCode: string,
  bounds: Bounds,
): Promise<Article[]> {
  return generateArticles(
    dependencies,
    wikiCode,
    getBoxParameters(bounds, MAX_GEOSEARCH_COUNT),
  );
}

/** The result is not ordered by distance. */
export function fetchNearestArticles(
  dependencies: Dependencies,
  wikiCode: string,
  center: Position,
): Promise<Article[]> {
  return generateArticles(
    dependencies,
    wikiCode,
    getRadiusParameters(center, MAX_GEOSEARCH_RADIUS_M, NEAREST_ARTICLE_COUNT),
  );
}

/** Returns existing articles by requested title. */
export async function fetchArticlesByTitle(
  dependencies: Dependencies,
  wikiCode: string,
  titles: string[],
): Promise<Map<string, Article>> {
  const pages = await queryTitles(
    dependencies,
    { project: 'wikipedia', code: wikiCode },
    titles,
    ARTICLE_PARAMETERS,
    pageSchema,
  );
  return new Map(
    [...pages]
      .filter(([, page]) => page.pageid !== undefined)
      .map(([title, page]) => [title, convertPage(wikiCode, page)]),
  );
}

/**
 * Keeps only lower-case words, because CirrusSearch operators are punctuation
 * or upper-case keywords. Accents stay: each wiki folds them by its own rules.
 */
export function convertToSearchTerms(query: string): string {
  const words = query
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('’', "'")
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}']*/gu);
  return words?.join(' ') ?? '';
}

/** Returns geotagged articles, best match first. */
export async function searchArticles(
  dependencies: Dependencies,
  wikiCode: string,
  query: string,
): Promise<Article[]> {
  const terms = convertToSearchTerms(query);
  const limit = String(SEARCH_HIT_COUNT);
  const generators: ApiParameters[] = [
    { generator: 'search', gsrsearch: terms, gsrlimit: limit },
    // Title completion tolerates unfinished words, typos and missing accents.
    { generator: 'prefixsearch', gpssearch: terms, gpslimit: limit },
  ];
  for (const generator of terms ? generators : []) {
    const articles = await generateArticles(dependencies, wikiCode, generator);
    const geotaggedArticles = articles.filter(({ position }) => position);
    if (geotaggedArticles.length > 0) {
      return geotaggedArticles;
    }
  }
  return [];
}
