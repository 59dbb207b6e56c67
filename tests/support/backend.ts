import { afterAll, afterEach } from 'vitest';
import { startIsolatedBackend } from '../../dev/stack/isolatedBackend';

/** Starts a backend for one test file, and clears its faults after each test. */
export async function setUpBackend() {
  const backend = await startIsolatedBackend();
  afterEach(async () => {
    backend.providerServer.setFaults({});
    backend.mailServer.setFailing(false);
    await backend.dependencies.mediaStore.setFault({});
  });
  afterAll(() => backend.close());
  return backend;
}
