import { setTimeout as waitForTimeout } from 'node:timers/promises';
import {
  DAY_MS,
  encodePath,
  estimateRouteGeometry,
  type ParsedRequest,
  type Position,
  type RouteGeometry,
} from '@hereabouts/contracts';
import * as logger from 'firebase-functions/logger';
import type { Dependencies } from '../core/dependencies';
import { getCachedValue } from '../core/sharedCache';
import { ProviderError } from '../providers/httpClient';
import { fetchWalkingRoute } from '../providers/osrm';
import { readStopPositions } from './readStopPositions';

const CACHE_LIFETIME_MS = 30 * DAY_MS;

/**
 * Falls back to the straight-line estimate when routing fails or is late. A
 * late request continues and fills the cache for the next call.
 */
export async function measureStops(
  dependencies: Dependencies,
  stops: readonly Position[],
): Promise<RouteGeometry> {
  try {
    const geometry = await Promise.race([
      getCachedValue(dependencies, {
        key: `walkingRoute/${encodePath(stops)}`,
        lifetimeMs: CACHE_LIFETIME_MS,
        loadValue: () => fetchWalkingRoute(dependencies, stops),
      }),
      waitForTimeout(dependencies.config.timeoutsMs.routing, null, {
        ref: false,
      }),
    ]);
    return geometry ?? estimateRouteGeometry(stops);
  } catch (error) {
    if (!(error instanceof ProviderError)) {
      throw error;
    }
    logger.warn(error.message);
    return estimateRouteGeometry(stops);
  }
}

export async function measureRoute(
  dependencies: Dependencies,
  { stopPlaceIds }: ParsedRequest<'measureRoute'>,
): Promise<RouteGeometry> {
  return measureStops(
    dependencies,
    await readStopPositions(dependencies, stopPlaceIds),
  );
}
