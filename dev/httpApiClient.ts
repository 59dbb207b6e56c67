import {
  ApiError,
  callableContracts,
  type ApiClient,
  type ApiResponse,
} from '@hereabouts/contracts';
import { getLocalUrl } from './addresses';

export async function exchangeCustomToken(token: string): Promise<string> {
  const response = await fetch(
    `${getLocalUrl('auth')}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo-key`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ token, returnSecureToken: true }),
    },
  );
  return (await response.json()).idToken;
}

/** Speaks the callable protocol without the app's timeout and retry. */
export function createHttpApiClient(
  functionsBaseUrl: string,
  idToken?: string,
): ApiClient {
  return {
    async callFunction(name, request) {
      const response = await fetch(`${functionsBaseUrl}/${name}`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(idToken && { Authorization: `Bearer ${idToken}` }),
        },
        body: JSON.stringify({ data: request }),
      });
      const { result, error } = await response.json();
      if (error) {
        const fallbackCode =
          response.status === 401 ? 'unauthenticated' : 'internal';
        throw new ApiError(error.details?.code ?? fallbackCode, error.message);
      }
      return callableContracts[name].response.parse(result) as ApiResponse<
        typeof name
      >;
    },
  };
}
