import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { changePassword, storeAccount, updateProfile } from '../../api/account';
import { useApiMutation } from '../../hooks/useApiMutation';
import { FormSheet, PasswordField, SettingsGroup, SettingsRow, Text } from '../ui';
import { DisplayNameField, NewPasswordField } from './AccountFields';

function NameSheet({ displayName, onClose }) {
  const form = useForm({ defaultValues: { displayName } });
  const mutation = useApiMutation(updateProfile, {
    form,
    successMessage: 'Name saved',
    onSuccess: (account) => {
      storeAccount(account);
      onClose();
    },
  });

  return (
    <FormSheet title="Change name" control={form.control} mutation={mutation} onClose={onClose}>
      <DisplayNameField control={form.control} onSubmitEditing={mutation.submitForm} />
    </FormSheet>
  );
}

function PasswordSheet({ onClose }) {
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const mutation = useApiMutation(changePassword, {
    form,
    successMessage: 'Password changed',
    onSuccess: onClose,
  });

  return (
    <FormSheet title="Change password" control={form.control} mutation={mutation} onClose={onClose}>
      <Text color="textSecondary">Your other devices will be signed out.</Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        hint="Forgotten it? Sign out, then choose “Forgot password?”"
        rules={{ required: 'Enter your current password.' }}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={mutation.submitForm}
      />
    </FormSheet>
  );
}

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
