import { NavigationContext } from 'expo-router/react-navigation';
import { startTransition, useCallback, useContext, useReducer, useSyncExternalStore } from 'react';
import type { Replica } from '../sync/replica';
import { useSyncEngine } from './sync-hooks';

/**
 * Renders again when any row changes. The result is then a new object, so it works as a `useMemo` dependency.
 * A covered screen renders the change at low priority, so it never delays the screen that was tapped.
 */
export function useReplica(): Replica {
  const { replicaStore } = useSyncEngine();
  const navigation = useContext(NavigationContext);
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const subscribe = useCallback(
    (onChange: () => void) =>
      replicaStore.subscribe(() => {
        if (navigation?.isFocused()) onChange();
        else startTransition(forceRender);
      }),
    [navigation, replicaStore],
  );
  return useSyncExternalStore(subscribe, () => replicaStore.getState().replica);
}
