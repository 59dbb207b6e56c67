import {
  callableContracts,
  throwApiError,
  type ApiClient,
  type ApiResponse,
} from '@hereabouts/contracts';
import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  initializeAuth,
  type Auth,
} from 'firebase/auth';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { createContext, useContext } from 'react';
import type { ConsoleSettings } from '../src/reports/serveConsole';

interface Backend {
  api: ApiClient;
  auth: Auth;
}

export const BackendContext = createContext<Backend | undefined>(undefined);

export function connectBackend({
  functionsBaseUrl,
  webApp: { apiKey, projectId, authEmulatorUrl },
}: ConsoleSettings): Backend {
  const app = initializeApp({ apiKey, projectId });
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  if (authEmulatorUrl) {
    connectAuthEmulator(auth, authEmulatorUrl, { disableWarnings: true });
  }
  const functions = getFunctions(app, functionsBaseUrl);
  const api: ApiClient = {
    async callFunction(name, request) {
      const sendRequest = httpsCallable(functions, name);
      const { data } = await sendRequest(request).catch(throwApiError);
      return callableContracts[name].response.parse(data) as ApiResponse<
        typeof name
      >;
    },
  };
  return { api, auth };
}

export function useBackend(): Backend {
  const backend = useContext(BackendContext);
  if (!backend) {
    throw new Error('useBackend requires a BackendContext provider');
  }
  return backend;
}
