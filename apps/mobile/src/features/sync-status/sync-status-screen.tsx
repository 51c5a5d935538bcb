import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { listUnsentMutations } from '../../sync/queue-transitions';
import type { SyncStatus } from '../../sync/sync-engine';
import { Banner, Card, CardList, EmptyState, Screen, ScreenHeader } from '../../ui';
import { usePullToRefresh, useSyncEngine } from '../../workspace';
import { MutationContent } from './mutation-content';
import { NoticeCard } from './notice-card';
import { RejectedMutationCard } from './rejected-mutation-card';

export function SyncStatusScreen(): ReactElement {
  const { queueStore, statusStore } = useSyncEngine();
  const queueState = useStore(queueStore);
  const status = useStore(statusStore);
  const pullToRefresh = usePullToRefresh();
  const items = [
    ...queueState.rejectedMutations.map((rejected) => ({
      key: rejected.mutation.id,
      sectionTitle: 'Needs your decision',
      card: <RejectedMutationCard rejected={rejected} />,
    })),
    ...queueState.notices.map((notice) => ({
      key: `notice-${notice.id}`,
      sectionTitle: 'For your information',
      card: <NoticeCard notice={notice} />,
    })),
    ...listUnsentMutations(queueState).map((mutation) => ({
      key: mutation.id,
      sectionTitle: 'Saved on this phone, waiting to sync',
      card: (
        <Card>
          <MutationContent mutation={mutation} />
        </Card>
      ),
    })),
  ];

  return (
    <Screen scrollable={false} header={<ScreenHeader title="Sync status" />}>
      <CardList
        {...pullToRefresh}
        appearance="cards"
        items={items}
        getKey={(item) => item.key}
        getSectionTitle={(item) => item.sectionTitle}
        renderItem={(item) => item.card}
        header={renderStatusBanner(status)}
        emptyState={
          <EmptyState
            icon={CloudCheck}
            title="Nothing waiting to sync"
            message="Changes you make without a signal wait here until you're back online."
          />
        }
      />
    </Screen>
  );
}

function renderStatusBanner({ isOnline, hasFailed }: SyncStatus): ReactElement | undefined {
  if (!isOnline) return <Banner icon={CloudOff} title="You're offline." message="Syncing resumes by itself." />;
  if (!hasFailed) return undefined;
  return <Banner icon={TriangleAlert} tone="warning" title="The last sync failed." message="It retries by itself." />;
}
