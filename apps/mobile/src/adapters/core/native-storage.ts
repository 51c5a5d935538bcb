import Storage from 'expo-sqlite/kv-store';
import pLimit from 'p-limit';
import type { KeyValueStorage } from './core-adapters';

export function createNativeStorage(): KeyValueStorage {
  // `multiSet` holds an exclusive transaction on a second connection; a concurrent call fails with "database is locked".
  const runSerially = pLimit(1);
  return {
    getItem: (key) => runSerially(() => Storage.getItem(key)),
    setItem: (key, value) => runSerially(() => Storage.setItem(key, value)),
    multiSet: (entries) => runSerially(() => Storage.multiSet(entries)),
    multiRemove: (keys) => runSerially(() => Storage.multiRemove(keys)),
    getAllKeys: () => runSerially(() => Storage.getAllKeys()),
  };
}
