import { useFormState } from 'react-hook-form';

import { Button } from './Button';
import { FormError } from './FormError';
import { Sheet } from './Sheet';

/**
 * A Sheet with the fields in `children`, the form's error and a submit button.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {import('react-hook-form').Control} props.control
 * @param {{isPending: boolean, submitForm: () => void}} props.mutation From useApiMutation.
 * @param {import('react').ReactNode} [props.footer] Shown below the submit button.
 * @param {() => void} props.onClose
 */
export function FormSheet({ title, control, mutation, footer, onClose, children }) {
  const { isDirty } = useFormState({ control });

  return (
    <Sheet title={title} hasUnsavedChanges={isDirty} onClose={onClose}>
      {children}
      <FormError control={control} />
      <Button
        label="Save"
        busy={mutation.isPending}
        busyLabel="Saving…"
        onPress={mutation.submitForm}
      />
      {footer}
    </Sheet>
  );
}
