import type { ApiResponse, ParsedRequest } from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { listAnswerableQuestions } from './answerQuestion';
import { loadKnowledgeBase } from './loadKnowledgeBase';

/** More would push the answers off a small phone's screen. */
const MAX_SUGGESTION_COUNT = 6;

export async function listSuggestedQuestions(
  dependencies: Dependencies,
  { placeId, language }: ParsedRequest<'listSuggestedQuestions'>,
): Promise<ApiResponse<'listSuggestedQuestions'>> {
  const base = await loadKnowledgeBase(dependencies, placeId, language);
  return {
    questions: listAnswerableQuestions(base).slice(0, MAX_SUGGESTION_COUNT),
  };
}
