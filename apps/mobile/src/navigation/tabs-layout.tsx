import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  Icon,
  RADII,
  SnackbarInset,
  SPACING,
  TAB_BAR_HEIGHT,
  TabList,
  Text,
  Touchable,
} from '../ui';

const TABS = [
  { name: 'index', label: 'Schedule', icon: CalendarDays },
  { name: 'students', label: 'Students', icon: Users },
  { name: 'videos', label: 'Videos', icon: Video },
  { name: 'assistant', label: 'Assistant', icon: Sparkles },
  { name: 'more', label: 'More', icon: Ellipsis },
] as const;

export function TabsLayout(): ReactElement {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedName = state.routes[state.index]?.name;

  function openTab(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== selectedName) navigation.navigate(name);
  }

  return (
    <TabList style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable key={name} role="tab" aria-selected={isSelected} onPress={() => openTab(name)} style={styles.tab}>
            <Icon icon={icon} size={24} color={color} />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
      <SnackbarInset height={insets.bottom + TAB_BAR_HEIGHT} />
    </TabList>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    borderRadius: RADII.chip,
  },
}));
