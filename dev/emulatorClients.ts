import { FUNCTIONS_REGION } from '@hereabouts/contracts';
import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { createApiClient } from '../src/services/apiClient';
import {
  createFirebaseAuthService,
  createFirebaseTransport,
} from '../src/services/firebaseClients';
import type { Services } from '../src/services/services';
import { getLocalUrl, HOST, PORTS, PROJECT_ID } from './addresses';

/** The app's own Firebase clients, pointed at the local emulators. */
export function createEmulatorClients(
  { clock, connectivity }: Pick<Services, 'clock' | 'connectivity'>,
  persistence: Persistence,
  appName = 'hereabouts',
): Pick<Services, 'api' | 'auth'> {
  const app = initializeApp(
    { apiKey: 'demo-key', projectId: PROJECT_ID },
    appName,
  );
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, getLocalUrl('auth'), { disableWarnings: true });
  connectFunctionsEmulator(functions, HOST, PORTS.functions);
  return {
    api: createApiClient(
      createFirebaseTransport(functions),
      connectivity,
      clock,
    ),
    auth: createFirebaseAuthService(auth),
  };
}
