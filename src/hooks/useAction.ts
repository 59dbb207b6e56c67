import type { ApiErrorCode } from '@hereabouts/contracts';
import { useRef, useState } from 'react';
import { useErrorHandler } from './useErrorHandler';

interface Action<Arguments extends unknown[]> {
  /** Never rejects. Does nothing while an earlier call is pending. */
  runAction(...args: Arguments): Promise<void>;
  isBusy: boolean;
  errorCode?: ApiErrorCode;
  clearError(): void;
}

/** Tracks an asynchronous operation that the user starts, such as a submit. */
export function useAction<Arguments extends unknown[]>(
  performAction: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const handleError = useErrorHandler();
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<ApiErrorCode>();
  // A second tap can arrive before `isBusy` has rendered.
  const isPendingRef = useRef(false);

  function clearError(): void {
    setErrorCode(undefined);
  }

  async function runAction(...args: Arguments): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsBusy(true);
    clearError();
    try {
      await performAction(...args);
    } catch (error) {
      setErrorCode(handleError(error));
    }
    isPendingRef.current = false;
    setIsBusy(false);
  }

  return { runAction, isBusy, errorCode, clearError };
}
