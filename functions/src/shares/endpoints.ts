import { HOUR_MS, MINUTE_MS } from '@hereabouts/contracts';
import { defineCallable, defineHttpEndpoint } from '../core/endpoints';
import { serveSharedWalk } from './serveSharedWalk';
import { shareWalk, stopSharingWalk } from './shareWalk';

const options = { rateLimit: { maxCount: 120, windowMs: HOUR_MS } };

export const shareEndpoints = {
  shareWalk: defineCallable('shareWalk', options, shareWalk),
  stopSharingWalk: defineCallable('stopSharingWalk', options, stopSharingWalk),
  sharedWalk: defineHttpEndpoint(
    {
      cors: true,
      memory: '1GiB',
      rateLimit: { maxCount: 600, windowMs: MINUTE_MS },
    },
    serveSharedWalk,
  ),
};
