import type { ApiClient, Language, User } from '@hereabouts/contracts';
import { findOrCreateAccount } from '../functions/src/accounts/findOrCreateAccount';
import { createHttpApiClient, exchangeCustomToken } from './httpApiClient';
import type { Backend } from './stack/startStack';
import { createTestEmail } from './testEmail';

export interface TestUser extends User {
  idToken: string;
  api: ApiClient;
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
