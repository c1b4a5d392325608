import { router } from 'expo-router';
import { useState } from 'react';

import { useChildren } from '../../hooks/useChildren';
import { FamilySheet } from '../family/FamilySheet';
import { SettingsGroup, SettingsRow } from '../ui';

export function FamilyGroup({ family }) {
  const { children } = useChildren();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SettingsGroup title="Family">
        <SettingsRow
          icon="face"
          title="Children"
          subtitle={children.map((child) => child.name).join(', ') || 'Add a child'}
          onPress={() => router.push('/children')}
        />
        <SettingsRow
          icon="group"
          title="Family members"
          subtitle="Invite another parent or carer"
          onPress={() => router.push('/members')}
        />
        <SettingsRow
          icon="home"
          title="Family details"
          subtitle="Name, time zone and default brief times"
          onPress={() => setIsSheetOpen(true)}
        />
      </SettingsGroup>
      {isSheetOpen && <FamilySheet family={family} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
