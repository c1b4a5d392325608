import { StyleSheet } from 'react-native';

import { removeMember } from '../../api/members';
import { spacing } from '../../constants';
import { useAccount } from '../../hooks/useAccount';
import { useApiMutation } from '../../hooks/useApiMutation';
import { Badge, Column, IconButton, SettingsRow } from '../ui';

function RemoveButton({ member: { userId, displayName } }) {
  const removal = useApiMutation(removeMember, { successMessage: `${displayName} removed` });

  function confirmRemoval() {
    const dialogProps = {
      icon: 'person-remove',
      title: `Remove ${displayName}?`,
      message:
        'They lose access at once and get no more briefs. They still know the forwarding address, which you can replace in Settings.',
      confirmLabel: 'Remove',
    };
    removal.mutateAfterConfirmation(dialogProps, userId);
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
      trailing={isOwner && !isCurrentUser && <RemoveButton member={member} />}
    >
      {member.role === 'owner' && (
        <Column style={styles.role}>
          <Badge label="Owner" tone="accent" />
        </Column>
      )}
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  role: { marginTop: spacing.xs },
});
