import { useForm, useWatch } from 'react-hook-form';

import { createInvite } from '../../api/members';
import { useApiMutation } from '../../hooks/useApiMutation';
import { EmailField } from '../account/AccountFields';
import { Button, FormError, Sheet, Text } from '../ui';
import { CreatedInvite } from './CreatedInvite';

/** Creates an invite, mailed or not, and then shows its code. */
export function InviteSheet({ onClose }) {
  const form = useForm({ defaultValues: { email: '' } });
  const hasEmail = useWatch({ control: form.control, name: 'email' }).trim() !== '';
  const creation = useApiMutation(({ email }) => createInvite(email.trim() || null), { form });

  return (
    <Sheet
      title={creation.isSuccess ? 'Invite code' : 'Invite someone'}
      hasUnsavedChanges={hasEmail && !creation.isSuccess}
      onClose={onClose}
    >
      {creation.isSuccess ? (
        <CreatedInvite invite={creation.data} />
      ) : (
        <>
          <Text color="textSecondary">
            They’ll see all the family’s messages, items and tasks, and get their own briefs.
          </Text>
          <EmailField
            control={form.control}
            label="Their email (optional)"
            hint="Leave it empty to share the code yourself."
            autoComplete="off"
            onSubmitEditing={creation.submitForm}
          />
          <FormError control={form.control} />
          <Button
            label={hasEmail ? 'Email invite' : 'Get a code'}
            busy={creation.isPending}
            onPress={creation.submitForm}
          />
        </>
      )}
    </Sheet>
  );
}
