import { HOUR_MS } from '@hereabouts/contracts';
import { defineCallable } from '../core/endpoints';
import { identifyPhoto } from './identifyPhoto';
import { loadCandidates } from './loadCandidates';

/** Image matching blocks the event loop for seconds. */
const options = {
  rateLimit: { maxCount: 240, windowMs: HOUR_MS },
  concurrency: 1,
  memory: '1GiB',
  timeoutSeconds: 120,
} as const;

export const cameraEndpoints = {
  prepareCamera: defineCallable(
    'prepareCamera',
    options,
    async (dependencies, request) => {
      await loadCandidates(dependencies, request);
      return {};
    },
  ),
  identifyPhoto: defineCallable('identifyPhoto', options, identifyPhoto),
};
