import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootStoreContext } from './hooks/useStores';
import type { RootStore } from './stores/RootStore';

interface AppProps {
  rootStore: RootStore;
}

/** The entry point provides the safe-area insets. */
export const App = observer(function App({ rootStore }: AppProps) {
  const { i18n, isReady, services } = rootStore;

  useEffect(() => {
    if (isReady) {
      services.appLifecycle.hideSplashScreen();
    }
  }, [isReady, services]);

  return (
    <GestureHandlerRootView>
      <RootStoreContext value={rootStore}>
        <I18nextProvider i18n={i18n}>
          {isReady && (
            <Text>{rootStore.stores?.user.email ?? 'Hereabouts'}</Text>
          )}
        </I18nextProvider>
      </RootStoreContext>
    </GestureHandlerRootView>
  );
});
