import type { KeyValueStorage } from '../adapters/core/core-adapters';

type ClosableStorage = KeyValueStorage & { closeStorage(): void };

/** Refuses writes once closed, so a response that arrives after sign-out cannot store the erased replica again. */
export function createClosableStorage(storage: KeyValueStorage): ClosableStorage {
  let isClosed = false;

  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (isClosed) throw new Error('The storage is closed');
    await write();
  }

  return {
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
    multiSet: (entries) => runWrite(() => storage.multiSet(entries)),
    multiRemove: (keys) => runWrite(() => storage.multiRemove(keys)),
    closeStorage() {
      isClosed = true;
    },
  };
}
