import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import type { CoreAdapters, Network, SecureStorage } from './core-adapters';
import { NativeDateTimePicker } from './native-date-time-picker';
import { nativeDevice } from './native-device';
import { createNativeStorage } from './native-storage';
import { systemClock } from './system-clock';

// The token is readable while the phone is locked, and is not copied to another phone by a backup.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
};

const network: Network = {
  fetch: (url, init) => fetch(url, init),
  createWebSocket: (url) => new WebSocket(url),
  // `isConnected` is null until the state is known.
  subscribeToConnection: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};

export function createNativeCoreAdapters(apiUrl: string): CoreAdapters {
  // By default NetInfo polls a Google address on iOS. The sync engine already learns whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    apiUrl,
    clock: systemClock,
    device: nativeDevice,
    network,
    secureStorage,
    storage: createNativeStorage(),
    DateTimePicker: NativeDateTimePicker,
  };
}
