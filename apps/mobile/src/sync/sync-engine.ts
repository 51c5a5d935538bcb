import type { Professional } from '@tutor/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreAdapters } from '../adapters/core/core-adapters';
import type { AccountClient } from '../api/account-client';
import { ApiError, hasErrorCode, NetworkError } from '../api/errors';
import { createClosableClient } from './closable-client';
import { createClosableStorage } from './closable-storage';
import type { MutationDefinition, PendingMutation, QueueState } from './mutation';
import { createOverlay } from './mutation-changes';
import { createMutationQueue } from './mutation-queue';
import { createMutationWriter, type MutationWriter } from './mutation-writer';
import { sendQueuedMutations } from './queue-sender';
import {
  hasConfirmedMutation,
  isIncludedInVersion,
  listUnsentMutations,
  removeIncludedMutations,
} from './queue-transitions';
import type { Replica } from './replica';
import { ReplicaCache } from './replica-cache';
import { pullReplica, restoreReplica } from './replica-loader';
import { ReplicaView, type Overlay } from './replica-view';
import { createSyncScheduler, type SyncScheduler } from './sync-scheduler';
import { createSyncSocket } from './sync-socket';

export type SyncStatus = {
  /** `schedule`: only the schedule's tables are restored. `firstSync`: nothing was restored or pulled yet. */
  loadPhase: 'restoring' | 'firstSync' | 'schedule' | 'complete';
  /** False when the device has no connection or the last cycle could not reach the server. */
  isOnline: boolean;
  /** True when the last cycle failed for any reason, such as a server error or unreadable storage. */
  hasFailed: boolean;
};

export type SyncEngine = MutationWriter &
  Pick<SyncScheduler, 'runSync' | 'requestSync'> & {
    replicaStore: StoreApi<{ replica: Replica }>;
    queueStore: StoreApi<QueueState>;
    statusStore: StoreApi<SyncStatus>;
    stopEngine(): void;
  };

type SyncEngineOptions = {
  adapters: Pick<CoreAdapters, 'apiUrl' | 'clock' | 'device' | 'network' | 'storage'>;
  client: AccountClient;
  clientId: string;
  professionalId: string;
  definitions: readonly MutationDefinition<unknown>[];
  getTimeZone: () => string;
  onProfessional: (professional: Professional) => Promise<void>;
};

/** Restores one account's replica and queue, then keeps them in sync. Each cycle sends the queue and pulls. */
export function startSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { adapters, clientId, professionalId, definitions, getTimeZone, onProfessional } = options;
  const client = createClosableClient(options.client);
  const storage = createClosableStorage(adapters.storage);
  const cache = new ReplicaCache(storage, professionalId);
  const view = new ReplicaView();
  const queue = createMutationQueue(storage, professionalId);
  const statusStore = createStore<SyncStatus>(() => ({ loadPhase: 'restoring', isOnline: true, hasFailed: false }));
  const loaderOptions = { cache, view, queue, client, listOverlays };
  const { runSync, requestSync, stopScheduling } = createSyncScheduler(runCycle);
  const socket = createSyncSocket({ ...adapters, requestSync, onVersion: handleServerVersion });
  let isStorageRead = false;

  function getReplicaVersion(): number {
    return cache.getJournal().version;
  }

  function getDefinition({ type }: PendingMutation): MutationDefinition<unknown> {
    const definition = definitions.find((candidate) => candidate.type === type);
    if (!definition) throw new Error(`definitions has no mutation of type ${type}`);
    return definition;
  }

  function listOverlays(): Overlay[] {
    return queue.store
      .getState()
      .pendingMutations.filter((mutation) => !isIncludedInVersion(mutation, getReplicaVersion()))
      .map((mutation) => createOverlay(mutation, getDefinition, getTimeZone()));
  }

  function handleServerVersion(version: number): void {
    if (version > getReplicaVersion()) requestSync();
  }

  async function restoreStoredState(): Promise<void> {
    await queue.loadState();
    const isRestored = await restoreReplica(loaderOptions, () => statusStore.setState({ loadPhase: 'schedule' }));
    isStorageRead = true;
    statusStore.setState({ loadPhase: isRestored ? 'complete' : 'firstSync' });
  }

  async function pullAndSave(): Promise<void> {
    await onProfessional(await pullReplica(loaderOptions));
    statusStore.setState({ loadPhase: 'complete', isOnline: true });
    socket.ensureConnection(await client.getAccessToken());
    await cache.saveChanges();
    await queue.updateState((state) => removeIncludedMutations(state, getReplicaVersion()));
  }

  async function sendAndPull(): Promise<void> {
    // A database restore can lose an entry confirmed in an earlier cycle, which must then be resent before later ones.
    if (hasConfirmedMutation(queue.store.getState())) await pullReplica(loaderOptions);
    try {
      await sendQueuedMutations({
        queue,
        client,
        clientId,
        getRequest: (mutation) => getDefinition(mutation).getRequest(mutation.input),
      });
    } catch (error) {
      // An entry that is waiting for its retry must not keep the replica out of date.
      if (!(error instanceof NetworkError)) await pullAndSave();
      throw error;
    }
    await pullAndSave();
  }

  function reportFailure(error: unknown): void {
    const isUnreachable = error instanceof NetworkError || hasErrorCode(error, 'unavailable');
    // A socket that loses its signal can stay open on the phone after the server has dropped it.
    if (isUnreachable) socket.dropConnection();
    statusStore.setState(({ loadPhase, isOnline }) => ({
      loadPhase: loadPhase === 'restoring' ? 'firstSync' : loadPhase,
      isOnline: !isUnreachable && (isOnline || error instanceof ApiError),
      hasFailed: true,
    }));
  }

  async function runCycle(): Promise<void> {
    try {
      if (!isStorageRead) await restoreStoredState();
      await sendAndPull();
    } catch (error) {
      reportFailure(error);
      throw error;
    }
    statusStore.setState({ hasFailed: false });
    // A pull that finds a restored database marks confirmed entries as unsent.
    if (listUnsentMutations(queue.store.getState()).length > 0) requestSync();
  }

  queue.store.subscribe(() => view.setOverlays(listOverlays()));
  const unsubscribeFromConnection = adapters.network.subscribeToConnection((isConnected) => {
    if (!isConnected) statusStore.setState({ isOnline: false });
    // After a disconnection this cycle fails, which corrects `isOnline` when an earlier cycle was just finishing.
    requestSync();
  });
  requestSync();

  return {
    ...createMutationWriter({
      queue,
      clock: adapters.clock,
      generateId: () => adapters.device.generateId(),
      getReplica: () => view.store.getState().replica,
      getReplicaVersion,
      getTimeZone,
      onQueued: requestSync,
    }),
    runSync,
    requestSync,
    replicaStore: view.store,
    queueStore: queue.store,
    statusStore,
    stopEngine() {
      stopScheduling();
      unsubscribeFromConnection();
      socket.closeSocket();
      client.closeClient();
      storage.closeStorage();
    },
  };
}
