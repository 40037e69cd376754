import { useRef } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useErrorMessage } from '../useErrorHandlers';

export interface FormSubmission {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  /** The translated reason why the last submission was rejected. */
  errorMessage: string | undefined;
}

/** Validates `form` and passes its values to `submitValues`. Presses during a submission are ignored. */
export function useFormSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  submitValues: (values: Output) => Promise<void>,
): FormSubmission {
  const describeError = useErrorMessage();
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const isRunningRef = useRef(false);

  async function submitForm(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    form.clearErrors('root');
    try {
      await form.handleSubmit((values) => submitValues(values))();
    } catch (error) {
      form.setError('root', { message: describeError(error) });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { submitForm, isSubmitting, errorMessage: errors.root?.message };
}
