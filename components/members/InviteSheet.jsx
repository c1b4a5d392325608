import * as Clipboard from 'expo-clipboard';
import { useForm, useWatch } from 'react-hook-form';

import { createInvite } from '../../api/members';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../stores/toastStore';
import { formatDate } from '../../utils/dates';
import { EmailField } from '../account/AccountFields';
import { Button, Card, Column, FormError, Sheet, Text } from '../ui';

function CreatedInvite({ invite: { code, email, expiryDate } }) {
  const { shareText } = useServices();
  const validityText = `It works once, and expires on ${formatDate(expiryDate)}.`;

  function shareCode() {
    shareText(
      `Join our family on Gatepost with the code ${code}. ${validityText}\ngatepost://join?code=${code}`,
    ).catch(() => showToast('Couldn’t share the code. Copy it instead.', 'error'));
  }

  async function copyCode() {
    await Clipboard.setStringAsync(code);
    showToast('Code copied');
  }

  return (
    <>
      <Card variant="summary">
        <Text selectable variant="display" color="accent" align="center">
          {code}
        </Text>
        <Text color="textSecondary" align="center">
          {email ? `We’ve emailed it to ${email}.` : 'Send it now: it won’t be shown again.'}{' '}
          {validityText}
        </Text>
      </Card>
      <Column gap="sm">
        <Button icon="share" label="Share code" onPress={shareCode} />
        <Button variant="outline" icon="content-copy" label="Copy code" onPress={copyCode} />
      </Column>
    </>
  );
}

/** Creates an invite, mailed or not, and then shows its code. */
export function InviteSheet({ onClose }) {
  const form = useForm({ defaultValues: { email: '' } });
  const hasEmail = useWatch({ control: form.control, name: 'email' }).trim() !== '';
  const creation = useApiMutation(({ email }) => createInvite(email.trim() || null), { form });

  return (
    <Sheet
      visible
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
