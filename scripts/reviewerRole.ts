import { parseArgs } from 'node:util';
import { emailSchema } from '@hereabouts/contracts';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { z } from 'zod';
import { setReviewerRole } from '../functions/src/accounts/setReviewerRole';
import { connectFirestore } from '../functions/src/core/firebase';
import { runMain } from './runCommand';

const positionalsSchema = z.tuple([z.enum(['grant', 'revoke']), emailSchema]);

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' } },
  });
  const { data } = positionalsSchema.safeParse(positionals);
  if (!data || !values.project) {
    throw new Error(
      'usage: npm run reviewer -- grant|revoke EMAIL --project PROJECT_ID',
    );
  }
  const [action, email] = data;
  const isReviewer = action === 'grant';
  const app = initializeApp({ projectId: values.project });
  await setReviewerRole(
    { auth: getAuth(app), firestore: connectFirestore(app) },
    email,
    isReviewer,
  );
  console.log(`${email} is ${isReviewer ? 'now' : 'no longer'} a reviewer`);
}

runMain(main);
