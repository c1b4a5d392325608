import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { deleteAccount } from '../../api/account';
import { deleteFamily } from '../../api/family';
import { clearSession } from '../../api/session';
import { useAccount } from '../../hooks/useAccount';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSubscription } from '../../hooks/useSubscription';
import { Banner, Dialog, FormError, SettingsRow, TextField } from '../ui';

const CONFIRMATION_WORD = 'DELETE';

function DeletionDialog({ title, message, successMessage, deleteData, onCancel }) {
  const { family, isOwner } = useAccount();
  const { subscription } = useSubscription();
  const form = useForm({ defaultValues: { confirmation: '' } });
  const confirmation = useWatch({ control: form.control, name: 'confirmation' });
  const deletion = useApiMutation(deleteData, { form, successMessage, onSuccess: clearSession });
  // Without a family the state is unknown: the account may have subscribed for an earlier one.
  const mayHaveSubscription = !family || (isOwner && subscription?.state === 'active');

  return (
    <Dialog
      visible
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

/** A settings row that asks for a typed confirmation, calls `deleteData` and signs out. */
function DeletionRow({ icon, title, subtitle, ...dialogProps }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <SettingsRow
        tone="error"
        icon={icon}
        title={title}
        subtitle={subtitle}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeletionDialog title={title} onCancel={() => setIsDialogOpen(false)} {...dialogProps} />
      )}
    </>
  );
}

export function DeleteEverythingRow() {
  return (
    <DeletionRow
      icon="delete-forever"
      title="Delete everything"
      subtitle="The family and all its messages"
      message="This permanently deletes the family’s messages, files, items, tasks, briefs and children, for every member, and signs you out. Your accounts remain."
      successMessage="Everything has been deleted"
      deleteData={deleteFamily}
    />
  );
}

function describeFamilyOutcome({ family, isOwner }) {
  if (!family) return 'It can’t be undone.';
  return isOwner
    ? 'The family passes to the member who joined first. If you’re the only member, it is deleted with everything in it.'
    : 'The rest of the family keeps its messages, items and tasks.';
}

export function DeleteAccountRow() {
  const account = useAccount();

  return (
    <DeletionRow
      icon="person-off"
      title="Delete account"
      subtitle="Your name, email and password"
      message={`This permanently deletes your account. ${describeFamilyOutcome(account)}`}
      successMessage="Your account has been deleted"
      deleteData={deleteAccount}
    />
  );
}
