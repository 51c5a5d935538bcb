import { useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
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

  async function saveValues(values: Output): Promise<void> {
    try {
      setIsSaved((await onSubmit(values)) !== false);
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  function submitForm(): void {
    setErrorMessage(null);
    void form.handleSubmit(saveValues)();
  }

  return { submitForm, isDirty, isSubmitting, isSaved, errorMessage };
}
