import type { Position, SourceRef } from '@hereabouts/contracts';
import { z } from 'zod';
import type { Dependencies } from '../core/dependencies';
import {
  getRadiusParameters,
  queryPages,
  queryTitles,
  type TextWiki,
} from './mediaWiki';
import { createWikiSource } from './wikiExtracts';
import type { ListingFields } from './wikivoyageListings';

const MAX_GEOSEARCH_RADIUS_M = 20_000;
/** A guide has a centre but no boundary, and large cities have one per district. */
const NEAREST_GUIDE_COUNT = 5;

export interface Listing extends ListingFields {
  wikiCode: string;
  /** The guide that contains the listing. */
  source: SourceRef;
}

const pageSchema = z.object({
  title: z.string(),
  revisions: z
    .array(
      z.object({
        revid: z.number(),
        slots: z.object({
          main: z.object({ content: z.string().default('') }),
        }),
      }),
    )
    .default([]),
});

export async function fetchNearestGuideTitles(
  dependencies: Dependencies,
  wikiCode: string,
  center: Position,
): Promise<string[]> {
  const { pages } = await queryPages(
    dependencies,
    { project: 'wikivoyage', code: wikiCode },
    getRadiusParameters(center, MAX_GEOSEARCH_RADIUS_M, NEAREST_GUIDE_COUNT),
    pageSchema,
  );
  return pages.map(({ title }) => title);
}

/** Returns the sights of each existing guide by requested title. */
export async function fetchListings(
  dependencies: Dependencies,
  wikiCode: string,
  titles: string[],
): Promise<Map<string, Listing[]>> {
  const wiki: TextWiki = { project: 'wikivoyage', code: wikiCode };
  const pages = await queryTitles(
    dependencies,
    wiki,
    titles,
    { prop: 'revisions', rvprop: 'ids|content', rvslots: 'main' },
    pageSchema,
  );
  const { parseListings } = await import('./wikivoyageListings');
  return new Map(
    [...pages].map(([requestedTitle, { title, revisions }]) => [
      requestedTitle,
      revisions.flatMap(({ revid, slots }) => {
        const source = createWikiSource(wiki, title, revid);
        return parseListings(slots.main.content).map((fields) => ({
          ...fields,
          wikiCode,
          source,
        }));
      }),
    ]),
  );
}
