import { setReviewerRole } from '../functions/src/accounts/setReviewerRole';
import type { Backend } from './stack/startStack';
import { TEST_REVIEWER_EMAIL } from './testEmail';
import { createTestUser, type TestUser } from './testUsers';

export async function createTestReviewer(
  backend: Backend,
  email = TEST_REVIEWER_EMAIL,
): Promise<TestUser> {
  const user = await createTestUser(backend, email);
  await setReviewerRole(backend.dependencies, email, true);
  return user;
}
