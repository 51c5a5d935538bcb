import { valibotResolver } from '@hookform/resolvers/valibot';
import { LIMITS, SIGN_UP_CODE_LENGTH, SIGN_UP_CODE_LIFETIME_MIN } from '@tutor/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAccountManager } from '../../account/account-context';
import { resolveTimeZone } from '../../account/resolve-time-zone';
import { useAdapters } from '../../adapters/adapters-context';
import { hasErrorCode } from '../../api/errors';
import { FormTextField, useDiscardPrompt, useFormSubmission } from '../../forms';
import { Button, Screen, ScreenHeader, ScreenIntro, useOverlays } from '../../ui';
import { AuthSubmitButton } from './auth-submit-button';
import { usePasswordFieldProps } from './credential-field-props';
import { describeError } from './describe-error';
import { requestSignUp, requestSignUpCode } from './requests';
import { applicationSchema } from './schemas';

export function ApplicationScreen(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <ApplicationForm email={email} /> : <Redirect href="/sign-in/apply" />;
}

function ApplicationForm({ email }: { email: string }): ReactElement {
  const accountManager = useAccountManager();
  const { device } = useAdapters();
  const { runAction, showSnackbar } = useOverlays();
  const [isResending, setIsResending] = useState(false);
  const passwordFieldProps = usePasswordFieldProps('new-password');
  const form = useForm({
    resolver: valibotResolver(applicationSchema),
    defaultValues: { code: '', name: '', password: '' },
  });
  const submission = useFormSubmission({
    form,
    describeError,
    async onSubmit(values) {
      const timezone = resolveTimeZone(device.getRegionalSettings().timeZone);
      const application = { ...values, email, timezone };
      try {
        return await accountManager.signIn(await requestSignUp(accountManager.httpClient, application));
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_code')) throw error;
        form.setError('code', { message: 'This code is incorrect or has expired' }, { shouldFocus: true });
        return false;
      }
    },
  });
  useDiscardPrompt(submission.isDirty && !submission.isSubmitting && !submission.isSaved);

  async function resendCode(): Promise<void> {
    setIsResending(true);
    await requestSignUpCode(accountManager.httpClient, email).finally(() => setIsResending(false));
    form.resetField('code');
    showSnackbar({ message: 'A new code is on its way' });
  }

  return (
    <Screen header={<ScreenHeader />} footer={<AuthSubmitButton submission={submission} label="Send application" />}>
      <ScreenIntro
        icon={MailOpen}
        title="Check your email"
        message={`Enter the code we sent to ${email}. It works for ${SIGN_UP_CODE_LIFETIME_MIN} minutes.`}
      />
      <FormTextField
        control={form.control}
        name="code"
        label={`${SIGN_UP_CODE_LENGTH}-digit code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        trailing={
          <Button compact variant="text" label="Resend" loading={isResending} onPress={() => runAction(resendCode)} />
        }
      />
      <FormTextField control={form.control} name="name" label="Your name" autoCapitalize="words" autoComplete="name" />
      <FormTextField
        control={form.control}
        name="password"
        label="Choose a password"
        hint={`At least ${LIMITS.minPasswordLength} characters`}
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
        {...passwordFieldProps}
      />
    </Screen>
  );
}
