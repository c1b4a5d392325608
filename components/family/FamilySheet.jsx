import { useForm } from 'react-hook-form';

import { cacheAccount } from '../../api/account';
import { updateFamily } from '../../api/family';
import { useApiMutation } from '../../hooks/useApiMutation';
import { FormSheet } from '../ui';
import { FamilyFields } from './FamilyFields';

export function FamilySheet({ family: { name, timeZone, morningTime, eveningTime }, onClose }) {
  const form = useForm({ defaultValues: { name, timeZone, morningTime, eveningTime } });
  const mutation = useApiMutation(updateFamily, {
    form,
    successMessage: 'Family saved',
    onSuccess: (account) => {
      cacheAccount(account);
      onClose();
    },
  });

  return (
    <FormSheet title="Family details" control={form.control} mutation={mutation} onClose={onClose}>
      <FamilyFields control={form.control} />
    </FormSheet>
  );
}
