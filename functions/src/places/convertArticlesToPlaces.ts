import type { Language, Place } from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import type { Article } from '../providers/wikipedia';
import { convertArticle } from './candidates/candidate';
import { resolveCandidates } from './candidates/resolveCandidates';
import type { SourceCollector } from './candidates/SourceCollector';
import { localizePlaces } from './localizePlace';
import { storeCandidates } from './storeCandidates';

/** Stores and returns the articles that are about places, in their order. */
export async function convertArticlesToPlaces(
  dependencies: Dependencies,
  collector: SourceCollector,
  articles: Article[],
  language: Language,
): Promise<Place[]> {
  const candidates = await resolveCandidates(
    dependencies,
    collector,
    articles.map(convertArticle),
  );
  return localizePlaces(
    dependencies,
    await storeCandidates(dependencies, candidates),
    language,
  );
}
