import { useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createRequiredContext } from '../react/create-required-context';
import type { Replica } from '../sync/replica';
import { useSyncEngine } from './sync-hooks';

/** `useReplica` renders again when any row changes. Its result is then a new object, so it works as a dependency. */
const [ReplicaContext, useReplica] = createRequiredContext<Replica>('ReplicaContext');
export { useReplica };

export function ReplicaProvider({ children }: { children: ReactNode }): ReactElement {
  const replica = useStore(useSyncEngine().replicaStore, (state) => state.replica);
  return <ReplicaContext value={replica}>{children}</ReplicaContext>;
}

/** While its children are not visible, they render a change at low priority, so they never delay a tap. */
export function ReplicaScope({ isVisible, children }: { isVisible: boolean; children: ReactNode }): ReactElement {
  const replica = useReplica();
  const deferredReplica = useDeferredValue(replica);
  return <ReplicaContext value={isVisible ? replica : deferredReplica}>{children}</ReplicaContext>;
}

function ScreenReplicaScope({ children }: { children: ReactNode }): ReactElement {
  return <ReplicaScope isVisible={useIsFocused()}>{children}</ReplicaScope>;
}

/** The `screenLayout` of a navigator whose screens read the replica. */
export function renderReplicaScreen({ children }: { children: ReactElement }): ReactElement {
  return <ScreenReplicaScope>{children}</ScreenReplicaScope>;
}
