import { HOUR_MS, MINUTE_MS } from '@hereabouts/contracts';
import { defineCallable, defineHttpEndpoint } from '../core/endpoints';
import { getTileAccess } from './getTileAccess';
import { serveTile } from './serveTile';

export const mapEndpoints = {
  // A route download requests several hundred tiles.
  getTile: defineHttpEndpoint(
    {
      cors: true,
      memory: '1GiB',
      rateLimit: { maxCount: 6000, windowMs: MINUTE_MS },
    },
    serveTile,
  ),
  getTileAccess: defineCallable(
    'getTileAccess',
    { rateLimit: { maxCount: 300, windowMs: HOUR_MS } },
    getTileAccess,
  ),
};
