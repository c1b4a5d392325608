import { useForm, useWatch } from 'react-hook-form';

import { clearSession } from '../../api/session';
import { useAccount } from '../../hooks/useAccount';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSubscription } from '../../hooks/useSubscription';
import { Banner, Dialog, FormError, TextField } from '../ui';

const CONFIRMATION_WORD = 'DELETE';

/** Asks for a typed confirmation, calls `deleteData` and signs out. */
export function DeletionDialog({ title, message, successMessage, deleteData, onCancel }) {
  const { family, isOwner } = useAccount();
  const { subscription } = useSubscription();
  const form = useForm({ defaultValues: { confirmation: '' } });
  const confirmation = useWatch({ control: form.control, name: 'confirmation' });
  const deletion = useApiMutation(deleteData, { form, successMessage, onSuccess: clearSession });
  // Without a family the state is unknown: the account may have subscribed for an earlier one.
  const mayHaveSubscription = !family || (isOwner && subscription?.state === 'active');

  return (
    <Dialog
      destructive
      icon="delete-forever"
      title={`${title}?`}
      message={message}
      confirmLabel={title}
      confirmDisabled={confirmation.trim().toUpperCase() !== CONFIRMATION_WORD}
      busy={deletion.isPending}
      busyLabel="Deleting…"
      onConfirm={deletion.submitForm}
      onCancel={onCancel}
    >
      {mayHaveSubscription && (
        <Banner
          tone="warning"
          message="This does not cancel a store subscription. Cancel that in the store."
        />
      )}
      <TextField
        control={form.control}
        name="confirmation"
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormError control={form.control} />
    </Dialog>
  );
}
