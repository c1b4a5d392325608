import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { membersQuery } from '../api/members';
import { InviteRow } from '../components/members/InviteRow';
import { InviteSheet } from '../components/members/InviteSheet';
import { LeaveButton } from '../components/members/LeaveButton';
import { MemberRow } from '../components/members/MemberRow';
import { Button, Header, QueryState, Screen, SettingsGroup, Text } from '../components/ui';
import { useAccount } from '../hooks/useAccount';

export default function MembersScreen() {
  const { family, isOwner } = useAccount();
  const query = useQuery({ ...membersQuery, enabled: family !== null });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen
      query={query}
      header={<Header title="Family members" subtitle={family?.name} backHref="/settings" />}
      footer={
        <Button icon="person-add" label="Invite someone" onPress={() => setIsSheetOpen(true)} />
      }
    >
      <QueryState query={query}>
        {({ members, invites }) => (
          <>
            <Text color="textSecondary">
              Everyone sees the same messages and tasks. Only the owner can remove members, manage
              the subscription or delete the family.
            </Text>
            <SettingsGroup>
              {members.map((member) => (
                <MemberRow key={member.userId} member={member} />
              ))}
            </SettingsGroup>
            {invites.length > 0 && (
              <SettingsGroup title="Invited">
                {invites.map((invite) => (
                  <InviteRow key={invite.id} invite={invite} />
                ))}
              </SettingsGroup>
            )}
            {!isOwner && <LeaveButton />}
          </>
        )}
      </QueryState>
      {isSheetOpen && <InviteSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
