import type { Notification, NotificationKind } from '@tutor/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Column,
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  FONT_FAMILIES,
  IconBadge,
  RADII,
  Row,
  RowContainer,
  Text,
  type IconSource,
  type Tone,
} from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { formatNotificationTitle, formatReceivedAt } from './notification-text';

const KIND_BADGES: Record<NotificationKind, { icon: IconSource; tone: Tone }> = {
  reminder: { icon: Clock, tone: 'primary' },
  package_expiring: { icon: Ticket, tone: 'warning' },
  approval: { icon: CircleCheck, tone: 'primary' },
  upload: { icon: Video, tone: 'info' },
  operational: { icon: Megaphone, tone: 'info' },
};

type NotificationRowProps = { notification: Notification; onPress: () => void };

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const styles = useStyles();
  const display = useDisplay();
  const { kind, body, read, targetType, createdAt } = notification;
  const { icon, tone } = KIND_BADGES[kind];
  const title = formatNotificationTitle(useReplica(), notification, display);
  const receivedText = formatReceivedAt(createdAt, display);
  return (
    <RowContainer onPress={onPress} accessibilityLabel={`${read ? '' : 'Unread: '}${title}. ${body} ${receivedText}`}>
      <IconBadge icon={targetType === 'student' ? Users : icon} tone={read ? 'neutral' : tone} />
      <Column grow gap="xxs">
        <Row align="flex-start">
          <Text style={[styles.title, !read && styles.unreadTitle]}>{title}</Text>
          <Row>
            <Text variant="secondary" color="onSurfaceVariant" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {receivedText}
            </Text>
            {!read && <View style={styles.unreadDot} />}
          </Row>
        </Row>
        <Text variant="secondary" color="onSurfaceVariant" numberOfLines={3}>
          {body}
        </Text>
      </Column>
    </RowContainer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { flex: 1 },
  unreadTitle: { fontFamily: FONT_FAMILIES.bold },
  unreadDot: { width: 8, height: 8, borderRadius: RADII.full, backgroundColor: colors.primary },
}));
