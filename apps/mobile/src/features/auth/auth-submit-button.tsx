import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { Submission } from '../../forms';
import { Banner, Button, type ButtonVariant } from '../../ui';

type AuthSubmitButtonProps = { submission: Submission; label: string; variant?: ButtonVariant };

/** These forms save no content, so a failure shows only its reason and the button keeps its label. */
export function AuthSubmitButton({ submission, label, variant }: AuthSubmitButtonProps): ReactElement {
  const { errorMessage, isSubmitting, submitForm } = submission;
  return (
    <>
      {errorMessage !== null && <Banner icon={CircleAlert} tone="error" title={errorMessage} />}
      <Button label={label} variant={variant} loading={isSubmitting} onPress={submitForm} />
    </>
  );
}
