import { formatCount } from '@tutor/domain';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { listUnsentMutations } from '../../sync/queue-transitions';
import { Banner } from '../../ui';
import { useIsOnline, useSyncEngine } from '../../workspace';

const openSyncStatus = (): void => router.push('/sync');

type SyncBannerProps = {
  /** Says what this screen cannot do offline, in place of the count of waiting changes. */
  offlineMessage?: string;
};

/** Renders nothing while online with nothing to review. Place it in a parent that has a gap. */
export function SyncBanner({ offlineMessage }: SyncBannerProps): ReactElement {
  const isOnline = useIsOnline();
  const queueState = useStore(useSyncEngine().queueStore);
  const unsentCount = listUnsentMutations(queueState).length;
  const rejectedCount = queueState.rejectedMutations.length;
  const [notice] = queueState.notices;
  const waitingMessage = `${unsentCount > 0 ? formatCount(unsentCount, 'change') : 'Changes'} will sync later.`;

  return (
    <>
      {!isOnline && (
        <Banner
          icon={CloudOff}
          title="You're offline."
          message={offlineMessage ?? waitingMessage}
          onPress={unsentCount > 0 ? openSyncStatus : undefined}
        />
      )}
      {rejectedCount > 0 && (
        <Banner
          icon={CircleAlert}
          tone="error"
          title={`${formatCount(rejectedCount, 'change')} didn't sync`}
          onPress={openSyncStatus}
        />
      )}
      {rejectedCount === 0 && notice && (
        <Banner
          icon={Info}
          tone="info"
          title={notice.type === 'reloaded' ? 'Your data was reloaded' : 'Your edit replaced an earlier one'}
          onPress={openSyncStatus}
        />
      )}
    </>
  );
}
