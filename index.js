// uuid needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import { startCrashReporting } from './src/native/crashReporter';
import { createNativeServices } from './src/native/createNativeServices';
import { createProjectClients } from './src/native/projectClients';
import NativeDevice from './src/native/specs/NativeDevice';
import { registerApp } from './src/registerApp';

const configuration = NativeDevice.getConfiguration();
startCrashReporting(configuration.sentryDsn);

const nativeServices = createNativeServices();
registerApp({
  ...nativeServices,
  ...createProjectClients(nativeServices, configuration),
});
