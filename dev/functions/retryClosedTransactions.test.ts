import { expect, test, vi } from 'vitest';
import { retryClosedTransactions } from './retryClosedTransactions';

function runFailingOnce(message) {
  const runTransaction = vi
    .fn()
    .mockRejectedValueOnce(new Error(message))
    .mockResolvedValue('committed');
  return retryClosedTransactions({ runTransaction }).runTransaction(vi.fn());
}

test('repeats a transaction that the emulator closed', async () => {
  expect(
    await runFailingOnce(
      '3 INVALID_ARGUMENT: Transaction is invalid or closed.',
    ),
  ).toBe('committed');
});

test('passes on any other error', async () => {
  await expect(runFailingOnce('report is already confirmed')).rejects.toThrow(
    'already confirmed',
  );
});
