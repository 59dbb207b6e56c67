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
import { getCollectedResult, INTERACTIVE_TIMEOUT_MS } from './partialResults';

const MAX_RESULT_COUNT = 15;

/** Falls back to English only when the user's Wikipedia has no match. */
async function findArticles(
  dependencies: Dependencies,
  query: string,
  language: Language,
): Promise<Article[]> {
  for (const wikiCode of listWikiCodes(language)) {
    const articles = await searchArticles(dependencies, wikiCode, query);
    if (articles.length > 0) {
      return articles.slice(0, MAX_RESULT_COUNT);
    }
  }
  return [];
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
    INTERACTIVE_TIMEOUT_MS,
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
  return {
    places: places.toSorted(
      (first, second) =>
        Number(isExactMatch(second)) - Number(isExactMatch(first)),
    ),
  };
}
