import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useMemo, useState, type ReactElement } from 'react';
import { Button, CardList, Column, EmptyState, Screen, ScreenHeader } from '../../ui';
import { useDisplay, usePullToRefresh, useReplica } from '../../workspace';
import { ReceivedChart } from '../payments/received-chart';
import { SyncBanner } from '../sync-status/sync-banner';
import { ActionGroupFilter } from './action-group-filter';
import { groupPackages, PACKAGE_GROUP_TITLES, PACKAGE_GROUPS, type ActionGroup } from './package-groups';
import { PackageRow } from './package-row';

const EMPTY_GROUP_TEXTS: Record<ActionGroup, { title: string; message: string }> = {
  unpaid: { title: 'Everything is paid', message: 'Packages with an amount due appear here.' },
  runningLow: { title: 'Nobody is running low', message: 'Packages on their last session appear here.' },
  expiring: { title: 'Nothing expires soon', message: 'Packages in their last week appear here.' },
};

export function PackagesScreen(): ReactElement {
  const replica = useReplica();
  const { today } = useDisplay();
  const pullToRefresh = usePullToRefresh();
  const [selectedGroup, setSelectedGroup] = useState<ActionGroup | null>(null);
  const packagesByGroup = useMemo(() => groupPackages(replica, today), [replica, today]);
  const visibleGroups = selectedGroup ? [selectedGroup] : PACKAGE_GROUPS;

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title="Packages" />}
      footer={<Button icon={Plus} label="New package" onPress={() => router.push('/packages/new')} />}
    >
      <CardList
        {...pullToRefresh}
        items={visibleGroups.flatMap((group) =>
          packagesByGroup[group].map((sessionPackage) => ({ group, sessionPackage })),
        )}
        getKey={({ group, sessionPackage }) => `${group}:${sessionPackage.id}`}
        getSectionTitle={({ group }) => PACKAGE_GROUP_TITLES[group]}
        renderItem={(item) => <PackageRow {...item} />}
        header={
          <Column gap="sm">
            <SyncBanner />
            {replica.countRows('packages') > 0 && (
              <ActionGroupFilter
                packagesByGroup={packagesByGroup}
                selectedGroup={selectedGroup}
                onChange={setSelectedGroup}
              />
            )}
            {!selectedGroup && <ReceivedChart />}
          </Column>
        }
        emptyState={
          selectedGroup ? (
            <EmptyState icon={CircleCheck} {...EMPTY_GROUP_TEXTS[selectedGroup]}>
              <Button compact variant="tonal" label="Show all packages" onPress={() => setSelectedGroup(null)} />
            </EmptyState>
          ) : (
            <EmptyState
              icon={Ticket}
              title="No packages yet"
              message="Sell a block of sessions to track credits, expiry dates and who has paid."
            />
          )
        }
      />
    </Screen>
  );
}
