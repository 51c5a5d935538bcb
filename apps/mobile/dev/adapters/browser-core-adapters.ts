import { delMany, get, keys, set, setMany } from 'idb-keyval';
import type { CoreAdapters, Device, KeyValueStorage, Network } from '../../src/adapters/core/core-adapters';
import { nativeDevice } from '../../src/adapters/core/native-device';
import { systemClock } from '../../src/adapters/core/system-clock';
import { BrowserDateTimePicker } from './browser-date-time-picker';

const storage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  multiSet: (entries) => setMany(entries),
  multiRemove: (removedKeys) => delMany(removedKeys),
  getAllKeys: () => keys<string>(),
};

const network: Network = {
  fetch: (url, init) => fetch(url, init),
  createWebSocket: (url) => new WebSocket(url),
  subscribeToConnection(listener) {
    const abortController = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: abortController.signal });
    window.addEventListener('offline', () => listener(false), { signal: abortController.signal });
    listener(navigator.onLine);
    return () => abortController.abort();
  },
};

const device: Device = {
  ...nativeDevice,
  getRegionalSettings: () => ({
    ...nativeDevice.getRegionalSettings(),
    // Browsers do not agree on how they report the first weekday.
    firstWeekday: 1,
    uses24HourClock: !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
  }),
  openSettings: () => Promise.resolve(window.alert('On a phone, this opens Settings.')),
  shareText: (text) => Promise.resolve(window.alert(`On a phone, the share sheet opens with:\n\n${text}`)),
};

export function createBrowserCoreAdapters(apiUrl: string): CoreAdapters {
  // Browser tests and screenshots set `preview-now` to the instant of their server.
  const fixedNow = localStorage.getItem('preview-now');
  const clock = fixedNow ? { getNow: () => fixedNow } : systemClock;
  return { apiUrl, clock, device, network, storage, secureStorage: storage, DateTimePicker: BrowserDateTimePicker };
}
