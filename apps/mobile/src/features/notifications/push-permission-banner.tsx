import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { Banner, useOverlays } from '../../ui';
import { usePushPermission } from './use-push-permission';

type PushPermissionBannerProps = {
  /** What the user gains, such as "Get a reminder an hour before." */
  reason: string;
  /** Also shows the banner after the permission was refused, with a link to Settings. */
  showsWhenBlocked?: boolean;
};

/** The only way to the system's permission prompt, so the prompt always follows its reason. */
export function PushPermissionBanner({ reason, showsWhenBlocked }: PushPermissionBannerProps): ReactElement | null {
  const { device } = useAdapters();
  const { runAction } = useOverlays();
  const { permission, requestPermission } = usePushPermission();

  if (permission === 'askable') {
    return (
      <Banner
        icon={BellRing}
        tone="primary"
        title="Turn on notifications."
        message={reason}
        onPress={() => runAction(requestPermission)}
      />
    );
  }
  if (permission !== 'blocked' || !showsWhenBlocked) return null;
  return (
    <Banner
      icon={BellOff}
      title="Alerts are off."
      message="Everything still appears here. Open Settings to turn them on."
      onPress={() => runAction(device.openSettings)}
    />
  );
}
