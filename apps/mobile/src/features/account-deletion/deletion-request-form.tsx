import { valibotResolver } from '@hookform/resolvers/valibot';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useAccount, useAccountManager } from '../../account/account-context';
import { hasErrorCode } from '../../api/errors';
import { FormTextField, useFormSubmission } from '../../forms';
import { Screen, ScreenHeader, ScreenIntro } from '../../ui';
import { AuthSubmitButton } from '../auth/auth-submit-button';
import { usePasswordFieldProps } from '../auth/credential-field-props';
import { currentPasswordSchema } from '../auth/schemas';
import { ConnectionBanner } from '../profile/connection-banner';
import { DeletionScope } from './deletion-scope';

const deletionSchema = v.object({ password: currentPasswordSchema });

export function DeletionRequestForm(): ReactElement {
  const accountManager = useAccountManager();
  const { client } = useAccount();
  const passwordFieldProps = usePasswordFieldProps('current-password');
  const form = useForm({ resolver: valibotResolver(deletionSchema), defaultValues: { password: '' } });
  const submission = useFormSubmission({
    form,
    async onSubmit(body) {
      try {
        await client.sendRequest({ method: 'POST', path: '/v1/me/deletion-request', body });
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_password')) throw error;
        form.setError('password', { message: 'Password incorrect' }, { shouldFocus: true });
        return false;
      }
      return accountManager.reloadProfessional();
    },
  });

  return (
    <Screen
      header={<ScreenHeader />}
      footer={<AuthSubmitButton submission={submission} label="Request deletion" variant="destructive" />}
    >
      <ConnectionBanner message="Connect to send this request." />
      <ScreenIntro
        icon={Trash}
        tone="error"
        title="Delete your account"
        message="You can change your mind until we process the request. After that, it's permanent."
      />
      <DeletionScope />
      <FormTextField
        control={form.control}
        name="password"
        label="Confirm with your password"
        returnKeyType="done"
        {...passwordFieldProps}
      />
    </Screen>
  );
}
