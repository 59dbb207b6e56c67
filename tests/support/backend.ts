import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@hereabouts/contracts';
import { initializeApp } from 'firebase-admin/app';
import { afterAll, afterEach } from 'vitest';
import { startIsolatedBackend } from '../../dev/stack/isolatedBackend';
import type { Backend } from '../../dev/stack/startStack';
import { connectFirestore } from '../../functions/src/core/firebase';
import {
  DEFAULT_TIMEOUTS_MS,
  type TimeoutsMs,
} from '../../functions/src/core/timeouts';

/** No result depends on the machine's speed unless a test shortens a timeout. */
const TEST_TIMEOUTS_MS = Object.fromEntries(
  Object.keys(DEFAULT_TIMEOUTS_MS).map((name) => [name, HOUR_MS]),
) as TimeoutsMs;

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
