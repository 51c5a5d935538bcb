import type { ReactElement } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { useAppTheme } from '../../ui';
import { usePullToRefresh } from '../../workspace';

/** On Android a `ScrollView` passes itself to its refresh control as `children`, so `props` must be forwarded. */
export function ScheduleRefreshControl(props: ViewProps): ReactElement {
  const { primary } = useAppTheme().colors;
  return <RefreshControl {...props} {...usePullToRefresh()} tintColor={primary} colors={[primary]} />;
}
