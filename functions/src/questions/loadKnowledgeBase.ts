import { isDeepStrictEqual } from 'node:util';
import type { Language } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import type { Dependencies } from '../core/dependencies';
import { loadPlaceSources } from '../places/loadPlaceSources';
import type { PlaceSources } from '../places/placeSources';
import { createKnowledgeBase, type KnowledgeBase } from './knowledgeBase';
import { loadReview } from './loadReview';
import type { Review } from './passages/applyReview';

/** Indexing a long article takes far longer than answering from the index. */
const recentBases = new LRUCache<
  PlaceSources,
  { review: Review; base: KnowledgeBase }
>({ max: 20 });

/** Everything that a knowledge base is built from. */
export function loadKnowledgeInputs(
  dependencies: Dependencies,
  placeId: string,
  language: Language,
): Promise<[PlaceSources, Review]> {
  return Promise.all([
    loadPlaceSources(dependencies, placeId, language),
    loadReview(dependencies, placeId, language),
  ]);
}

export async function loadKnowledgeBase(
  dependencies: Dependencies,
  placeId: string,
  language: Language,
): Promise<KnowledgeBase> {
  const [sources, review] = await loadKnowledgeInputs(
    dependencies,
    placeId,
    language,
  );
  const entry = recentBases.get(sources);
  if (entry && isDeepStrictEqual(entry.review, review)) {
    return entry.base;
  }
  const base = createKnowledgeBase(sources, review);
  recentBases.set(sources, { review, base });
  return base;
}
