import { useState } from 'react';

import { SettingsGroup, SettingsRow } from '../ui';
import { NameSheet } from './NameSheet';
import { PasswordSheet } from './PasswordSheet';

export function ProfileGroup({ user }) {
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SettingsGroup title="Profile">
        <SettingsRow
          icon="person-outline"
          title="Name"
          subtitle={user.displayName}
          onPress={() => setOpenSheet('name')}
        />
        <SettingsRow
          icon="lock-outline"
          title="Change password"
          onPress={() => setOpenSheet('password')}
        />
      </SettingsGroup>
      {openSheet === 'name' && <NameSheet displayName={user.displayName} onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </>
  );
}
