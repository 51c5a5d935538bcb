import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useAccountManager } from '../../account/account-context';
import { Button, EmptyState, Screen, Skeleton, TabHeader } from '../../ui';
import { useIsOnline, usePullToRefresh } from '../../workspace';

/** Shown in place of every data screen until the account's rows have reached this phone once. */
export function FirstSyncScreen(): ReactElement {
  const accountManager = useAccountManager();
  const { refreshing, onRefresh } = usePullToRefresh();

  if (useIsOnline()) {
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
        icon={CloudOff}
        tone="neutral"
        title="Can't load your schedule"
        message="Connect once to download it. After that, the app works without a signal."
      />
    </Screen>
  );
}
