import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../adapters/core/core-adapters';

export type PersistedStore<State> = {
  store: StoreApi<State>;
  loadState(): Promise<State>;
  /** Resolves once the new state is on disk. When the write fails, it rejects and the state is unchanged. */
  updateState(getNextState: (state: State) => State): Promise<void>;
};

type PersistedStoreOptions<State> = { storage: KeyValueStorage; key: string; formatVersion: number; emptyState: State };

/** State that exists only on this phone and must not be lost. Memory is never ahead of the disk. */
export function createPersistedStore<State>(options: PersistedStoreOptions<State>): PersistedStore<State> {
  const { storage, key, formatVersion, emptyState } = options;
  const store = createStore(() => emptyState);
  const runSerially = pLimit(1);
  let isLoaded = false;

  async function readState(): Promise<State> {
    const storedText = isLoaded ? null : await storage.getItem(key);
    if (storedText !== null) {
      const stored = JSON.parse(storedText) as { formatVersion: number; state: State };
      // Throwing keeps state written by a later release from being overwritten.
      if (stored.formatVersion !== formatVersion) {
        throw new Error(`formatVersion of ${key} must be ${formatVersion}, received ${stored.formatVersion}`);
      }
      store.setState(stored.state, true);
    }
    isLoaded = true;
    return store.getState();
  }

  return {
    store,
    loadState: () => runSerially(readState),
    updateState: (getNextState) =>
      runSerially(async () => {
        const state = getNextState(await readState());
        if (state === store.getState()) return;
        await storage.setItem(key, JSON.stringify({ formatVersion, state }));
        store.setState(state, true);
      }),
  };
}
