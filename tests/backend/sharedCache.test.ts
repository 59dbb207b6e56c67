import { randomBytes } from 'node:crypto';
import { HOUR_MS } from '@hereabouts/contracts';
import { expect, test, vi } from 'vitest';
import {
  getCachedValue,
  getCachedValues,
} from '../../functions/src/core/sharedCache';
import { setUpBackend } from '../support/backend';

const { dependencies } = await setUpBackend();

/** A copy of `dependencies` has its own memory cache, like another instance. */
function readOnNewInstance<Value>(
  key: string,
  loadValue: () => Promise<Value>,
  lifetimeMs = HOUR_MS,
) {
  return getCachedValue({ ...dependencies }, { key, lifetimeMs, loadValue });
}

test('loads a value once for concurrent instances', async () => {
  const loadValue = vi.fn(async () => 'value');

  await Promise.all([
    readOnNewInstance('concurrent', loadValue),
    readOnNewInstance('concurrent', loadValue),
  ]);

  expect(loadValue).toHaveBeenCalledOnce();
});

test('loads an expired value again', async () => {
  await readOnNewInstance('expired', async () => 'old', 0);

  expect(await readOnNewInstance('expired', async () => 'new')).toBe('new');
});

test('does not cache a failure', async () => {
  await Promise.allSettled([
    readOnNewInstance('failed', () => Promise.reject(new Error('failure'))),
  ]);

  expect(await readOnNewInstance('failed', async () => 'value')).toBe('value');
});

test('returns a value that exceeds a Firestore document', async () => {
  const value = await readOnNewInstance('large', async () =>
    randomBytes(1_100_000),
  );

  expect(value.length).toBe(1_100_000);
});

test('loads only the ids of a batch that are not cached as present or absent', async () => {
  const loadBatch = vi.fn(async () => new Map([['present', 1]]));
  const request = {
    namespace: 'batch',
    lifetimeMs: HOUR_MS,
    batchSize: 50,
    loadBatch,
  };
  await getCachedValues(dependencies, {
    ...request,
    ids: ['present', 'absent'],
  });

  await getCachedValues(
    { ...dependencies },
    { ...request, ids: ['present', 'absent', 'new'] },
  );

  expect(loadBatch).toHaveBeenLastCalledWith(['new']);
});
