import type { Language } from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { loadPlaceSources } from '../places/loadPlaceSources';
import { createKnowledgeBase, type KnowledgeBase } from './knowledgeBase';
import { loadReview } from './loadReview';

export async function loadKnowledgeBase(
  dependencies: Dependencies,
  placeId: string,
  language: Language,
): Promise<KnowledgeBase> {
  const [sources, review] = await Promise.all([
    loadPlaceSources(dependencies, placeId, language),
    loadReview(dependencies, placeId, language),
  ]);
  return createKnowledgeBase(sources, review);
}
