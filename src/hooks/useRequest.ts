import type { ApiErrorCode } from '@hereabouts/contracts';
import { reaction } from 'mobx';
import { useEffect, useReducer, useState } from 'react';
import { useErrorHandler } from './useErrorHandler';
import { useRootStore } from './useStores';

interface RequestState<Data> {
  isLoading: boolean;
  data?: Data;
  errorCode?: ApiErrorCode;
}

/**
 * Calls `loadData` on mount and whenever its identity changes, so wrap it in
 * `useCallback`. A failed request is repeated when the connection returns.
 */
export function useRequest<Data>(
  loadData: () => Promise<Data>,
): RequestState<Data> & { retryRequest(): void } {
  const { network } = useRootStore();
  const handleError = useErrorHandler();
  const [state, setState] = useState<RequestState<Data>>({ isLoading: true });
  const [retryCount, retryRequest] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    setState({ isLoading: true });
    loadData()
      .then(
        (data) => ({ data }),
        (error) => ({ errorCode: handleError(error) }),
      )
      .then((result) => isCurrent && setState({ isLoading: false, ...result }));
    return () => {
      isCurrent = false;
    };
  }, [handleError, loadData, retryCount]);

  useEffect(
    () =>
      reaction(
        () => network.isOnline,
        (isOnline) => isOnline && state.errorCode && retryRequest(),
      ),
    [network, state.errorCode],
  );

  return { ...state, retryRequest };
}
