import { HOUR_MS } from '@hereabouts/contracts';
import type { ScheduleFunction } from 'firebase-functions/scheduler';
import { expect, test } from 'vitest';
import { createFunctions } from '../../functions/src/createFunctions';
import { setUpBackend } from '../support/backend';

const { dependencies } = await setUpBackend();
const scheduledFunction = createFunctions(() => dependencies)
  .purgeData as ScheduleFunction;

test.each([
  'caches',
  'leases',
  'loginCodes',
  'rateLimits',
  'users/anna/appliedChanges',
])('deletes only the expired documents of %s', async (path) => {
  const collection = dependencies.firestore.collection(path);
  await collection
    .doc('expired')
    .set({ expiresAt: new Date(Date.now() - HOUR_MS) });
  await collection.doc('permanent').set({});
  await collection
    .doc('unexpired')
    .set({ expiresAt: new Date(Date.now() + HOUR_MS) });

  await scheduledFunction.run({ scheduleTime: new Date().toISOString() });

  const { docs } = await collection.get();
  expect(docs.map(({ id }) => id)).toEqual(['permanent', 'unexpired']);
});
