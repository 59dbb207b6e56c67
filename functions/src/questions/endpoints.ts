import { HOUR_MS } from '@hereabouts/contracts';
import { defineCallable } from '../core/endpoints';
import { askQuestion } from './askQuestion';
import { listSuggestedQuestions } from './listSuggestedQuestions';

/** Asking and hearing the answer takes about 20 s, so at most 180 fit an hour. */
const rateLimit = { maxCount: 600, windowMs: HOUR_MS };

export const questionEndpoints = {
  // Synthesis blocks the event loop, so an instance takes few calls at once.
  askQuestion: defineCallable(
    'askQuestion',
    { rateLimit, concurrency: 4 },
    askQuestion,
  ),
  listSuggestedQuestions: defineCallable(
    'listSuggestedQuestions',
    { rateLimit },
    listSuggestedQuestions,
  ),
};
