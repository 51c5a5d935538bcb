import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { AccountProvider } from '../account/account-provider';
import { getErrorMessage } from '../api/error-messages';
import { PushRegistration } from '../features/notifications/push-registration';
import { OverlayHost } from '../ui/overlay-host';

/** Editors are pushed like other screens, not presented as native modals, so one overlay host covers them all. */
export function StackLayout({ children }: { children?: ReactNode }): ReactElement {
  return (
    <OverlayHost getErrorMessage={getErrorMessage}>
      <Stack screenOptions={{ headerShown: false }} />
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
