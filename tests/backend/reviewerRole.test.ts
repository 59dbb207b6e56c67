import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { PROJECT_ID } from '../../dev/addresses';
import { createDevDependencies } from '../../dev/functions/devDependencies';
import { createDevSettings } from '../../dev/stack/startStack';
import { createTestEmail } from '../../dev/testEmail';
import { createTestReviewer } from '../../dev/testReviewer';
import { createTestUser } from '../../dev/testUsers';
import { setReviewerRole } from '../../functions/src/accounts/setReviewerRole';
import { getProjectPath } from '../../scripts/projectPaths';
import { setUpBackend } from '../support/backend';
import { getOutcome } from '../support/getOutcome';

const backend = await setUpBackend();
/** The script uses one project id for both Auth and Firestore. */
const scriptBackend = {
  ...backend,
  dependencies: createDevDependencies(
    createDevSettings(backend.mailServer, backend.providerServer),
  ),
};

/** The child process inherits the emulators' addresses. */
function runScript(action: string, email: string) {
  const scriptPath = getProjectPath('scripts/reviewerRole.ts');
  return promisify(execFile)(process.execPath, [
    '--import=tsx',
    scriptPath,
    action,
    email,
    `--project=${PROJECT_ID}`,
  ]);
}

async function getRole(userId: string) {
  return (await backend.dependencies.auth.getUser(userId)).customClaims?.role;
}

test('the script grants the role to an address as typed', async () => {
  const { id, email } = await createTestUser(scriptBackend);

  await runScript('grant', ` ${email.toUpperCase()}`);

  expect(await getRole(id)).toBe('reviewer');
});

test('the script revokes the role', async () => {
  const { id, email } = await createTestReviewer(
    scriptBackend,
    createTestEmail(),
  );

  await runScript('revoke', email);

  expect(await getRole(id)).toBeUndefined();
});

test('the script fails for an address without an account', async () => {
  await expect(runScript('grant', createTestEmail())).rejects.toThrow(
    'has no account',
  );
});

test('a revocation applies to a reviewer who is signed in', async () => {
  const { api, email } = await createTestReviewer(backend, createTestEmail());

  await setReviewerRole(backend.dependencies, email, false);

  expect(
    await getOutcome(api.callFunction('listReportQueue', { state: 'open' })),
  ).toBe('permissionDenied');
});
