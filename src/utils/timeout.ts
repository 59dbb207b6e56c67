import { ApiError } from '@hereabouts/contracts';
import type { Clock } from '../services/system';

/** Rejects with the code `timeout` unless `promise` settles in time. */
export function applyTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  clock: Clock,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(
      () => reject(new ApiError('timeout', `no result within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(cancelTimer);
  });
}
