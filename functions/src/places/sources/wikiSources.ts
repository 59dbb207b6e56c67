import type { Language, SourceRef } from '@hereabouts/contracts';
import type { Dependencies } from '../../core/dependencies';
import { getWikiCode, type TextWiki } from '../../providers/mediaWiki';
import { createWikiSource, fetchExtracts } from '../../providers/wikiExtracts';
import { getArticleTitles, type Candidate } from '../candidates/candidate';
import { getOwnLinks } from '../map/elementLinks';
import type { GuideEntry, SourceDocument } from '../placeSources';

/** A famous place has an article in a hundred languages. */
const MAX_FOREIGN_ARTICLE_COUNT = 2;

async function fetchPage(
  dependencies: Dependencies,
  wiki: TextWiki,
  title: string | undefined,
): Promise<SourceDocument | undefined> {
  if (!title) {
    return undefined;
  }
  return (await fetchExtracts(dependencies, wiki, [title], 'article')).get(
    title,
  );
}

export function loadArticle(
  dependencies: Dependencies,
  candidate: Candidate,
  language: Language,
): Promise<SourceDocument | undefined> {
  const code = getWikiCode(language);
  return fetchPage(
    dependencies,
    { project: 'wikipedia', code },
    getArticleTitles(candidate)[code],
  );
}

/** The place's listing, or else the guide about it, which an area can have. */
export async function loadGuideEntry(
  dependencies: Dependencies,
  { listings, item }: Candidate,
  language: Language,
): Promise<GuideEntry | undefined> {
  const code = getWikiCode(language);
  if (code in listings) {
    const { source, description = '', hours, price } = listings[code];
    return { source: { ...source, extract: description }, hours, price };
  }
  const source = await fetchPage(
    dependencies,
    { project: 'wikivoyage', code },
    item?.guideTitles[code],
  );
  return source && { source };
}

/**
 * Prefers the article of the map tag, which is in the local language, and the
 * English one. A tagged article in `language` is listed when it has no text.
 */
export function listForeignSources(
  candidate: Candidate,
  language: Language,
  hasArticleText: boolean,
): SourceRef[] {
  const ownCode = getWikiCode(language);
  const titles = getArticleTitles(candidate);
  const localCode = getOwnLinks(candidate.feature?.tags ?? {}).article
    ?.wikiCode;
  const articles = [
    ...new Set([localCode ?? 'en', 'en', ...Object.keys(titles)]),
  ].flatMap((code) => {
    const title = titles[code];
    const isLinkOnly =
      code !== ownCode || (code === localCode && !hasArticleText);
    return title && isLinkOnly
      ? createWikiSource({ project: 'wikipedia', code }, title)
      : [];
  });
  const listings = Object.values(candidate.listings).filter(
    ({ wikiCode }) => wikiCode !== ownCode,
  );
  return [
    ...articles.slice(0, MAX_FOREIGN_ARTICLE_COUNT),
    ...listings.map(({ source }) => source),
  ];
}
