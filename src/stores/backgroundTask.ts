import { ApiError } from '@hereabouts/contracts';
import type { CrashReporter } from '../services/system';

/**
 * For work that no screen waits for and that the next sync repeats. Never
 * rejects: a failed call is expected, and any other error is reported.
 */
export async function runInBackground(
  task: Promise<unknown> | undefined,
  { crashReporter }: { crashReporter: CrashReporter },
): Promise<void> {
  try {
    await task;
  } catch (error) {
    if (!(error instanceof ApiError)) {
      crashReporter.reportError(error);
    }
  }
}
