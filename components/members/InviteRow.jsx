import { revokeInvite } from '../../api/members';
import { useAccount } from '../../hooks/useAccount';
import { useApiMutation } from '../../hooks/useApiMutation';
import { formatDate } from '../../utils/dates';
import { IconButton, SettingsRow } from '../ui';

export function InviteRow({ invite }) {
  const { user, isOwner } = useAccount();
  const revocation = useApiMutation(revokeInvite, { successMessage: 'Invite revoked' });
  const expiryText = `Expires ${formatDate(invite.expiryDate)}`;
  const canRevoke = isOwner || invite.createdBy === user?.id;

  function confirmRevocation() {
    const dialogProps = {
      icon: 'link-off',
      title: 'Revoke this invite?',
      message: 'Its code stops working at once.',
      confirmLabel: 'Revoke',
    };
    revocation.mutateAfterConfirmation(dialogProps, invite.id);
  }

  return (
    <SettingsRow
      icon={invite.email ? 'mail-outline' : 'vpn-key'}
      tone="neutral"
      title={invite.email ? 'Emailed code' : 'Shared code'}
      subtitle={invite.email ? `${invite.email}\n${expiryText}` : expiryText}
      trailing={
        canRevoke && (
          <IconButton
            icon="close"
            label={invite.email ? `Revoke invite to ${invite.email}` : 'Revoke shared code'}
            disabled={revocation.isPending}
            onPress={confirmRevocation}
          />
        )
      }
    />
  );
}
