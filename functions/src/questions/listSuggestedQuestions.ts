import {
  DAY_MS,
  type ApiResponse,
  type Language,
  type ParsedRequest,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { computeHash } from '../core/hashes';
import { getCachedValue } from '../core/sharedCache';
import { listAnswerableQuestions } from './answerQuestion';
import { createKnowledgeBase } from './knowledgeBase';
import { MATCHERS } from './languages/matchers';
import { loadKnowledgeInputs } from './loadKnowledgeBase';

/** More would push the answers off a small phone's screen. */
const MAX_SUGGESTION_COUNT = 6;
/** Limits how long suggestions outlive a release that answers differently. */
const CACHE_LIFETIME_MS = DAY_MS;

/** Keeps `Tell me more`, which comes last, also for a place with many answers. */
function limitSuggestions(questions: string[], language: Language): string[] {
  const { suggestion } = MATCHERS[language].vocabulary.intents.more;
  return questions.indexOf(suggestion) >= MAX_SUGGESTION_COUNT
    ? [...questions.slice(0, MAX_SUGGESTION_COUNT - 1), suggestion]
    : questions.slice(0, MAX_SUGGESTION_COUNT);
}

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
    key: `suggestedQuestions/${computeHash(JSON.stringify(inputs))}`,
    lifetimeMs: CACHE_LIFETIME_MS,
    loadValue: async () =>
      listAnswerableQuestions(createKnowledgeBase(...inputs)),
  });
  return { questions: limitSuggestions(questions, language) };
}
