import { router } from 'expo-router';

import { useAccount } from '../../hooks/useAccount';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useSubscription } from '../../hooks/useSubscription';
import { DeleteEverythingRow } from '../account/DeletionRows';
import { describeSubscription } from '../account/subscriptionText';
import { SettingsGroup, SettingsRow } from '../ui';

export function AccountGroup() {
  const { user, isOwner } = useAccount();
  const { subscription, query } = useSubscription();
  useRefetchOnFocus(query);

  return (
    <SettingsGroup title="Account">
      <SettingsRow
        icon="account-circle"
        tone="success"
        title="Your account"
        subtitle={
          subscription?.isBillingAvailable ? describeSubscription(subscription).title : user?.email
        }
        onPress={() => router.push('/account')}
      />
      {isOwner && <DeleteEverythingRow />}
    </SettingsGroup>
  );
}
