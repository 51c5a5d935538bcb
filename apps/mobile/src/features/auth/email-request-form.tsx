import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField, useFormSubmission } from '../../forms';
import { Screen, ScreenHeader, ScreenIntro, type ScreenIntroProps } from '../../ui';
import { AuthSubmitButton } from './auth-submit-button';
import { EMAIL_FIELD_PROPS } from './credential-field-props';
import { describeError } from './describe-error';
import { emailRequestSchema } from './schemas';

type EmailRequestFormProps = ScreenIntroProps & {
  initialEmail?: string;
  submitLabel: string;
  onSubmit: (email: string) => Promise<void>;
};

/** The first step of applying and of resetting a password. */
export function EmailRequestForm({
  initialEmail = '',
  submitLabel,
  onSubmit,
  ...introduction
}: EmailRequestFormProps): ReactElement {
  const form = useForm({ resolver: valibotResolver(emailRequestSchema), defaultValues: { email: initialEmail } });
  const submission = useFormSubmission({ form, describeError, onSubmit: (values) => onSubmit(values.email) });
  return (
    <Screen header={<ScreenHeader />} footer={<AuthSubmitButton submission={submission} label={submitLabel} />}>
      <ScreenIntro {...introduction} />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        autoFocus={initialEmail === ''}
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
        {...EMAIL_FIELD_PROPS}
      />
    </Screen>
  );
}
