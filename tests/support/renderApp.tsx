import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { RootStore } from '../../src/stores/RootStore';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const MOCK_ANIMATION_DURATION_MS = 16;
const TAB_NAVIGATOR_DELAY_MS = 32;

/** After its first transition, the tab navigator renders again on system timers. */
export async function waitForTabTransition() {
  await act(async () => {
    await waitForTimeout(MOCK_ANIMATION_DURATION_MS);
    await waitForTimeout(TAB_NAVIGATOR_DELAY_MS);
  });
}

/** Renders the whole app for a `rootStore` that has been started. */
export async function renderApp(rootStore: RootStore) {
  const { unmount } = render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App rootStore={rootStore} />
    </SafeAreaProvider>,
  );
  await waitForTabTransition();
  function killApp() {
    unmount();
    rootStore.stop();
  }
  return { rootStore, killApp };
}
