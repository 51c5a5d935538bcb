import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useIsConnected } from '../../account/use-is-connected';
import { Banner } from '../../ui';

/** The offline banner of the account's screens, whose requests are not queued. */
export function ConnectionBanner({ message }: { message: string }): ReactElement | null {
  return useIsConnected() ? null : <Banner icon={CloudOff} title="You're offline." message={message} />;
}
