import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { RootStore } from '../../src/stores/RootStore';
import { advanceSeconds } from './interactions';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Renders the whole app for a `rootStore` that has been started. */
export async function renderApp(rootStore: RootStore) {
  const { unmount } = render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App rootStore={rootStore} />
    </SafeAreaProvider>,
  );
  await advanceSeconds(rootStore.services, 0);
  function killApp() {
    unmount();
    rootStore.stop();
  }
  return { rootStore, killApp };
}
