import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import {
  createDevDependencies,
  type DevDependencies,
} from '../functions/devDependencies';
import { startFunctionsHost } from '../functions/functionsHost';
import type { Dataset } from '../providers/dataset';
import { startProviderServer } from '../providers/providerServer';
import { applyEmulatorEnvironment } from './environment';
import { startMailServer } from './mailServer';
import { createDevSettings, STACK_DIRECTORY, type Backend } from './startStack';

/**
 * Starts the functions with their own database, inbox, media and providers, so
 * that test files can inject faults in parallel. Requires a running stack for
 * its Auth and Firestore emulators.
 */
export async function startIsolatedBackend(
  dataset?: Dataset,
): Promise<Backend> {
  applyEmulatorEnvironment();
  const firestoreProjectId = `demo-${randomUUID().slice(0, 8)}`;
  const mailServer = await startMailServer(0);
  const providerServer = await startProviderServer(0, dataset);
  const host = await startFunctionsHost(0, () => dependencies);
  const dependencies: DevDependencies = createDevDependencies({
    ...createDevSettings(mailServer, providerServer),
    functionsBaseUrl: host.url,
    mediaDirectory: join(STACK_DIRECTORY, firestoreProjectId),
    firestoreProjectId,
  });
  return {
    functionsBaseUrl: host.url,
    dependencies,
    mailServer,
    providerServer,
    async close() {
      await Promise.all([
        host.close(),
        mailServer.close(),
        providerServer.close(),
      ]);
    },
  };
}
