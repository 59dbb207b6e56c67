import { MINUTE_MS } from '@hereabouts/contracts';
import { defineHttpEndpoint } from '../core/endpoints';
import { serveMedia } from './serveMedia';

export const mediaEndpoints = {
  getMedia: defineHttpEndpoint(
    { cors: true, rateLimit: { maxCount: 3000, windowMs: MINUTE_MS } },
    serveMedia,
  ),
};
