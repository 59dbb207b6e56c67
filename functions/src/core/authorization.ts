import { ApiError } from '@hereabouts/contracts';
import type { CallableRequest } from 'firebase-functions/https';
import type { Dependencies } from './dependencies';
import { getUserReference } from './firebase';

export type Role = 'walker' | 'reviewer';

/** Returns the caller's user id. */
export async function authorizeCaller(
  dependencies: Dependencies,
  auth: CallableRequest['auth'],
  requiredRole: Role,
): Promise<string> {
  // Only verifyLoginCode issues custom tokens, so no other sign-in method
  // proves ownership of the email address.
  if (auth?.token.firebase.sign_in_provider !== 'custom') {
    throw new ApiError('unauthenticated', 'a valid ID token is required');
  }
  // An ID token stays valid for up to an hour after its user is deleted.
  const profile = await getUserReference(dependencies, auth.uid).get();
  if (!profile.exists) {
    throw new ApiError('accountDeleted', "the ID token's user does not exist");
  }
  if (requiredRole === 'reviewer') {
    // The stored claim, unlike the token's, reflects a revocation at once.
    const { customClaims } = await dependencies.auth.getUser(auth.uid);
    if (customClaims?.role !== 'reviewer') {
      throw new ApiError('permissionDenied', 'the reviewer role is required');
    }
  }
  return auth.uid;
}
