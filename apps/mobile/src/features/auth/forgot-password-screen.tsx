import { RESET_LINK_LIFETIME_MIN } from '@tutor/domain';
import { useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { useAccountManager } from '../../account/account-context';
import { Button, closeScreen, EmptyState, Screen, ScreenHeader } from '../../ui';
import { EmailRequestForm } from './email-request-form';
import { requestResetLink } from './requests';

export function ForgotPasswordScreen(): ReactElement {
  const { httpClient } = useAccountManager();
  const params = useLocalSearchParams<{ email?: string }>();
  const [recipientEmail, setRecipientEmail] = useState(params.email ?? '');
  const [isSent, setIsSent] = useState(false);

  async function sendLink(email: string): Promise<void> {
    await requestResetLink(httpClient, email);
    setRecipientEmail(email);
    setIsSent(true);
  }

  if (!isSent) {
    return (
      <EmailRequestForm
        icon={KeyRound}
        title="Reset your password"
        message="Enter the email you sign in with. We'll send you a link to choose a new password."
        initialEmail={recipientEmail}
        submitLabel="Send reset link"
        onSubmit={sendLink}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader />} footer={<Button label="Back to sign-in" onPress={closeScreen} />}>
      <EmptyState
        icon={MailCheck}
        title="Check your email"
        message={`If ${recipientEmail} has an account, a link is on its way. It works for ${RESET_LINK_LIFETIME_MIN} minutes.`}
      >
        <Button compact variant="tonal" label="Send another link" onPress={() => setIsSent(false)} />
      </EmptyState>
    </Screen>
  );
}
