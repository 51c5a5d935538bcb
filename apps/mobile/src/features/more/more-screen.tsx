import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { ListRow, RowGroup, Screen, TabHeader } from '../../ui';
import { useReplica } from '../../workspace';
import { AccountDeletionRow } from '../account-deletion/account-deletion-row';
import { useSignOut } from '../auth/use-sign-out';
import { countUnreadNotifications } from '../notifications/selectors';
import { ProfileCard } from '../profile/profile-card';
import { SyncBanner } from '../sync-status/sync-banner';
import { MoreRow } from './more-row';
import { SyncStatusRow } from './sync-status-row';

export function MoreScreen(): ReactElement {
  const unreadCount = countUnreadNotifications(useReplica());
  const { openSignOutSheet, signOutSheet } = useSignOut();
  return (
    <Screen header={<TabHeader title="More" />}>
      <SyncBanner />
      <ProfileCard onPress={() => router.push('/profile')} />
      <RowGroup>
        <MoreRow icon={Clock} title="Availability" path="/availability" />
        <MoreRow
          icon={Bell}
          title="Notifications"
          badge={unreadCount > 0 ? { label: `${unreadCount} unread`, tone: 'primary' } : undefined}
          path="/notifications"
        />
        <MoreRow icon={Ticket} title="Packages" path="/packages" />
      </RowGroup>
      <RowGroup>
        <MoreRow icon={CalendarSync} tone="info" title="Calendar feed" path="/calendar-feed" />
        <MoreRow icon={Download} tone="info" title="Export" path="/export" />
        <SyncStatusRow />
      </RowGroup>
      <RowGroup>
        <AccountDeletionRow onPress={() => router.push('/account-deletion')} />
        <ListRow icon={LogOut} title="Sign out" trailing={null} onPress={openSignOutSheet} />
      </RowGroup>
      {signOutSheet}
    </Screen>
  );
}
