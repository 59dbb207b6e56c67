import { splitIntoChunks } from '@hereabouts/contracts';
import type { Dependencies } from './dependencies';
import { createInstanceState } from './instanceState';
import { runWithLease } from './lease';
import { readCacheEntries, writeCacheEntries } from './sharedCacheStorage';

export interface CacheRequest<Value> {
  /** Starts with a namespace, as in `vectorTile/14/8299/5636`. */
  key: string;
  lifetimeMs: number | ((value: Value) => number);
  /** Returns plain data or a Buffer, never `undefined`. Errors are not cached. */
  loadValue(): Promise<Value>;
}

export interface BatchCacheRequest<Value> {
  namespace: string;
  ids: string[];
  lifetimeMs: number;
  batchSize: number;
  /** An id that the result omits is cached as absent. */
  loadBatch(ids: string[]): Promise<Map<string, Value>>;
}

const getPendingLoads = createInstanceState(
  () => new Map<string, Promise<unknown>>(),
);

function loadWithLease<Value>(
  dependencies: Dependencies,
  { key, lifetimeMs, loadValue }: CacheRequest<Value>,
): Promise<Value> {
  return runWithLease(dependencies, {
    key: `cache/${key}`,
    readResult: async () =>
      (await readCacheEntries<Value>(dependencies, [key])).get(key),
    async generateResult() {
      const value = await loadValue();
      await writeCacheEntries(
        dependencies,
        [[key, value]],
        typeof lifetimeMs === 'number' ? lifetimeMs : lifetimeMs(value),
      );
      return value;
    },
  });
}

/**
 * Reads through memory and Firestore. On a miss, one caller among all instances
 * runs `loadValue`. Callers share the returned value and must not modify it.
 */
export function getCachedValue<Value>(
  dependencies: Dependencies,
  request: CacheRequest<Value>,
): Promise<Value> {
  const pendingLoads = getPendingLoads(dependencies);
  const pendingLoad =
    pendingLoads.get(request.key) ??
    loadWithLease(dependencies, request).finally(() =>
      pendingLoads.delete(request.key),
    );
  pendingLoads.set(request.key, pendingLoad);
  return pendingLoad as Promise<Value>;
}

/** Caches each id separately and loads the misses in batches, without a lease. */
export async function getCachedValues<Value>(
  dependencies: Dependencies,
  {
    namespace,
    ids,
    lifetimeMs,
    batchSize,
    loadBatch,
  }: BatchCacheRequest<Value>,
): Promise<Map<string, Value>> {
  const getKey = (id: string): string => `${namespace}/${id}`;
  const uniqueIds = [...new Set(ids)];
  const entries = await readCacheEntries<Value | undefined>(
    dependencies,
    uniqueIds.map(getKey),
  );
  const missingIds = uniqueIds.filter((id) => !entries.has(getKey(id)));
  for (const batchIds of splitIntoChunks(missingIds, batchSize)) {
    const batch = await loadBatch(batchIds);
    batchIds.forEach((id) => entries.set(getKey(id), batch.get(id)));
    await writeCacheEntries(
      dependencies,
      batchIds.map((id) => [getKey(id), batch.get(id)]),
      lifetimeMs,
    );
  }
  return new Map(
    uniqueIds.flatMap((id) => {
      const value = entries.get(getKey(id));
      return value === undefined ? [] : [[id, value]];
    }),
  );
}
