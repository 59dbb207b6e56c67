import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';
import Share from 'react-native-share';
import type { KeyValueStorage } from '../services/storage';
import type {
  AppLifecycle,
  Connectivity,
  Locale,
  NetworkState,
  ShareSheet,
} from '../services/system';

export const appLifecycle: AppLifecycle = {
  onChange(listener) {
    // Listeners assume the foreground, but the system can launch the app
    // without a screen, for example for a notification event.
    if (AppState.currentState === 'background') {
      listener(false);
    }
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is `inactive` while a system prompt covers the visible app.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
  hideSplashScreen() {
    BootSplash.hide({ fade: true });
  },
};

function convertNetworkState(state: NetInfoState): NetworkState {
  return {
    // `null` means unknown, in which case a request is worth trying.
    isOnline: state.isConnected !== false,
    isWifi: state.type === 'wifi',
  };
}

export function createConnectivity(): Connectivity {
  // The reachability test would poll a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `fetch` returns a cached state, which is stale after a suspension on iOS.
    getState: async () => convertNetworkState(await NetInfo.refresh()),
    onChange: (listener) =>
      NetInfo.addEventListener((state) => listener(convertNetworkState(state))),
  };
}

export const keyValueStorage: KeyValueStorage = {
  async getItems(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value ?? null);
  },
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
  listKeys: () => AsyncStorage.getAllKeys(),
};

export const locale: Locale = {
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
};

export const shareSheet: ShareSheet = {
  async shareLink({ title, url }) {
    await Share.open({ title, subject: title, url, failOnCancel: false });
  },
};
