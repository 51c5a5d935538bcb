import { useDeferredValue, useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { closeScreen, Screen, ScreenHeader } from '../ui';
import { SubmitButton } from './submit-button';
import { useDiscardPrompt, type CloseWithChangesHandler } from './use-discard-prompt';
import { useFormSubmission, type SubmissionOptions } from './use-form-submission';

type FormScreenProps<Values extends FieldValues, Output> = SubmissionOptions<Values, Output> & {
  title: string;
  submitLabel: string;
  headerAction?: ReactNode;
  /** Navigates away after a successful save. Defaults to closing the screen. */
  onSaved?: () => void;
  /** Replaces the "Discard changes?" confirmation. */
  onCloseWithChanges?: CloseWithChangesHandler;
  children: ReactNode;
};

/** An editor: Save above the keyboard, Retry after a failure, and a question before changes are discarded. */
export function FormScreen<Values extends FieldValues, Output>(props: FormScreenProps<Values, Output>): ReactElement {
  const { title, submitLabel, headerAction, onSaved = closeScreen, children } = props;
  const submission = useFormSubmission(props);
  const { isDirty, isSubmitting, isSaved } = submission;
  // Saving renders the parent several times, which must not delay closing.
  const deferredChildren = useDeferredValue(children);
  useDiscardPrompt(isDirty && !isSaved, props.onCloseWithChanges);

  // Navigating from an effect lets the discard prompt switch off first.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  return (
    <Screen
      header={<ScreenHeader title={title} leading="close" action={headerAction} />}
      footer={<SubmitButton submission={submission} label={submitLabel} />}
    >
      {isSubmitting || isSaved ? deferredChildren : children}
    </Screen>
  );
}
