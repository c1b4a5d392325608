import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { refreshQueries } from '../api/queryClient';
import { confirmAction } from '../stores/confirmationStore';
import { showToast } from '../stores/toastStore';
import { applyServerErrors } from '../utils/forms';

/**
 * useMutation for a write to the server. Success refreshes every query. A failure is always shown:
 * in `form` if there is one, otherwise as a toast, unless `onError` replaces both.
 *
 * The result also has `submitForm` and `mutateAfterConfirmation`.
 *
 * @param {(variables: any) => Promise<any>} mutationFn
 * @param {object} [options]
 * @param {import('react-hook-form').UseFormReturn} [options.form]
 * @param {string} [options.successMessage] Shown as a toast.
 * @param {(data: any, variables: any) => unknown} [options.onSuccess]
 * @param {(error: import('../api/errors').ApiError, variables: any) => unknown} [options.onError]
 */
export function useApiMutation(mutationFn, { form, successMessage, onSuccess, onError } = {}) {
  const isSubmittingRef = useRef(false);

  function showError(error) {
    // The session module has already navigated away and explained these two.
    if (error.status === 401 || error.code === 'not_in_family') return;
    if (form) applyServerErrors(form, error);
    else showToast(error.message, 'error');
  }

  const mutation = useMutation({
    mutationFn: (variables) => mutationFn(variables),
    onError: onError ?? showError,
    onSuccess: async (data, variables) => {
      await onSuccess?.(data, variables);
      if (successMessage) showToast(successMessage);
      refreshQueries();
    },
  });

  /** Validates `form` and passes its values to `mutationFn`, unless a submission is in progress. */
  function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    // Validation keeps a server error on a field array, which would block every later submission.
    form.clearErrors();
    // The mutation's onError has already handled a rejection.
    const submit = form.handleSubmit((values) => mutation.mutateAsync(values).catch(() => {}));
    submit().finally(() => {
      isSubmittingRef.current = false;
    });
  }

  /** Opens a destructive confirmation, and passes `variables` to `mutationFn` if it is confirmed. */
  async function mutateAfterConfirmation(dialogProps, variables) {
    if (await confirmAction({ destructive: true, ...dialogProps })) mutation.mutate(variables);
  }

  return { ...mutation, submitForm, mutateAfterConfirmation };
}
