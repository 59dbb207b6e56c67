import { findOrCreateAccount } from '../functions/src/accounts/findOrCreateAccount';
import { getLocalUrl } from './addresses';
import { createHttpApiClient } from './httpApiClient';
import type { Backend } from './stack/startStack';
import { createTestEmail } from './testEmail';
import type { ApiClient, Language, User } from '@hereabouts/contracts';

export interface TestUser extends User {
  idToken: string;
  api: ApiClient;
}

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

/** Creates a signed-in account without the email round trip. */
export async function createTestUser(
  { dependencies, functionsBaseUrl }: Backend,
  email = createTestEmail(),
  language: Language = 'en',
): Promise<TestUser> {
  const user = await findOrCreateAccount(dependencies, email, language);
  const idToken = await exchangeCustomToken(
    await dependencies.auth.createCustomToken(user.id),
  );
  return {
    ...user,
    idToken,
    api: createHttpApiClient(functionsBaseUrl, idToken),
  };
}
