import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { listUnsentMutations } from '../../sync/queue-transitions';
import { Banner, Card, CardList, EmptyState, Screen, ScreenHeader, StatusChip } from '../../ui';
import { useIsOnline, usePullToRefresh, useSyncEngine } from '../../workspace';
import { MutationContent } from './mutation-content';
import { NoticeCard } from './notice-card';
import { RejectedMutationCard } from './rejected-mutation-card';

export function SyncStatusScreen(): ReactElement {
  const queueState = useStore(useSyncEngine().queueStore);
  const isOnline = useIsOnline();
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
      sectionTitle: 'Waiting to sync',
      card: (
        <Card>
          <MutationContent mutation={mutation} chip={<StatusChip label="Saved on phone" />} />
        </Card>
      ),
    })),
  ];

  return (
    <Screen scrollable={false} header={<ScreenHeader title="Sync" />}>
      <CardList
        {...pullToRefresh}
        appearance="cards"
        items={items}
        getKey={(item) => item.key}
        getSectionTitle={(item) => item.sectionTitle}
        renderItem={(item) => item.card}
        header={
          isOnline ? undefined : <Banner icon={CloudOff} title="You're offline." message="Syncing resumes by itself." />
        }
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
