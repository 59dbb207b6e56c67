import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { afterAll, afterEach } from 'vitest';
import { startIsolatedBackend } from '../../dev/stack/isolatedBackend';
import type { Backend } from '../../dev/stack/startStack';
import { TEST_TIMEOUTS_MS } from '../../dev/testTimeouts';
import { connectFirestore } from '../../functions/src/core/firebase';
import type { TimeoutsMs } from '../../functions/src/core/timeouts';

/** Starts a backend for one test file, and clears its faults after each test. */
export async function setUpBackend() {
  const backend = await startIsolatedBackend();
  backend.dependencies.config.timeoutsMs = TEST_TIMEOUTS_MS;
  afterEach(async () => {
    backend.dependencies.config.timeoutsMs = TEST_TIMEOUTS_MS;
    backend.providerServer.setFaults({});
    backend.mailServer.setFailing(false);
    await backend.dependencies.mediaStore.setFault({});
  });
  afterAll(() => backend.close());
  return backend;
}

/** Applies until the end of the test. */
export function overrideTimeouts(
  { dependencies: { config } }: Backend,
  timeoutsMs: Partial<TimeoutsMs>,
) {
  config.timeoutsMs = { ...config.timeoutsMs, ...timeoutsMs };
}

/** Like `backend` with an empty database and caches, for direct handler calls. */
export function createEmptyBackend(backend: Backend): Backend {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const firestore = connectFirestore(initializeApp({ projectId }, projectId));
  return { ...backend, dependencies: { ...backend.dependencies, firestore } };
}
