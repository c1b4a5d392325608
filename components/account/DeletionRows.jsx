import { useState } from 'react';

import { deleteAccount } from '../../api/account';
import { deleteFamily } from '../../api/family';
import { useAccount } from '../../hooks/useAccount';
import { SettingsRow } from '../ui';
import { DeletionDialog } from './DeletionDialog';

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
