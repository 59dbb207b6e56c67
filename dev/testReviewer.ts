import { setReviewerRole } from '../functions/src/accounts/setReviewerRole';
import type { Backend } from './stack/startStack';
import { createTestUser, type TestUser } from './testUsers';

export const TEST_REVIEWER_EMAIL = 'reviewer@example.com';

export async function createTestReviewer(
  backend: Backend,
  email = TEST_REVIEWER_EMAIL,
): Promise<TestUser> {
  const user = await createTestUser(backend, email);
  await setReviewerRole(backend.dependencies, email, true);
  return user;
}
