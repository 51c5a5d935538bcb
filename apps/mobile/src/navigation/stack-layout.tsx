import { Stack } from 'expo-router';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { AccountProvider } from '../account/account-provider';
import { getErrorMessage } from '../api/error-messages';
import { PushRegistration } from '../features/notifications/push-registration';
import { OverlayHost } from '../ui/overlay-host';

type StackLayoutProps = Pick<ComponentProps<typeof Stack>, 'screenLayout'> & { children?: ReactNode };

/** Editors are pushed like other screens, not presented as native modals, so one overlay host covers them all. */
export function StackLayout({ screenLayout, children }: StackLayoutProps): ReactElement {
  return (
    <OverlayHost getErrorMessage={getErrorMessage}>
      <Stack screenLayout={screenLayout} screenOptions={{ headerShown: false }} />
      {children}
    </OverlayHost>
  );
}

export function ApprovalLayout(): ReactElement {
  return (
    <AccountProvider>
      <StackLayout>
        <PushRegistration />
      </StackLayout>
    </AccountProvider>
  );
}
