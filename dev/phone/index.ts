// uuid needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import { createNativeServices } from '../../src/native/createNativeServices';
import { authPersistence } from '../../src/native/projectClients';
import { registerApp } from '../../src/registerApp';
import { createEmulatorClients } from '../emulatorClients';

const nativeServices = createNativeServices();
registerApp({
  ...nativeServices,
  ...createEmulatorClients(nativeServices, authPersistence),
  crashReporter: { reportError: console.error },
});
