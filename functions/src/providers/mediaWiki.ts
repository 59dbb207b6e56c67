import type { Bounds, Language, Position } from '@hereabouts/contracts';
import { z } from 'zod';
import type { Dependencies } from '../core/dependencies';
import { fetchJson, ProviderError } from './httpClient';

/** The API's limit for `titles` and `ids`. */
export const MAX_BATCH_VALUE_COUNT = 50;
/** Wikimedia rejects URLs longer than about 8 kB with HTTP 414. */
const MAX_ENCODED_TITLES_LENGTH = 6000;

export interface TextWiki {
  project: 'wikipedia' | 'wikivoyage';
  /** The subdomain, which is `no` for Norwegian Bokmål. */
  code: string;
}
export type Wiki = TextWiki | { project: 'wikidata' | 'commons'; code?: never };
export type ApiParameters = Record<string, string>;

const titleMappingSchema = z.object({
  from: z.string(),
  to: z.string(),
  tofragment: z.string().optional(),
});

export interface QueryResult<Page> {
  pages: Page[];
  normalized: z.infer<typeof titleMappingSchema>[];
  redirects: z.infer<typeof titleMappingSchema>[];
}

export function getWikiCode(language: Language): string {
  return language === 'nb' ? 'no' : language;
}

/** The BCP 47 code of a wiki's text. */
export function getWikiLanguage(wikiCode: string): string {
  return wikiCode === 'no' ? 'nb' : wikiCode;
}

export function getApiUrl(
  { config }: Dependencies,
  { project, code = '' }: Wiki,
  parameters: ApiParameters,
): string {
  const baseUrl = config.providerUrls[project].replace('{language}', code);
  const query = new URLSearchParams({
    format: 'json',
    formatversion: '2',
    ...parameters,
  });
  return `${baseUrl}/w/api.php?${query}`;
}

/** The parameters of a geosearch generator that lists the nearest pages. */
export function getRadiusParameters(
  { lat, lon }: Position,
  radiusM: number,
  pageCount: number,
): ApiParameters {
  return {
    generator: 'geosearch',
    ggscoord: `${lat.toFixed(5)}|${lon.toFixed(5)}`,
    ggsradius: String(radiusM),
    ggslimit: String(pageCount),
  };
}

export function getBoxParameters(
  { north, west, south, east }: Bounds,
  pageCount: number,
): ApiParameters {
  return {
    generator: 'geosearch',
    ggsbbox: [north, west, south, east]
      .map((value) => value.toFixed(5))
      .join('|'),
    ggslimit: String(pageCount),
  };
}

/** Never follows `continue`: callers request only what fits in one reply. */
export async function queryPages<Page>(
  dependencies: Dependencies,
  wiki: Wiki,
  parameters: ApiParameters,
  pageSchema: z.ZodType<Page>,
): Promise<QueryResult<Page>> {
  const url = getApiUrl(dependencies, wiki, { action: 'query', ...parameters });
  const { error, query, batchcomplete } = await fetchJson(
    dependencies,
    { provider: wiki.project, url },
    z.object({
      error: z.object({ code: z.string() }).optional(),
      batchcomplete: z.boolean().optional(),
      query: z
        .object({
          pages: z.array(pageSchema).default([]),
          normalized: z.array(titleMappingSchema).default([]),
          redirects: z.array(titleMappingSchema).default([]),
        })
        .optional(),
    }),
  );
  if (error || !(query || batchcomplete)) {
    throw new ProviderError(
      wiki.project,
      `API error ${error?.code ?? 'empty-reply'}`,
    );
  }
  // A generator without results omits `query`.
  return query ?? { pages: [], normalized: [], redirects: [] };
}

function splitTitles(titles: string[]): string[][] {
  const fitsOneRequest =
    titles.length <= MAX_BATCH_VALUE_COUNT &&
    String(new URLSearchParams({ titles: titles.join('|') })).length <=
      MAX_ENCODED_TITLES_LENGTH;
  if (fitsOneRequest || titles.length === 1) {
    return titles.length > 0 ? [titles] : [];
  }
  const middleIndex = Math.ceil(titles.length / 2);
  return [titles.slice(0, middleIndex), titles.slice(middleIndex)].flatMap(
    splitTitles,
  );
}

/**
 * Returns pages by requested title. A title that redirects to a section is
 * omitted, because the target page is about a broader subject.
 */
export async function queryTitles<Page extends { title: string }>(
  dependencies: Dependencies,
  wiki: Wiki,
  titles: string[],
  parameters: ApiParameters,
  pageSchema: z.ZodType<Page>,
): Promise<Map<string, Page>> {
  const pagesByTitle = new Map<string, Page>();
  for (const batch of splitTitles(
    titles.filter((title) => !title.includes('|')),
  )) {
    const { pages, normalized, redirects } = await queryPages(
      dependencies,
      wiki,
      { titles: batch.join('|'), redirects: '1', ...parameters },
      pageSchema,
    );
    for (const requestedTitle of batch) {
      const normalizedTitle =
        normalized.find(({ from }) => from === requestedTitle)?.to ??
        requestedTitle;
      const redirect = redirects.find(({ from }) => from === normalizedTitle);
      const page = pages.find(
        ({ title }) => title === (redirect?.to ?? normalizedTitle),
      );
      if (page && !redirect?.tofragment) {
        pagesByTitle.set(requestedTitle, page);
      }
    }
  }
  return pagesByTitle;
}
