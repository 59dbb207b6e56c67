import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import {
  getLeaseReference,
  runWithLease,
} from '../../functions/src/core/lease';
import { setUpBackend } from '../support/backend';

const { dependencies } = await setUpBackend();

function buildTask() {
  let storedResult;
  return {
    key: randomUUID(),
    readResult: async () => storedResult,
    generateResult: vi.fn(async () => (storedResult = 'result')),
  };
}

test('concurrent callers generate the result once', async () => {
  const task = buildTask();

  await Promise.all(
    Array.from({ length: 8 }, () => runWithLease(dependencies, task)),
  );

  expect(task.generateResult).toHaveBeenCalledTimes(1);
});

test('a caller takes over an expired lease', async () => {
  const task = buildTask();
  await getLeaseReference(dependencies, task.key).set({
    expiresAt: new Date(0),
  });

  expect(await runWithLease(dependencies, task)).toBe('result');
});

test('a failed generation releases its lease', async () => {
  const task = buildTask();
  task.generateResult.mockRejectedValueOnce(new Error('generation failed'));

  await runWithLease(dependencies, task).catch(() => undefined);

  expect((await getLeaseReference(dependencies, task.key).get()).exists).toBe(
    false,
  );
});
