import {
  getErrorCode,
  type ApiErrorCode,
  type ApiRequest,
  type ApiResponse,
  type CallableName,
} from '@hereabouts/contracts';
import { useEffect, useState } from 'react';
import { useBackend } from './backend';

/** Both fields are absent while the call is pending. */
interface QueryResult<Response> {
  response?: Response;
  errorCode?: ApiErrorCode;
}

export interface Query<Response> extends QueryResult<Response> {
  refetchQuery(): void;
}

export function useQuery<Name extends CallableName>(
  name: Name,
  request: ApiRequest<Name>,
): Query<ApiResponse<Name>> {
  const { api } = useBackend();
  const [result, setResult] = useState<QueryResult<ApiResponse<Name>>>({});
  const [callCount, setCallCount] = useState(1);
  // JSON compares by value, and omits the `undefined` fields that the callable
  // protocol would encode as `null`.
  const requestJson = JSON.stringify(request);

  useEffect(() => {
    let isCurrent = true;
    setResult({});
    api.callFunction(name, JSON.parse(requestJson)).then(
      (response) => isCurrent && setResult({ response }),
      (error) => isCurrent && setResult({ errorCode: getErrorCode(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [api, name, requestJson, callCount]);

  return { ...result, refetchQuery: () => setCallCount((count) => count + 1) };
}
