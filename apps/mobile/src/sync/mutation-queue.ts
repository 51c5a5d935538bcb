import type { KeyValueStorage } from '../adapters/core/core-adapters';
import type { QueueState } from './mutation';
import { createPersistedStore, type PersistedStore } from './persisted-store';
import { getAccountStorageKey } from './storage-keys';

const QUEUE_FORMAT_VERSION = 1;

export type MutationQueue = PersistedStore<QueueState>;

export function createMutationQueue(storage: KeyValueStorage, professionalId: string): MutationQueue {
  return createPersistedStore<QueueState>({
    storage,
    key: getAccountStorageKey(professionalId, 'mutation-queue'),
    formatVersion: QUEUE_FORMAT_VERSION,
    emptyState: { pendingMutations: [], rejectedMutations: [], notices: [] },
  });
}
