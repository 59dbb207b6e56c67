import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PortalHost } from '../../src/components/sheets/Portal';
import { RootStoreContext, StoresContext } from '../../src/hooks/useStores';
import type { RootStore } from '../../src/stores/RootStore';

const INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

/** The `wrapper` option for rendering one component or hook without the app. */
export function createWrapper(rootStore: RootStore) {
  return function Wrapper({ children }) {
    return (
      <GestureHandlerRootView>
        <SafeAreaInsetsContext value={INSETS}>
          <RootStoreContext value={rootStore}>
            <StoresContext value={rootStore.stores}>
              <I18nextProvider i18n={rootStore.i18n}>
                <PortalHost>{children}</PortalHost>
              </I18nextProvider>
            </StoresContext>
          </RootStoreContext>
        </SafeAreaInsetsContext>
      </GestureHandlerRootView>
    );
  };
}
