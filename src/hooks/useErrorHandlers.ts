import { useCallback } from 'react';
import { getErrorMessage, isExpectedError } from '../services/errorMessages';
import { showToast } from '../stores/toastStore';
import { useServices } from './useServices';

/** Returns a function that gives an error's translated message, and reports the error if it is a defect. */
export function useErrorMessage(): (error: unknown) => string {
  const { crashReporter } = useServices();
  return useCallback(
    (error) => {
      if (!isExpectedError(error)) crashReporter.reportError(error);
      return getErrorMessage(error);
    },
    [crashReporter],
  );
}

/** Returns a handler for a failed action, such as a mutation's `onError`. */
export function useErrorToast(): (error: unknown) => void {
  const describeError = useErrorMessage();
  return useCallback((error) => showToast({ kind: 'error', message: describeError(error) }), [describeError]);
}
