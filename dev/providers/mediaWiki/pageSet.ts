import { MediaWikiError, type ApiCall } from './ApiCall';
import { searchByPosition } from './geosearch';
import { searchByPrefix, searchFullText } from './textSearch';
import type { PageResult, StoredPage, Wiki } from './wiki';

interface TitleMapping {
  from: string;
  to: string;
}

interface PageSet {
  results: PageResult[];
  normalized: TitleMapping[];
  redirects: TitleMapping[];
}

function normalizeTitle(title: string): string {
  const spacedTitle = title.replace(/[_ ]+/g, ' ').trim();
  return spacedTitle.charAt(0).toUpperCase() + spacedTitle.slice(1);
}

function resolveTitles(
  wiki: Wiki,
  titles: string[],
  isFollowingRedirects: boolean,
): PageSet {
  const pageSet: PageSet = { results: [], normalized: [], redirects: [] };
  for (const requestedTitle of titles) {
    const normalizedTitle = normalizeTitle(requestedTitle);
    if (normalizedTitle !== requestedTitle) {
      pageSet.normalized.push({ from: requestedTitle, to: normalizedTitle });
    }
    const target = wiki.pages.find(
      (page) =>
        isFollowingRedirects && page.redirectTitles?.includes(normalizedTitle),
    );
    if (target) {
      pageSet.redirects.push({ from: normalizedTitle, to: target.title });
    }
    const title = target?.title ?? normalizedTitle;
    if (!pageSet.results.some((result) => result.title === title)) {
      pageSet.results.push({
        title,
        page: wiki.pages.find((page) => page.title === title),
        fields: {},
      });
    }
  }
  return pageSet;
}

function comparePageIds(first: StoredPage, second: StoredPage): number {
  return first.pageId - second.pageId;
}

/** Generated pages arrive in page id order; only `index` holds their rank. */
function createGeneratedSet(pages: StoredPage[], firstIndex: number): PageSet {
  const results = [...pages].sort(comparePageIds).map((page) => ({
    title: page.title,
    page,
    fields: { index: firstIndex + pages.indexOf(page) },
  }));
  return { results, normalized: [], redirects: [] };
}

export function resolvePageSet(wiki: Wiki, call: ApiCall): PageSet {
  const isFollowingRedirects = call.hasFlag('redirects');
  const generator = call.getText('generator');
  switch (generator) {
    case undefined:
      return resolveTitles(
        wiki,
        call.getList('titles') ?? [],
        isFollowingRedirects,
      );
    case 'geosearch': {
      // This generator's `index` follows the page id, not the distance.
      const pages = searchByPosition(wiki, call);
      return createGeneratedSet(pages.sort(comparePageIds), -1);
    }
    case 'search':
      return createGeneratedSet(searchFullText(wiki, call), 1);
    case 'prefixsearch':
      return createGeneratedSet(searchByPrefix(wiki, call), 1);
    default:
      throw new MediaWikiError(
        'badvalue',
        `Unrecognized value for parameter "generator": ${generator}.`,
      );
  }
}
