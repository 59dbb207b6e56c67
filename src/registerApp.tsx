import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { name } from '../app.json';
import { App } from './App';
import type { Services } from './services/services';
import { RootStore } from './stores/RootStore';

/** Starts the stores, and registers the component that the native side mounts. */
export function registerApp(services: Services): void {
  const rootStore = new RootStore(services);
  rootStore.start().catch(services.crashReporter.reportError);

  function Root(): ReactElement {
    return (
      <SafeAreaProvider>
        <App rootStore={rootStore} />
      </SafeAreaProvider>
    );
  }
  AppRegistry.registerComponent(name, () => Root);
}
