import type { Notification, NotificationKind } from '@tutor/domain';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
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
  approval: { icon: CircleUserRound, tone: 'primary' },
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
      <View style={styles.badge}>
        <IconBadge icon={targetType === 'student' ? Users : icon} tone={read ? 'neutral' : tone} />
        {!read && <View style={styles.unreadDot} />}
      </View>
      <Column grow gap="xxs">
        <Text style={!read && styles.unreadTitle}>{title}</Text>
        <Row gap="md" align="baseline">
          <Text variant="secondary" color="onSurfaceVariant" numberOfLines={3} style={styles.body}>
            {body}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {receivedText}
          </Text>
        </Row>
      </Column>
    </RowContainer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { alignSelf: 'flex-start' },
  body: { flex: 1 },
  unreadTitle: { fontFamily: FONT_FAMILIES.bold },
  unreadDot: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 14,
    height: 14,
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
