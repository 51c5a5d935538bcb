import type { AuthTokens } from '@tutor/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAccountManager } from '../../account/account-context';
import { FormTextField, SubmitButton, useFormSubmission } from '../../forms';
import { Screen, TabHeader } from '../../ui';

export function SignInScreen(): ReactElement {
  const accountManager = useAccountManager();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const submission = useFormSubmission({
    form,
    async onSubmit(body) {
      const request = { method: 'POST', path: '/v1/auth/sign-in', body } as const;
      await accountManager.signIn(await accountManager.httpClient.sendRequest<AuthTokens>(request));
    },
  });
  return (
    <Screen
      header={<TabHeader title="Welcome back" />}
      footer={<SubmitButton submission={submission} label="Sign in" />}
    >
      <FormTextField control={form.control} name="email" label="Email" inputMode="email" autoCapitalize="none" />
      <FormTextField control={form.control} name="password" label="Password" secureTextEntry />
    </Screen>
  );
}
