import { DAY_MS, SECOND_MS } from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { getCachedValue } from '../core/sharedCache';
import { SourceCollector, type SourceName } from './candidates/SourceCollector';

/** Leaves a second of a 6 s response time for storing the places. */
export const INTERACTIVE_TIMEOUT_MS = 5 * SECOND_MS;

/** Rebuilding a result from the providers' cached replies costs no request. */
const COMPLETE_LIFETIME_MS = DAY_MS;
const PARTIAL_LIFETIME_MS = 10 * SECOND_MS;

export interface CollectedResult<Value> {
  value: Value;
  /** Empty when the result is complete. */
  missingSources: SourceName[];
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
    lifetimeMs: ({ missingSources }) =>
      missingSources.length > 0 ? PARTIAL_LIFETIME_MS : COMPLETE_LIFETIME_MS,
    async loadValue() {
      const value = await buildValue(collector);
      return { value, missingSources: [...collector.missingSources] };
    },
  });
}
