import { deleteChild } from '../../api/children';
import { useApiMutation } from '../../hooks/useApiMutation';
import { confirmAction } from '../../stores/confirmationStore';

/** Returns a function that deletes a child after confirmation, then calls `onDeleted`. */
export function useChildDeletion(onDeleted) {
  const deletion = useApiMutation(deleteChild, { onSuccess: onDeleted });

  return async function confirmDeletion(child) {
    const isConfirmed = await confirmAction({
      icon: 'delete-outline',
      title: `Delete ${child.name}?`,
      message: `Items and tasks that are only for ${child.name} leave Today and Tasks. Your messages stay in Inbox.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) deletion.mutate(child.id);
  };
}
