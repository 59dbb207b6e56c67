import {
  DAY_MS,
  type ApiResponse,
  type ParsedRequest,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { computeHash } from '../core/hashes';
import { getCachedValue } from '../core/sharedCache';
import { listAnswerableQuestions } from './answerQuestion';
import { createKnowledgeBase } from './knowledgeBase';
import { loadKnowledgeInputs } from './loadKnowledgeBase';

/** Limits how long suggestions outlive a release that answers differently. */
const CACHE_LIFETIME_MS = DAY_MS;

/**
 * Each suggestion is tested against the whole article, so the result is cached.
 * Changed sources or a reviewer's decision give another key.
 */
export async function listSuggestedQuestions(
  dependencies: Dependencies,
  { placeId, language }: ParsedRequest<'listSuggestedQuestions'>,
): Promise<ApiResponse<'listSuggestedQuestions'>> {
  const inputs = await loadKnowledgeInputs(dependencies, placeId, language);
  const questions = await getCachedValue(dependencies, {
    key: `questionSuggestions/${computeHash(JSON.stringify(inputs))}`,
    lifetimeMs: CACHE_LIFETIME_MS,
    loadValue: async () =>
      listAnswerableQuestions(createKnowledgeBase(...inputs)),
  });
  return { questions };
}
