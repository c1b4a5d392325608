import { useForm } from 'react-hook-form';

import { cacheAccount, refreshAccount } from '../../api/account';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useInviteLinkStore } from '../../stores/inviteLinkStore';
import { applyServerErrors } from '../../utils/forms';

/**
 * The form and mutation that create or join a family. The route guards navigate on success.
 *
 * @param {(values: object) => Promise<import('../../api/account').Account>} enterFamily
 * @param {object} initialValues
 */
export function useFamilyEntry(enterFamily, initialValues) {
  const form = useForm({ values: initialValues });
  const { submitForm, isPending } = useApiMutation(enterFamily, {
    form,
    onSuccess: (account) => {
      cacheAccount(account);
      useInviteLinkStore.setState({ code: null });
    },
    // "already_in_family" follows an attempt whose response was lost, or one on another device.
    onError: (error) =>
      error.code === 'already_in_family' ? refreshAccount() : applyServerErrors(form, error),
  });

  return { control: form.control, submitForm, isPending };
}
