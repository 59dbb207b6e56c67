import type { WikidataEntity, WikiPage } from './dataset';

/** The sitelinks of the Wikidata item that `pages` describe. */
export function createSitelinks(
  pages: WikiPage[],
): WikidataEntity['sitelinks'] {
  return Object.fromEntries(
    pages.map(({ site, language, title }) => {
      const siteId = `${language}${site === 'wikipedia' ? 'wiki' : site}`;
      return [siteId, { site: siteId, title }];
    }),
  );
}

/** Wikidata labels Norwegian Bokmål `nb`, while its Wikipedia is `no`. */
export function getLabelLanguage(wikiLanguage: string): string {
  return wikiLanguage === 'no' ? 'nb' : wikiLanguage;
}
