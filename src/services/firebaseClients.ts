import { throwApiError } from '@hereabouts/contracts';
import { FirebaseError } from 'firebase/app';
import { signInWithCustomToken, signOut, type Auth } from 'firebase/auth';
import { httpsCallable, type Functions } from 'firebase/functions';
import type { Transport } from './apiClient';
import type { AuthService } from './system';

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

function isInvalidRefreshToken(error: unknown): boolean {
  return (
    error instanceof FirebaseError &&
    error.code === 'auth/invalid-refresh-token'
  );
}

export function createFirebaseAuthService(auth: Auth): AuthService {
  return {
    async signIn(customToken) {
      await signInWithCustomToken(auth, customToken).catch(throwApiError);
    },
    signOut: () => signOut(auth),
    async isSessionLost() {
      await auth.authStateReady();
      try {
        await auth.currentUser?.getIdToken(true);
        return auth.currentUser === null;
      } catch (error) {
        // The SDK itself signs out a disabled user and one with a revoked token.
        return auth.currentUser === null || isInvalidRefreshToken(error);
      }
    },
  };
}
