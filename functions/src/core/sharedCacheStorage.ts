import { deserialize, serialize } from 'node:v8';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { DocumentReference } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import type { Dependencies } from './dependencies';
import { computeHash } from './hashes';
import { createInstanceState } from './instanceState';

/** Part of every document id. Increment it when a cached type changes. */
const CACHE_VERSION = 2;
/** Leaves room for metadata in a 1 MiB Firestore document. */
const MAX_DOCUMENT_BYTES = 1_000_000;
/** Serialized size; the live objects take several times as much. */
const MAX_MEMORY_BYTES = 24_000_000;

interface MemoryEntry {
  value: unknown;
  byteCount: number;
  expiresAtMs: number;
}

const getMemoryCache = createInstanceState(
  () =>
    new LRUCache<string, MemoryEntry>({
      maxSize: MAX_MEMORY_BYTES,
      sizeCalculation: ({ byteCount }, key) => byteCount + key.length,
    }),
);

function getCacheReference(
  { firestore }: Dependencies,
  key: string,
): DocumentReference {
  return firestore
    .collection('caches')
    .doc(computeHash(`${CACHE_VERSION}/${key}`));
}

/** Returns the unexpired values among `keys`, from memory or Firestore. */
export async function readCacheEntries<Value>(
  dependencies: Dependencies,
  keys: string[],
): Promise<Map<string, Value>> {
  const memoryCache = getMemoryCache(dependencies);
  const values = new Map<string, Value>();
  for (const key of keys) {
    const entry = memoryCache.get(key);
    if (entry && entry.expiresAtMs > Date.now()) {
      values.set(key, entry.value as Value);
    }
  }
  const missingKeys = keys.filter((key) => !values.has(key));
  if (missingKeys.length === 0) {
    return values;
  }
  const snapshots = await dependencies.firestore.getAll(
    ...missingKeys.map((key) => getCacheReference(dependencies, key)),
  );
  missingKeys.forEach((key, index) => {
    const expiresAtMs = snapshots[index].get('expiresAt')?.toMillis() ?? 0;
    if (expiresAtMs > Date.now()) {
      const bytes = gunzipSync(snapshots[index].get('bytes'));
      const value: Value = deserialize(bytes);
      memoryCache.set(key, { value, byteCount: bytes.length, expiresAtMs });
      values.set(key, value);
    }
  });
  return values;
}

/** A value that exceeds a document even when compressed stays in memory only. */
export async function writeCacheEntries(
  dependencies: Dependencies,
  entries: [key: string, value: unknown][],
  lifetimeMs: number,
): Promise<void> {
  const expiresAtMs = Date.now() + lifetimeMs;
  const memoryCache = getMemoryCache(dependencies);
  const batch = dependencies.firestore.batch();
  for (const [key, value] of entries) {
    const bytes = serialize(value);
    memoryCache.set(key, { value, byteCount: bytes.length, expiresAtMs });
    const compressedBytes = gzipSync(bytes);
    if (compressedBytes.length <= MAX_DOCUMENT_BYTES) {
      batch.set(getCacheReference(dependencies, key), {
        bytes: compressedBytes,
        expiresAt: new Date(expiresAtMs),
      });
    }
  }
  await batch.commit();
}
