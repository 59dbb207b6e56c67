import type { Dataset, ImageFile, WikiPage } from '../dataset';

export interface StoredPage extends WikiPage {
  pageId: number;
  revisionId: number;
}

/** One language edition of a site. Commons is a wiki without pages. */
export interface Wiki {
  site: string;
  /** The public origin, for links. */
  origin: string;
  pages: StoredPage[];
  imageFiles: ImageFile[];
}

/** An entry of `query.pages`. A missing title has no `page`. */
export interface PageResult {
  title: string;
  page?: StoredPage;
  /** What the modules add to the entry. */
  fields: Record<string, unknown>;
}

const FIRST_REVISION_ID = 1000;

export function getWiki(
  dataset: Dataset,
  site: string,
  language?: string,
): Wiki {
  return {
    site,
    origin: language
      ? `https://${language}.${site}.org`
      : 'https://commons.wikimedia.org',
    pages: dataset.wikiPages
      .filter((page) => page.site === site && page.language === language)
      .map((page, index) => ({
        ...page,
        pageId: index + 1,
        revisionId: page.revisionId ?? FIRST_REVISION_ID + index,
      })),
    imageFiles: dataset.imageFiles,
  };
}

/** Keeps every entry when `keys` is undefined. */
export function filterByKeys(record: object, keys?: string[]): object {
  return Object.fromEntries(
    Object.entries(record).filter(([key]) => keys?.includes(key) ?? true),
  );
}
