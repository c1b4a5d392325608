import { deleteSenderMapping } from '../../api/senderMappings';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useChildren } from '../../hooks/useChildren';
import { formatChildNames } from '../items/itemLabels';
import { IconButton, SettingsRow } from '../ui';

/** @param {{mapping: import('../../api/senderMappings').SenderMapping}} props */
export function SenderMappingRow({ mapping: { id, senderAddress, childIds } }) {
  const { children } = useChildren();
  const deletion = useApiMutation(deleteSenderMapping, { successMessage: 'Sender forgotten' });

  return (
    <SettingsRow
      title={senderAddress}
      subtitle={`Goes to ${formatChildNames(children, childIds)}`}
      trailing={
        <IconButton
          icon="delete-outline"
          label={`Forget ${senderAddress}`}
          disabled={deletion.isPending || deletion.isSuccess}
          onPress={() => deletion.mutate(id)}
        />
      }
    />
  );
}
