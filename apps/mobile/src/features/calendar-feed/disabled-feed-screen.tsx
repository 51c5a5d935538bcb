import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Button, ListRow, RowGroup, Screen, ScreenHeader, ScreenIntro, useOverlays } from '../../ui';
import { useIsOnline } from '../../workspace';
import { SyncBanner } from '../sync-status/sync-banner';
import type { CalendarFeed } from './use-calendar-feed';

export function DisabledFeedScreen({ feed }: { feed: CalendarFeed }): ReactElement {
  const { runAction } = useOverlays();
  const isOnline = useIsOnline();
  return (
    <Screen
      header={<ScreenHeader title="Calendar feed" />}
      footer={
        <Button
          label="Turn on calendar feed"
          disabled={!isOnline}
          loading={feed.pendingChange === 'enable'}
          onPress={() => runAction(() => feed.changeFeed('enable'))}
        />
      }
    >
      <SyncBanner offlineMessage="Connect to turn on the feed." />
      <ScreenIntro
        icon={CalendarSync}
        title="Sessions in your calendar"
        message="See your schedule beside the rest of your day in Apple or Google Calendar."
      />
      <RowGroup>
        <ListRow icon={Eye} title="What it shows" subtitle="Student name, session type, time and location" />
        <ListRow icon={EyeOff} title="What it never shows" subtitle="Notes, records and contact details" />
        <ListRow icon={Lock} title="A private link" subtitle="Replace it or turn it off at any time" />
      </RowGroup>
    </Screen>
  );
}
