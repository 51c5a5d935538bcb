import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import {
  Button,
  Card,
  Column,
  createThemedStyles,
  Icon,
  RADII,
  Row,
  SPACING,
  StatusChip,
  Text,
  useOverlays,
} from '../../ui';
import { useCopyLink } from './use-copy-link';

export function FeedLinkCard({ url }: { url: string }): ReactElement {
  const { device } = useAdapters();
  const styles = useStyles();
  const { runAction } = useOverlays();
  const copyLink = useCopyLink(url);
  return (
    <Card style={styles.card}>
      <Row>
        <Column grow>
          <Text role="heading" variant="rowTitle">
            Your private link
          </Text>
        </Column>
        <StatusChip label="On" tone="primary" />
      </Row>
      <Row style={styles.link}>
        <Icon icon={Lock} size={16} />
        <Text variant="secondary" numberOfLines={1} style={styles.linkText}>
          {url}
        </Text>
      </Row>
      <Text variant="secondary" color="onSurfaceVariant">
        Anyone with it can see student names, session types, times and locations.
      </Text>
      <Row>
        <Button
          grow
          compact
          variant="tonal"
          icon={Copy}
          label="Copy"
          accessibilityLabel="Copy link"
          onPress={() => runAction(copyLink)}
        />
        <Button
          grow
          compact
          variant="neutral"
          icon={Share}
          label="Share"
          accessibilityLabel="Share link"
          onPress={() => runAction(() => device.shareText(url))}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  link: {
    padding: SPACING.md,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
  linkText: { flex: 1 },
}));
