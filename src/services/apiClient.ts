import {
  ApiError,
  CALL_TIMEOUT_MS,
  callableContracts,
  getErrorCode,
  type ApiClient,
  type ApiResponse,
  type CallableName,
} from '@hereabouts/contracts';
import { applyTimeout } from '../utils/timeout';
import type { Clock, Connectivity } from './system';

/** Sends one request. Rejects with an `ApiError`. */
export type Transport = (
  name: CallableName,
  request: unknown,
) => Promise<unknown>;

/** Retries a call once after a timeout, which is safe: writes are idempotent. */
export function createApiClient(
  sendRequest: Transport,
  connectivity: Connectivity,
  clock: Clock,
): ApiClient {
  async function attemptCall(
    name: CallableName,
    request: unknown,
  ): Promise<unknown> {
    if (!(await connectivity.getState()).isOnline) {
      throw new ApiError('offline', `${name} requires a network connection`);
    }
    return applyTimeout(sendRequest(name, request), CALL_TIMEOUT_MS, clock);
  }

  return {
    async callFunction(name, request) {
      const response = await attemptCall(name, request).catch((error) =>
        getErrorCode(error) === 'timeout'
          ? attemptCall(name, request)
          : Promise.reject(error),
      );
      return callableContracts[name].response.parse(response) as ApiResponse<
        typeof name
      >;
    },
  };
}
