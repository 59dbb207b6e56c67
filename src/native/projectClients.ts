import { FUNCTIONS_REGION } from '@hereabouts/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { createApiClient } from '../services/apiClient';
import {
  createFirebaseAuthService,
  createFirebaseTransport,
} from '../services/firebaseClients';
import type { Services } from '../services/services';
import type { Configuration } from './specs/NativeDevice';

export const authPersistence = getReactNativePersistence(AsyncStorage);

/** The clients of the Firebase project that the build was configured for. */
export function createProjectClients(
  { clock, connectivity }: Pick<Services, 'clock' | 'connectivity'>,
  { firebaseApiKey, firebaseProjectId }: Configuration,
): Pick<Services, 'api' | 'auth'> {
  const app = initializeApp({
    apiKey: firebaseApiKey,
    projectId: firebaseProjectId,
  });
  const auth = initializeAuth(app, { persistence: authPersistence });
  const transport = createFirebaseTransport(
    getFunctions(app, FUNCTIONS_REGION),
  );
  return {
    api: createApiClient(transport, connectivity, clock),
    auth: createFirebaseAuthService(auth),
  };
}
