import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Button, EmptyState, Screen, ScreenHeader, Skeleton } from '../../ui';
import { useIsOnline } from '../../workspace';
import { DisabledFeedScreen } from './disabled-feed-screen';
import { EnabledFeedScreen } from './enabled-feed-screen';
import { useCalendarFeed, type CalendarFeed } from './use-calendar-feed';

export function CalendarFeedScreen(): ReactElement {
  const feed = useCalendarFeed();
  if (feed.url) return <EnabledFeedScreen feed={feed} url={feed.url} />;
  if (feed.url === null) return <DisabledFeedScreen feed={feed} />;
  return (
    <Screen header={<ScreenHeader title="Calendar feed" />}>
      <UnloadedFeedState feed={feed} />
    </Screen>
  );
}

function UnloadedFeedState({ feed }: { feed: CalendarFeed }): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) {
    const message = 'Connect to see your calendar link.';
    return <EmptyState icon={CloudOff} tone="neutral" title="You're offline" message={message} />;
  }
  if (!feed.loadError) return <Skeleton rowCount={3} />;
  return (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title="Can't load your calendar link"
      message="Check your connection and try again."
    >
      <Button compact variant="tonal" label="Retry" onPress={feed.reloadFeed} />
    </EmptyState>
  );
}
