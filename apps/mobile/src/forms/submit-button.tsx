import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Banner, Button, Column, type ButtonVariant } from '../ui';
import type { Submission } from './use-form-submission';

type SubmitButtonProps = { submission: Submission; label: string; variant?: ButtonVariant };

/** After a failed save it shows the reason and becomes Retry. */
export function SubmitButton({ submission, label, variant }: SubmitButtonProps): ReactElement {
  const { submitForm, isSubmitting, errorMessage } = submission;
  return (
    <Column gap="sm">
      {errorMessage !== null && <Banner icon={CircleAlert} tone="error" title="Not saved." message={errorMessage} />}
      <Button
        label={errorMessage === null ? label : 'Retry'}
        variant={variant}
        loading={isSubmitting}
        onPress={submitForm}
      />
    </Column>
  );
}
