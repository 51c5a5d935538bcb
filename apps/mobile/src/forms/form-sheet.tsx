import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Sheet, useOverlays, type ButtonVariant } from '../ui';
import { SubmitButton } from './submit-button';
import { DISCARD_CONFIRMATION } from './use-discard-prompt';
import { useFormSubmission, type SubmissionOptions } from './use-form-submission';

type FormSheetProps<Values extends FieldValues, Output> = SubmissionOptions<Values, Output> & {
  title: string;
  /** Replaces the visible title. */
  header?: ReactNode;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  onClose: () => void;
  children: ReactNode;
};

/** An editor in a sheet: Save above the keyboard, Retry after a failure, and a question before discarding changes. */
export function FormSheet<Values extends FieldValues, Output>(props: FormSheetProps<Values, Output>): ReactElement {
  const { title, header, submitLabel, submitVariant, onClose, children } = props;
  const { requestConfirmation } = useOverlays();
  const submission = useFormSubmission(props);

  async function requestClose(): Promise<void> {
    if (!submission.isDirty || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <Sheet
      title={title}
      header={header}
      onClose={() => void requestClose()}
      footer={<SubmitButton submission={submission} label={submitLabel} variant={submitVariant} />}
    >
      {children}
    </Sheet>
  );
}
