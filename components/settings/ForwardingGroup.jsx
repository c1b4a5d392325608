import { router } from 'expo-router';

import { cacheAccount } from '../../api/account';
import { replaceForwardAddress } from '../../api/family';
import { useAccount } from '../../hooks/useAccount';
import { useApiMutation } from '../../hooks/useApiMutation';
import { SettingsGroup, SettingsRow } from '../ui';

function ReplaceAddressRow() {
  const replacement = useApiMutation(replaceForwardAddress, {
    successMessage: 'Address replaced. Update your forwarding rules.',
    onSuccess: cacheAccount,
  });

  function confirmReplacement() {
    replacement.mutateAfterConfirmation({
      icon: 'autorenew',
      title: 'Replace the address?',
      message:
        'The current address stops working for good. Everyone in the family will need to update their forwarding rules.',
      confirmLabel: 'Replace',
    });
  }

  return (
    <SettingsRow
      icon="autorenew"
      tone="info"
      title="Replace address"
      subtitle={replacement.isPending ? 'Replacing…' : 'If the wrong people have it'}
      disabled={replacement.isPending}
      onPress={confirmReplacement}
    />
  );
}

export function ForwardingGroup() {
  const { isOwner } = useAccount();

  return (
    <SettingsGroup title="Forwarding">
      <SettingsRow
        icon="forward-to-inbox"
        tone="info"
        title="Forwarding help"
        subtitle="Set up a rule and send a test"
        onPress={() => router.push('/forwarding-help')}
      />
      <SettingsRow
        icon="contact-mail"
        tone="info"
        title="Remembered senders"
        subtitle="Whose mail is about which child"
        onPress={() => router.push('/items/senders')}
      />
      {isOwner && <ReplaceAddressRow />}
    </SettingsGroup>
  );
}
