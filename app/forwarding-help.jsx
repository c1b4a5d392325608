import { useQuery } from '@tanstack/react-query';

import { forwardingQuery } from '../api/forwarding';
import { ForwardingAddressCard } from '../components/forwarding/ForwardingAddressCard';
import { ForwardingCheck } from '../components/forwarding/ForwardingCheck';
import { GmailConfirmation } from '../components/forwarding/GmailConfirmation';
import { ProviderSteps } from '../components/forwarding/ProviderSteps';
import { Column, Header, QueryState, Screen, Text } from '../components/ui';
import { usePollingInterval } from '../hooks/usePollingInterval';

export default function ForwardingHelpScreen() {
  const query = useQuery({ ...forwardingQuery, refetchInterval: usePollingInterval() });

  return (
    <Screen header={<Header title="Forwarding help" backHref="/settings" />} query={query}>
      <QueryState query={query}>
        {(status) => (
          <Column gap="xxl">
            <ForwardingAddressCard address={status.address}>
              <Text color="textSecondary">
                Gatepost reads only email sent here, and the originals stay in your inbox. Everyone
                in your family sees what you forward.
              </Text>
            </ForwardingAddressCard>
            {status.confirmationUrl && <GmailConfirmation url={status.confirmationUrl} />}
            <ProviderSteps />
            <ForwardingCheck status={status} />
          </Column>
        )}
      </QueryState>
    </Screen>
  );
}
