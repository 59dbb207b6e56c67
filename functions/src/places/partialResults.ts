import { DAY_MS, SECOND_MS } from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { getCachedValue } from '../core/sharedCache';
import { SourceCollector, type SourceName } from './candidates/SourceCollector';

/** Rebuilding a result from the providers' cached replies costs no request. */
const COMPLETE_LIFETIME_MS = DAY_MS;
/** Limits the requests that a failing provider receives. */
const FAILED_LIFETIME_MS = 10 * SECOND_MS;
/** Reaches the callers that wait on the lease, but not the app's retry after 2 s. */
const LATE_LIFETIME_MS = 1.5 * SECOND_MS;

export interface CollectedResult<Value> {
  value: Value;
  /** Empty when the result is complete. */
  missingSources: SourceName[];
}

export function hasAllText(missingSources: Iterable<SourceName>): boolean {
  return [...missingSources].every((source) => source === 'photos');
}

function getLifetimeMs({
  hasLateSource,
  missingSources,
}: SourceCollector): number {
  if (hasLateSource) {
    return LATE_LIFETIME_MS;
  }
  return missingSources.size > 0 ? FAILED_LIFETIME_MS : COMPLETE_LIFETIME_MS;
}

/** Caches a result built from several providers; only briefly when it is partial. */
export function getCollectedResult<Value>(
  dependencies: Dependencies,
  key: string,
  timeoutMs: number,
  buildValue: (collector: SourceCollector) => Promise<Value>,
): Promise<CollectedResult<Value>> {
  const collector = new SourceCollector(timeoutMs);
  return getCachedValue<CollectedResult<Value>>(dependencies, {
    key,
    lifetimeMs: () => getLifetimeMs(collector),
    async loadValue() {
      const value = await buildValue(collector);
      return { value, missingSources: [...collector.missingSources] };
    },
  });
}
