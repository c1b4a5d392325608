import { deleteChild } from '../../api/children';
import { useApiMutation } from '../../hooks/useApiMutation';

/** Returns a function that deletes a child after confirmation, then calls `onDeleted`. */
export function useChildDeletion(onDeleted) {
  const deletion = useApiMutation(deleteChild, { onSuccess: onDeleted });

  return function confirmDeletion(child) {
    const dialogProps = {
      icon: 'delete-outline',
      title: `Delete ${child.name}?`,
      message: `Items and tasks that are only for ${child.name} leave Today and Tasks. Your messages stay in Inbox.`,
      confirmLabel: 'Delete',
    };
    deletion.mutateAfterConfirmation(dialogProps, child.id);
  };
}
