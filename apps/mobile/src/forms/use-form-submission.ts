import { useRef, useState } from 'react';
import { useFormState, type FieldErrors, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../api/error-messages';

export type SubmissionOptions<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  /** Resolve to false to keep the form open without an error, as when the user declines a confirmation. */
  onSubmit: (values: Output) => Promise<boolean | void>;
  describeError?: (error: unknown) => string;
};

export type Submission = {
  submitForm: () => void;
  isDirty: boolean;
  isSubmitting: boolean;
  isSaved: boolean;
  errorMessage: string | null;
};

/** Validates and submits a form. A failed save keeps the form's content and reports `errorMessage`. */
export function useFormSubmission<Values extends FieldValues, Output>({
  form,
  onSubmit,
  describeError = getErrorMessage,
}: SubmissionOptions<Values, Output>): Submission {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // `isSubmitting` disables the button only at the next render, which a second tap can precede.
  const isRunningRef = useRef(false);

  async function saveValues(values: Output): Promise<void> {
    try {
      setIsSaved((await onSubmit(values)) !== false);
    } catch (error) {
      const message = describeError(error);
      setErrorMessage(message);
      AccessibilityInfo.announceForAccessibility(message);
    }
  }

  function submitForm(): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setErrorMessage(null);
    const submitValues = form.handleSubmit(saveValues, announceFirstError);
    void submitValues().finally(() => {
      isRunningRef.current = false;
    });
  }

  return { submitForm, isDirty, isSubmitting, isSaved, errorMessage };
}

/** `aria-live` has no effect on iOS. */
function announceFirstError(errors: FieldErrors): void {
  const message = Object.values(errors)[0]?.message;
  if (typeof message === 'string') AccessibilityInfo.announceForAccessibility(message);
}
