import { HOUR_MS } from '@hereabouts/contracts';
import { defineCallable } from '../core/endpoints';

/** Asking and hearing the answer takes about 20 s, so at most 180 fit an hour. */
const rateLimit = { maxCount: 600, windowMs: HOUR_MS };

/** The handlers load on first use, because they import the text libraries. */
export const questionEndpoints = {
  // Synthesis blocks the event loop, so an instance takes few calls at once.
  askQuestion: defineCallable(
    'askQuestion',
    { rateLimit, concurrency: 4 },
    async (...parameters) =>
      (await import('./askQuestion')).askQuestion(...parameters),
  ),
  listSuggestedQuestions: defineCallable(
    'listSuggestedQuestions',
    { rateLimit },
    async (dependencies, request) =>
      (await import('./listSuggestedQuestions')).listSuggestedQuestions(
        dependencies,
        request,
      ),
  ),
};
