import { useServices } from '../../hooks/useServices';
import { showToast } from '../../stores/toastStore';
import { formatDate } from '../../utils/dates';
import { Button, Card, Column, CopyButton, Text } from '../ui';

/** The code of a new invite. The server stores only its hash, so it cannot be shown again. */
export function CreatedInvite({ invite: { code, email, expiryDate } }) {
  const { shareText } = useServices();
  const validityText = `It works once, and expires on ${formatDate(expiryDate)}.`;

  function shareCode() {
    shareText(
      `Join our family on Gatepost with the code ${code}. ${validityText}\ngatepost://join?code=${code}`,
    ).catch(() => showToast('Couldn’t share the code. Copy it instead.', 'error'));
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
        <CopyButton variant="outline" label="Copy code" text={code} successMessage="Code copied" />
      </Column>
    </>
  );
}
