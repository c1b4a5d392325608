import { get } from 'react-hook-form';

/**
 * Shows each of `error.fields` beside the form's field of that name. Any other failure becomes
 * the form's `root.server` error, which FormError renders.
 *
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {import('../api/errors').ApiError} error
 */
export function applyServerErrors(form, error) {
  const fieldErrors = Object.entries(error.fields ?? {});
  const formMessages = fieldErrors.length === 0 ? [error.message] : [];

  for (const [name, message] of fieldErrors) {
    if (get(form.getValues(), name) === undefined) {
      formMessages.push(message);
    } else {
      form.setError(name, { type: 'server', message });
    }
  }
  if (formMessages.length > 0) {
    form.setError('root.server', { type: 'server', message: formMessages.join('\n') });
  }
}
