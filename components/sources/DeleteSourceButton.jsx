import { deleteSource, evictSource } from '../../api/sources';
import { useApiMutation } from '../../hooks/useApiMutation';
import { goBack } from '../../utils/navigation';
import { IconButton } from '../ui';

export function DeleteSourceButton({ sourceId }) {
  const deletion = useApiMutation(() => deleteSource(sourceId), {
    successMessage: 'Message deleted',
    onSuccess: () => {
      goBack('/inbox');
      evictSource(sourceId);
    },
  });

  function confirmDeletion() {
    deletion.mutateAfterConfirmation({
      icon: 'delete-outline',
      title: 'Delete this message?',
      message:
        'Its items and tasks go too, for the whole family, unless another message mentions them.',
      confirmLabel: 'Delete',
    });
  }

  return (
    <IconButton
      icon="delete-outline"
      label="Delete message"
      disabled={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}
