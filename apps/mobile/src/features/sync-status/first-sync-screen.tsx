import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccountManager } from '../../account/account-context';
import { Button, EmptyState, Screen, Skeleton, TabHeader } from '../../ui';
import { usePullToRefresh, useSyncEngine } from '../../workspace';

/** Shown in place of every data screen until the account's rows are restored or pulled. */
export function FirstSyncScreen(): ReactElement {
  const accountManager = useAccountManager();
  const { refreshing, onRefresh } = usePullToRefresh();
  const { isOnline, hasFailed } = useStore(useSyncEngine().statusStore);

  if (isOnline && !hasFailed) {
    return (
      <Screen header={<TabHeader title="Getting ready" />}>
        <Skeleton rowCount={7} />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          <Button label="Retry" loading={refreshing} onPress={onRefresh} />
          <Button label="Sign out" variant="neutral" onPress={() => void accountManager.signOut()} />
        </>
      }
    >
      <EmptyState
        icon={isOnline ? TriangleAlert : CloudOff}
        tone={isOnline ? 'error' : 'neutral'}
        title="Can't load your schedule"
        message={
          isOnline
            ? 'Something went wrong while loading it. Wait a moment and try again.'
            : 'Connect once to download it. After that, the app works without a signal.'
        }
      />
    </Screen>
  );
}
