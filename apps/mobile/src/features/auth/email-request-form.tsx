import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField, useFormSubmission } from '../../forms';
import { Screen, ScreenHeader, ScreenIntro, type ScreenIntroProps } from '../../ui';
import { AuthSubmitButton } from './auth-submit-button';
import { EMAIL_FIELD_PROPS } from './credential-field-props';
import { describeError } from './describe-error';
import { emailRequestSchema } from './schemas';

type EmailRequestFormProps = ScreenIntroProps & {
  submitLabel: string;
  onSubmit: (email: string) => Promise<void>;
};

/** The first step of applying and of resetting a password. The `email` route parameter prefills its field. */
export function EmailRequestForm({ submitLabel, onSubmit, ...introduction }: EmailRequestFormProps): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForm({ resolver: valibotResolver(emailRequestSchema), defaultValues: { email } });
  const submission = useFormSubmission({ form, describeError, onSubmit: (values) => onSubmit(values.email) });
  return (
    <Screen header={<ScreenHeader />} footer={<AuthSubmitButton submission={submission} label={submitLabel} />}>
      <ScreenIntro {...introduction} />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        autoFocus={email === ''}
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
        {...EMAIL_FIELD_PROPS}
      />
    </Screen>
  );
}
