import { signInWithCustomToken, signOut, type Auth } from 'firebase/auth';
import { httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod';
import type { Transport } from './apiClient';
import type { AuthService } from './system';
import { ApiError, apiErrorCodeSchema } from '@hereabouts/contracts';

const serverErrorSchema = z.object({
  details: z.object({ code: apiErrorCodeSchema }),
});

/** An error without our code means that the request never reached a function. */
function throwApiError(error: Error): never {
  const code = serverErrorSchema.safeParse(error).data?.details.code;
  throw new ApiError(code ?? 'offline', error.message, { cause: error });
}

export function createFirebaseTransport(functions: Functions): Transport {
  return async (name, request) => {
    // The callable protocol would encode `undefined` fields as `null`.
    const data: unknown = JSON.parse(JSON.stringify(request));
    const result = await httpsCallable(
      functions,
      name,
    )(data).catch(throwApiError);
    return result.data;
  };
}

export function createFirebaseAuthService(auth: Auth): AuthService {
  return {
    async signIn(customToken) {
      await signInWithCustomToken(auth, customToken).catch(throwApiError);
    },
    signOut: () => signOut(auth),
  };
}
