import type { ReactElement } from 'react';
import { useAdapters } from '../adapters/adapters-context';
import { Button } from './button';
import { EmptyState } from './empty-state';
import type { IconSource } from './icon';
import { useOverlays } from './overlay-context';

type PermissionDeniedStateProps = {
  icon: IconSource;
  title: string;
  /** Says what the app needs the permission for. */
  message: string;
};

export function PermissionDeniedState(props: PermissionDeniedStateProps): ReactElement {
  const { device } = useAdapters();
  const { runAction } = useOverlays();
  return (
    <EmptyState {...props} tone="warning">
      <Button compact variant="tonal" label="Open Settings" onPress={() => runAction(device.openSettings)} />
    </EmptyState>
  );
}
