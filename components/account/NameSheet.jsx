import { useForm } from 'react-hook-form';

import { cacheAccount, updateProfile } from '../../api/account';
import { useApiMutation } from '../../hooks/useApiMutation';
import { FormSheet } from '../ui';
import { DisplayNameField } from './AccountFields';

export function NameSheet({ displayName, onClose }) {
  const form = useForm({ defaultValues: { displayName } });
  const mutation = useApiMutation(updateProfile, {
    form,
    successMessage: 'Name saved',
    onSuccess: (account) => {
      cacheAccount(account);
      onClose();
    },
  });

  return (
    <FormSheet title="Change name" control={form.control} mutation={mutation} onClose={onClose}>
      <DisplayNameField control={form.control} onSubmitEditing={mutation.submitForm} />
    </FormSheet>
  );
}
