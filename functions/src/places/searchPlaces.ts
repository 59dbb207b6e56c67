import {
  normalizeText,
  type ApiResponse,
  type Language,
  type ParsedRequest,
  type Place,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import {
  convertToSearchTerms,
  searchArticles,
  type Article,
} from '../providers/wikipedia';
import { listWikiCodes } from './candidates/discoverCandidates';
import { convertArticlesToPlaces } from './convertArticlesToPlaces';
import { getCollectedResult } from './partialResults';

const MAX_RESULT_COUNT = 15;

function moveMatchesToFront<Item>(
  items: Item[],
  isMatch: (item: Item) => boolean,
): Item[] {
  return [...items.filter(isMatch), ...items.filter((item) => !isMatch(item))];
}

function isTitleMatch({ title }: Article, query: string): boolean {
  return normalizeText(query)
    .split(' ')
    .every((word) => normalizeText(title).includes(word));
}

/**
 * Title matches first. English is searched too when the user's Wikipedia has no
 * title match, because a small edition may only mention the place.
 */
async function findArticles(
  dependencies: Dependencies,
  query: string,
  language: Language,
): Promise<Article[]> {
  const articles: Article[] = [];
  for (const wikiCode of listWikiCodes(language)) {
    if (!articles.some((article) => isTitleMatch(article, query))) {
      articles.push(...(await searchArticles(dependencies, wikiCode, query)));
    }
  }
  return moveMatchesToFront(articles, (article) =>
    isTitleMatch(article, query),
  ).slice(0, MAX_RESULT_COUNT);
}

/** In Wikipedia's order of relevance, except that exact names come first. */
export async function searchPlaces(
  dependencies: Dependencies,
  { query, language }: ParsedRequest<'searchPlaces'>,
): Promise<ApiResponse<'searchPlaces'>> {
  const key = `search/${language}/${convertToSearchTerms(query)}`;
  const { value: places } = await getCollectedResult(
    dependencies,
    key,
    dependencies.config.timeoutsMs.places,
    async (collector) => {
      const articles = await findArticles(dependencies, query, language);
      return convertArticlesToPlaces(
        dependencies,
        collector,
        articles,
        language,
      );
    },
  );
  const isExactMatch = ({ name }: Place): boolean =>
    normalizeText(name) === normalizeText(query);
  return { places: moveMatchesToFront(places, isExactMatch) };
}
