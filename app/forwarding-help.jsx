import { useQuery } from '@tanstack/react-query';

import { forwardingQuery } from '../api/forwarding';
import { ForwardingAddressCard } from '../components/forwarding/ForwardingAddressCard';
import { ForwardingCheck } from '../components/forwarding/ForwardingCheck';
import { GmailConfirmation } from '../components/forwarding/GmailConfirmation';
import { ProviderSteps } from '../components/forwarding/ProviderSteps';
import { Column, Header, QueryState, Screen, SkeletonList, Text } from '../components/ui';
import { useAccount } from '../hooks/useAccount';
import { usePollingInterval } from '../hooks/usePollingInterval';

export default function ForwardingHelpScreen() {
  const { family } = useAccount();
  const query = useQuery({ ...forwardingQuery, refetchInterval: usePollingInterval() });
  if (!family) return null;
  const { address = family.forwardAddress, confirmationUrl } = query.data ?? {};

  return (
    <Screen header={<Header title="Forwarding help" backHref="/settings" />} query={query}>
      <Column gap="xxl">
        <ForwardingAddressCard address={address}>
          <Text color="textSecondary">
            Gatepost reads only email sent here, and the originals stay in your inbox. Everyone in
            your family sees what you forward.
          </Text>
        </ForwardingAddressCard>
        {confirmationUrl && <GmailConfirmation url={confirmationUrl} />}
        <ProviderSteps />
        <QueryState query={query} skeleton={<SkeletonList rowCount={1} />}>
          {(status) => <ForwardingCheck status={status} />}
        </QueryState>
      </Column>
    </Screen>
  );
}
