import { useQuery } from '@tanstack/react-query';

import { senderMappingsQuery } from '../../api/senderMappings';
import { SenderMappingRow } from '../../components/review/SenderMappingRow';
import { EmptyState, Header, QueryState, Screen, SettingsGroup, Text } from '../../components/ui';

export default function SendersScreen() {
  const query = useQuery(senderMappingsQuery);

  return (
    <Screen query={query} header={<Header title="Remembered senders" backHref="/settings" />}>
      <QueryState query={query}>
        {(mappings) =>
          mappings.length === 0 ? (
            <EmptyState
              icon="alternate-email"
              title="No senders yet"
              message="When you choose the child for an email, we’ll offer to remember its sender."
            />
          ) : (
            <>
              <Text color="textSecondary">
                When mail from one of these senders names no child or year group, it goes to the
                children you chose.
              </Text>
              <SettingsGroup>
                {mappings.map((mapping) => (
                  <SenderMappingRow key={mapping.id} mapping={mapping} />
                ))}
              </SettingsGroup>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
