import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, IconButton, RADII } from '../../ui';
import { useReplica } from '../../workspace';
import { countUnreadNotifications } from './selectors';

export function NotificationBell(): ReactElement {
  const styles = useStyles();
  const unreadCount = countUnreadNotifications(useReplica());
  const label = unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications';
  return (
    <View>
      <IconButton icon={Bell} label={label} onPress={() => router.push('/notifications')} />
      {unreadCount > 0 && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 12,
    height: 12,
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
}));
