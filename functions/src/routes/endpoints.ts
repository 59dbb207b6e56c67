import { HOUR_MS } from '@hereabouts/contracts';
import { SYNC_RATE_LIMIT } from '../accounts/syncRateLimit';
import { defineCallable } from '../core/endpoints';
import { listRouteSights } from './listRouteSights';
import { measureRoute } from './measureRoute';
import { deleteRoute, listRoutes, saveRoute } from './routes';
import { suggestRoute } from './suggestRoute';

const syncOptions = { rateLimit: SYNC_RATE_LIMIT };
/** Each of these calls can cost a provider request. */
const providerOptions = { rateLimit: { maxCount: 300, windowMs: HOUR_MS } };

export const routeEndpoints = {
  listRoutes: defineCallable('listRoutes', syncOptions, listRoutes),
  saveRoute: defineCallable('saveRoute', syncOptions, saveRoute),
  deleteRoute: defineCallable('deleteRoute', syncOptions, deleteRoute),
  measureRoute: defineCallable('measureRoute', providerOptions, measureRoute),
  suggestRoute: defineCallable('suggestRoute', providerOptions, suggestRoute),
  listRouteSights: defineCallable(
    'listRouteSights',
    providerOptions,
    listRouteSights,
  ),
};
