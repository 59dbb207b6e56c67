import type { SourceRef } from '@hereabouts/contracts';
import { z } from 'zod';
import type { Dependencies } from '../core/dependencies';
import { getWikiLanguage, queryTitles, type TextWiki } from './mediaWiki';

export interface WikiExtract extends SourceRef {
  extract: string;
}

const pageSchema = z.object({
  title: z.string(),
  extract: z.string().default(''),
  lastrevid: z.number().optional(),
  pageprops: z.object({ disambiguation: z.string().optional() }).optional(),
});

/** Links to the public site, also when the API is a mirror. */
export function createWikiSource(
  { project, code }: TextWiki,
  title: string,
  revisionId?: number,
): SourceRef {
  const path = revisionId
    ? `w/index.php?oldid=${revisionId}`
    : `wiki/${encodeURIComponent(title.replaceAll(' ', '_'))}`;
  return {
    kind: project === 'wikipedia' ? 'encyclopedia' : 'travelGuide',
    provider: project === 'wikipedia' ? 'Wikipedia' : 'Wikivoyage',
    title,
    url: `https://${code}.${project}.org/${path}`,
    revisionId: revisionId?.toString(),
    language: getWikiLanguage(code),
    license: 'CC BY-SA 4.0',
  };
}

/**
 * Omits missing, empty and disambiguation pages. The API returns at most 20
 * introductions, or one whole article, per request.
 */
export async function fetchExtracts(
  dependencies: Dependencies,
  wiki: TextWiki,
  titles: string[],
  extent: 'introduction' | 'article',
): Promise<Map<string, WikiExtract>> {
  const pages = await queryTitles(
    dependencies,
    wiki,
    titles,
    {
      prop: 'extracts|info|pageprops',
      explaintext: '1',
      ppprop: 'disambiguation',
      ...(extent === 'introduction' && { exintro: '1' }),
    },
    pageSchema,
  );
  const extracts = new Map<string, WikiExtract>();
  for (const [
    requestedTitle,
    { title, extract, lastrevid, pageprops },
  ] of pages) {
    if (extract.trim() && pageprops?.disambiguation === undefined) {
      extracts.set(requestedTitle, {
        ...createWikiSource(wiki, title, lastrevid),
        extract,
      });
    }
  }
  return extracts;
}
