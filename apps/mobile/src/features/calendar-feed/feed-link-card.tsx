import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { Button, Card, Column, Row, StatusChip, Text, useOverlays } from '../../ui';

export function useCopyLink(url: string): () => Promise<void> {
  const { device } = useAdapters();
  const { showSnackbar } = useOverlays();
  return async () => {
    await device.copyText(url);
    showSnackbar({ message: 'Link copied' });
  };
}

export function FeedLinkCard({ url }: { url: string }): ReactElement {
  const { device } = useAdapters();
  const { runAction } = useOverlays();
  const copyLink = useCopyLink(url);
  return (
    <Card>
      <Row>
        <Column grow>
          <Text role="heading" variant="rowTitle">
            Your private link
          </Text>
        </Column>
        <StatusChip label="On" tone="primary" />
      </Row>
      <Text numberOfLines={1} ellipsizeMode="middle">
        {url}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant">
        Anyone with it can see student names, session types, times and locations.
      </Text>
      <Row>
        <Button grow compact variant="tonal" icon={Copy} label="Copy link" onPress={() => runAction(copyLink)} />
        <Button
          grow
          compact
          variant="neutral"
          icon={Share}
          label="Share link"
          onPress={() => runAction(() => device.shareText(url))}
        />
      </Row>
    </Card>
  );
}
