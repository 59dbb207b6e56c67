import { DAY_MS } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import type { Dependencies } from './dependencies';
import { createInstanceState } from './instanceState';

type CacheReader<Value> = (
  dependencies: Dependencies,
  key: string,
  loadValue: () => Promise<Value>,
) => Promise<Value>;

/**
 * For values that are cheaper to compute again than to keep in Firestore.
 * Concurrent readers share one load, and a failed load is not cached.
 */
export function createMemoryCache<Value>(
  maxEntryCount: number,
): CacheReader<Value> {
  const getCache = createInstanceState(
    () =>
      new LRUCache<string, Promise<Value>>({
        max: maxEntryCount,
        ttl: DAY_MS,
      }),
  );
  return (dependencies, key, loadValue) => {
    const cache = getCache(dependencies);
    let value = cache.get(key);
    if (!value) {
      value = loadValue();
      cache.set(key, value);
      value.catch(() => cache.delete(key));
    }
    return value;
  };
}
