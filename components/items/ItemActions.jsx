import { deleteItem, evictItem } from '../../api/items';
import { useApiMutation } from '../../hooks/useApiMutation';
import { showToast } from '../../stores/toastStore';
import { goBack } from '../../utils/navigation';
import { SettingsGroup, SettingsRow } from '../ui';
import { useItemUpdate } from './useItemUpdate';

/** @param {{item: import('../../api/items').Item}} props */
export function ItemActions({ item }) {
  const update = useItemUpdate(item.id);
  const deletion = useApiMutation(() => deleteItem(item.id), {
    successMessage: 'Item deleted',
    onSuccess: () => {
      goBack('/');
      evictItem(item.id);
    },
  });

  // The banner that shows the result is usually scrolled out of view.
  function updateWithToast(fields, message) {
    update.mutate(fields, { onSuccess: () => showToast(message) });
  }

  function confirmDeletion() {
    deletion.mutateAfterConfirmation({
      icon: 'delete-outline',
      title: 'Delete this item?',
      message: `“${item.title}” and its tasks go for the whole family. The message stays in your Inbox.`,
      confirmLabel: 'Delete',
    });
  }

  return (
    <SettingsGroup title="Not happening?">
      {item.visibility === 'visible' && (
        <SettingsRow
          icon="visibility-off"
          tone="neutral"
          title="Not for us"
          subtitle="Hide it from Today, Tasks and briefs"
          trailing={false}
          onPress={() => updateWithToast({ visibility: 'dismissed' }, 'Marked as not for us')}
        />
      )}
      {item.status === 'scheduled' && (
        <SettingsRow
          icon="event-busy"
          tone="neutral"
          title="Mark as cancelled"
          subtitle="Show it crossed out and close its tasks"
          trailing={false}
          onPress={() => updateWithToast({ status: 'cancelled' }, 'Marked as cancelled')}
        />
      )}
      <SettingsRow
        icon="delete-outline"
        tone="error"
        title="Delete item"
        trailing={false}
        disabled={deletion.isPending}
        onPress={confirmDeletion}
      />
    </SettingsGroup>
  );
}
