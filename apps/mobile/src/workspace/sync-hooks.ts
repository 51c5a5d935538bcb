import { useState } from 'react';
import { useStore } from 'zustand';
import { createRequiredContext } from '../react/create-required-context';
import type { Replica } from '../sync/replica';
import type { SyncEngine } from '../sync/sync-engine';

export const [SyncEngineContext, useSyncEngine] = createRequiredContext<SyncEngine>('SyncEngineContext');

/** Renders again when any row changes. The result is then a new object, so it works as a `useMemo` dependency. */
export function useReplica(): Replica {
  return useStore(useSyncEngine().replicaStore, (state) => state.replica);
}

export function useIsOnline(): boolean {
  return useStore(useSyncEngine().statusStore, (status) => status.isOnline);
}

/** False for the moment after launch in which records, messages, videos and notifications are still being restored. */
export function useIsReplicaComplete(): boolean {
  return useStore(useSyncEngine().statusStore, (status) => status.loadPhase === 'complete');
}

/** The props of a list or `RefreshControl` for pull-to-refresh. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { runSync } = useSyncEngine();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      // The sync banner reports a failure.
      void Promise.allSettled([runSync()]).then(() => setRefreshing(false));
    },
  };
}
