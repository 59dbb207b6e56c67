import {
  ApiError,
  getErrorCode,
  type ApiErrorCode,
} from '@hereabouts/contracts';
import { useCallback } from 'react';
import { useRootStore } from './useStores';

/** The handler returns an error's code, and reports all but an `ApiError`. */
export function useErrorHandler(): (error: unknown) => ApiErrorCode {
  const { crashReporter } = useRootStore().services;
  return useCallback(
    (error) => {
      if (!(error instanceof ApiError)) {
        crashReporter.reportError(error);
      }
      return getErrorCode(error);
    },
    [crashReporter],
  );
}
