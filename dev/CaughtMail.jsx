import { useQuery } from '@tanstack/react-query';

import { apiClient } from '../api/client';
import { Card, Text } from '../components/ui';

const POLL_INTERVAL_MS = 2000;

async function fetchCaughtMails({ signal }) {
  const response = await apiClient.get('/dev/mail', { signal });
  return response.data;
}

function getMailPurpose(text) {
  return text.includes('gatepost://join') ? 'join' : 'signIn';
}

/** The newest mail to `email` that the development server caught instead of delivering. */
export function CaughtMail({ email, purpose }) {
  const { data: mails } = useQuery({
    queryKey: ['caughtMails'],
    queryFn: fetchCaughtMails,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { persist: false },
  });
  const mail = mails?.find(
    ({ recipients, text }) =>
      recipients.includes(email.toLowerCase()) && getMailPurpose(text) === purpose,
  );

  return (
    <Card variant="filled">
      <Text variant="overline" color="textSecondary">
        Development: newest caught mail
      </Text>
      <Text selectable variant="subheading">
        {mail?.subject ?? 'Nothing yet'}
      </Text>
      {mail && (
        <Text selectable variant="caption" weight="regular" color="textSecondary">
          {mail.text.trim()}
        </Text>
      )}
    </Card>
  );
}
