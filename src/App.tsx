import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { ToastHost } from './components/feedback/ToastHost';
import {
  ReducedMotionContext,
  useSystemReducedMotion,
} from './hooks/useReducedMotion';
import { RootStoreContext } from './hooks/useStores';
import { RootNavigator } from './navigation/RootNavigator';
import type { RootStore } from './stores/RootStore';
import { TextSizeContext } from './theme/textScale';

interface AppProps {
  rootStore: RootStore;
}

/** The entry point provides the safe-area insets. */
export const App = observer(function App({ rootStore }: AppProps) {
  const { i18n, isReady, services, stores } = rootStore;
  const textSize = stores?.preferences.values.textSize ?? 'normal';
  const isMotionReduced = useSystemReducedMotion();

  useEffect(() => {
    if (isReady) {
      services.appLifecycle.hideSplashScreen();
    }
  }, [isReady, services]);

  return (
    <GestureHandlerRootView>
      <RootStoreContext value={rootStore}>
        <I18nextProvider i18n={i18n}>
          <TextSizeContext value={textSize}>
            <ReducedMotionContext value={isMotionReduced}>
              <ErrorBoundary crashReporter={services.crashReporter}>
                <ToastHost>{isReady && <RootNavigator />}</ToastHost>
              </ErrorBoundary>
            </ReducedMotionContext>
          </TextSizeContext>
        </I18nextProvider>
      </RootStoreContext>
    </GestureHandlerRootView>
  );
});
