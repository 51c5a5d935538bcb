import {
  formatLocalDate,
  formatRelativeInstant,
  getLocalDate,
  MESSAGE_KIND_LABELS,
  type Instant,
  type Message,
} from '@tutor/domain';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, IconButton, Row, SPACING, StatusChip, Text } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { SyncMark } from '../sync-status/sync-mark';
import { MESSAGE_KIND_DISPLAY } from './message-kinds';
import { findMessageLinks } from './selectors';

type MessageCardProps = { message: Message; onOpenActions: (message: Message) => void };

export function MessageCard({ message, onOpenActions }: MessageCardProps): ReactElement {
  const display = useDisplay();
  const label = MESSAGE_KIND_LABELS[message.kind];
  return (
    <Card>
      <Row>
        <StatusChip label={label} tone={MESSAGE_KIND_DISPLAY[message.kind].tone} />
        <Text variant="secondary" color="onSurfaceVariant" style={styles.date}>
          {formatRelativeInstant(message.createdAt, display)}
        </Text>
        <SyncMark rowId={message.id} />
        <View style={styles.options}>
          <IconButton
            icon={Ellipsis}
            label={`${label} options`}
            color="onSurfaceVariant"
            onPress={() => onOpenActions(message)}
          />
        </View>
      </Row>
      <Text>{message.body}</Text>
      <LinkButtons message={message} />
    </Card>
  );
}

function LinkButtons({ message }: { message: Message }): ReactElement | null {
  const { timeZone } = useDisplay();
  const { session, video } = findMessageLinks(useReplica(), message);
  const formatDate = (instant: Instant): string => formatLocalDate(getLocalDate(instant, timeZone), 'MMM D');

  if (!session && !video) return null;
  return (
    <Row wrap gap="xs">
      {session && (
        <Button
          compact
          variant="neutral"
          icon={Calendar}
          label={`Session · ${formatDate(session.startsAt)}`}
          onPress={() => router.push(`/sessions/${session.id}`)}
        />
      )}
      {video && (
        <Button
          compact
          variant="neutral"
          icon={Video}
          label={`Video · ${formatDate(video.recordedAt)}`}
          onPress={() => router.push(`/videos/${video.id}`)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The button's touch target extends into the card's padding, so the row is only as tall as the chip.
  options: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
  date: { flex: 1 },
});
