import { useForm } from 'react-hook-form';

import { changePassword } from '../../api/account';
import { useApiMutation } from '../../hooks/useApiMutation';
import { FormSheet, PasswordField, Text } from '../ui';
import { NewPasswordField } from './AccountFields';

export function PasswordSheet({ onClose }) {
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
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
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
