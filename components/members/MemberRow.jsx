import { removeMember } from '../../api/members';
import { useAccount } from '../../hooks/useAccount';
import { useApiMutation } from '../../hooks/useApiMutation';
import { confirmAction } from '../../stores/confirmationStore';
import { Badge, Column, IconButton, SettingsRow } from '../ui';

function RemoveButton({ member: { userId, displayName } }) {
  const removal = useApiMutation(removeMember, { successMessage: `${displayName} removed` });

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      icon: 'person-remove',
      title: `Remove ${displayName}?`,
      message:
        'They lose access at once and get no more briefs. They still know the forwarding address, which you can replace in Settings.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) removal.mutate(userId);
  }

  return (
    <IconButton
      icon="person-remove"
      label={`Remove ${displayName}`}
      disabled={removal.isPending}
      onPress={confirmRemoval}
    />
  );
}

export function MemberRow({ member }) {
  const { user, isOwner } = useAccount();
  const isCurrentUser = member.userId === user?.id;

  return (
    <SettingsRow
      icon="person"
      title={isCurrentUser ? `${member.displayName} (you)` : member.displayName}
      subtitle={member.email}
      trailing={
        <Column>
          {member.role === 'owner' && <Badge label="Owner" tone="accent" />}
          {isOwner && !isCurrentUser && <RemoveButton member={member} />}
        </Column>
      }
    />
  );
}
