import { HOUR_MS } from '@hereabouts/contracts';
import { defineCallable, defineHttpEndpoint } from '../core/endpoints';
import { getTileAccess } from './getTileAccess';
import { serveTile } from './serveTile';

export const mapEndpoints = {
  getTile: defineHttpEndpoint({ cors: true, memory: '1GiB' }, serveTile),
  getTileAccess: defineCallable(
    'getTileAccess',
    { rateLimit: { maxCount: 300, windowMs: HOUR_MS } },
    getTileAccess,
  ),
};
