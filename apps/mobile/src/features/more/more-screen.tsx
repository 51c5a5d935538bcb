import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { RowGroup, Screen, TabHeader } from '../../ui';
import { useReplica } from '../../workspace';
import { AccountDeletionRow } from '../account-deletion/account-deletion-row';
import { useSignOut } from '../auth/use-sign-out';
import { countUnreadNotifications } from '../notifications/selectors';
import { ProfileCard } from '../profile/profile-card';
import { SyncBanner } from '../sync-status/sync-banner';
import { MenuRow } from './menu-row';
import { SyncStatusRow } from './sync-status-row';

export function MoreScreen(): ReactElement {
  const unreadCount = countUnreadNotifications(useReplica());
  const { openSignOutSheet, signOutSheet } = useSignOut();
  return (
    <Screen header={<TabHeader title="More" />}>
      <SyncBanner />
      <ProfileCard onPress={() => router.push('/profile')} />
      <RowGroup>
        <MenuRow icon={Clock} title="Availability" onPress={() => router.push('/availability')} />
        <MenuRow
          icon={Bell}
          title="Notifications"
          badge={unreadCount > 0 ? { label: `${unreadCount} unread`, tone: 'primary' } : undefined}
          onPress={() => router.push('/notifications')}
        />
        <MenuRow icon={Ticket} title="Packages" onPress={() => router.push('/packages')} />
      </RowGroup>
      <RowGroup>
        <MenuRow icon={CalendarDays} tone="info" title="Calendar feed" onPress={() => router.push('/calendar-feed')} />
        <MenuRow icon={Download} tone="info" title="Export" onPress={() => router.push('/export')} />
        <SyncStatusRow />
      </RowGroup>
      <RowGroup>
        <MenuRow icon={LogOut} tone="neutral" title="Sign out" onPress={openSignOutSheet} />
        <AccountDeletionRow onPress={() => router.push('/account-deletion')} />
      </RowGroup>
      {signOutSheet}
    </Screen>
  );
}
