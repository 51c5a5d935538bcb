import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** VoiceOver ignores the roles `tablist` and `tab`, and announces the children of a `tabbar` as tabs instead. */
export function TabList(props: ViewProps): ReactElement {
  return <View {...props} accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'} collapsable={false} />;
}
