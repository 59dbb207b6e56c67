import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { RequestHandler } from 'express';

/** The first path segment of a request to the provider server. */
export type ProviderName =
  | 'wikipedia'
  | 'wikivoyage'
  | 'wikidata'
  | 'commons'
  | 'images'
  | 'overpass'
  | 'osrm'
  | 'vectorTiles';

export interface ProviderFault {
  delayMs?: number;
  status?: number;
  retryAfterSec?: number;
  isMalformed?: boolean;
}

export type ProviderFaults = Partial<
  Record<ProviderName | 'all', ProviderFault>
>;

export function getProviderName(path: string): ProviderName {
  return path.split('/')[1] as ProviderName;
}

export function createFaultInjector(
  getFaults: () => ProviderFaults,
): RequestHandler {
  return async (request, response, next) => {
    const faults = getFaults();
    const fault = faults[getProviderName(request.path)] ?? faults.all ?? {};
    if (fault.delayMs) {
      await waitForTimeout(fault.delayMs, undefined, { ref: false });
    }
    if (fault.retryAfterSec) {
      response.set('Retry-After', String(fault.retryAfterSec));
    }
    if (fault.status) {
      response.sendStatus(fault.status);
    } else if (fault.isMalformed) {
      response.type('json').send('{"truncated": [');
    } else {
      next();
    }
  };
}
