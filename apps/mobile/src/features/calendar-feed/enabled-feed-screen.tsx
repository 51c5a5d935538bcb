import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Laptop from 'lucide-react-native/icons/laptop';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import {
  Button,
  ListRow,
  Row,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  useOverlays,
  type ConfirmationRequest,
} from '../../ui';
import { useIsOnline } from '../../workspace';
import { SyncBanner } from '../sync-status/sync-banner';
import { FeedLinkCard } from './feed-link-card';
import type { CalendarFeed } from './use-calendar-feed';
import { useCopyLink } from './use-copy-link';

const REPLACE_CONFIRMATION: ConfirmationRequest = {
  title: 'Replace the link?',
  message: "The current link stops working at once. You'll need to subscribe again in each of your calendars.",
  confirmLabel: 'Replace',
  isDestructive: true,
};

const DISABLE_CONFIRMATION: ConfirmationRequest = {
  title: 'Turn off the calendar feed?',
  message: 'The link stops working for good. Calendars that use it stop updating.',
  confirmLabel: 'Turn off feed',
  isDestructive: true,
};

export function EnabledFeedScreen({ feed, url }: { feed: CalendarFeed; url: string }): ReactElement {
  const { device } = useAdapters();
  const { requestConfirmation, runAction, showSnackbar } = useOverlays();
  const isOnline = useIsOnline();
  const copyLink = useCopyLink(url);

  function openSubscription(): void {
    device.openUrl(url.replace(/^https?:/, 'webcal:')).catch(() =>
      showSnackbar({
        message: 'No app on this phone opens calendar links. Follow the Google Calendar steps.',
        action: { label: 'Copy link', onPress: copyLink },
      }),
    );
  }

  async function replaceLink(): Promise<void> {
    if (!(await requestConfirmation(REPLACE_CONFIRMATION))) return;
    await feed.changeFeed('replace');
    showSnackbar({ message: 'Link replaced' });
  }

  async function disableFeed(): Promise<void> {
    if (await requestConfirmation(DISABLE_CONFIRMATION)) await feed.changeFeed('disable');
  }

  return (
    <Screen
      header={<ScreenHeader title="Calendar feed" />}
      footer={<Button label="Subscribe" icon={CalendarPlus} disabled={!isOnline} onPress={openSubscription} />}
    >
      <SyncBanner offlineMessage="Connect to make changes." />
      <FeedLinkCard url={url} />
      <Section title="Add it to your calendar">
        <RowGroup>
          <ListRow icon={Smartphone} title="Apple Calendar" subtitle="Tap Subscribe on your iPhone or iPad." />
          <ListRow
            icon={Laptop}
            title="Google Calendar"
            subtitle="On a computer, paste the link under Other calendars, From URL. Updates can take a day."
          />
        </RowGroup>
      </Section>
      <Section title="Stop access">
        <Row>
          <Button
            grow
            compact
            variant="neutral"
            icon={RefreshCw}
            label="Replace link"
            disabled={!isOnline || feed.pendingChange === 'disable'}
            loading={feed.pendingChange === 'replace'}
            onPress={() => runAction(replaceLink)}
          />
          <Button
            grow
            compact
            variant="danger"
            icon={CalendarOff}
            label="Turn off"
            disabled={!isOnline || feed.pendingChange === 'replace'}
            loading={feed.pendingChange === 'disable'}
            onPress={() => runAction(disableFeed)}
          />
        </Row>
      </Section>
    </Screen>
  );
}
