import { router, useLocalSearchParams } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useAccountManager } from '../../account/account-context';
import { EmailRequestForm } from './email-request-form';
import { requestSignUpCode } from './requests';

export function ApplyScreen(): ReactElement {
  const { httpClient } = useAccountManager();
  const params = useLocalSearchParams<{ email?: string }>();

  async function sendCode(email: string): Promise<void> {
    await requestSignUpCode(httpClient, email);
    router.push({ pathname: '/sign-in/application', params: { email } });
  }

  return (
    <EmailRequestForm
      icon={UserRoundPlus}
      title="Apply to join"
      message="We review every coach, tutor and advisor. First, we'll send a code to confirm your email."
      initialEmail={params.email}
      submitLabel="Send code"
      onSubmit={sendCode}
    />
  );
}
