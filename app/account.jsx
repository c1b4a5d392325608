import { refreshQueries } from '../api/queryClient';
import { DeleteAccountRow, DeleteEverythingRow } from '../components/account/DeletionRows';
import { ExportRow } from '../components/account/ExportRow';
import { ProfileGroup } from '../components/account/ProfileGroup';
import { SignOutButton } from '../components/account/SignOutButton';
import { SubscriptionCard } from '../components/account/SubscriptionCard';
import { Header, QueryState, Screen, SettingsGroup, SkeletonList } from '../components/ui';
import { useAccount } from '../hooks/useAccount';
import { useSubscription } from '../hooks/useSubscription';

export default function AccountScreen() {
  const { user, family, isOwner, query } = useAccount();
  const { query: subscriptionQuery } = useSubscription();

  return (
    <Screen
      query={query}
      onRefresh={refreshQueries}
      header={<Header title="Account" subtitle={user?.email} backHref="/settings" />}
    >
      {family && (
        <QueryState query={subscriptionQuery} skeleton={<SkeletonList rowCount={1} />}>
          {(subscription) => <SubscriptionCard subscription={subscription} />}
        </QueryState>
      )}
      {user && <ProfileGroup user={user} />}
      <SettingsGroup title="Your data">
        {family && <ExportRow />}
        {isOwner && <DeleteEverythingRow />}
        <DeleteAccountRow />
      </SettingsGroup>
      {!family && <SignOutButton />}
    </Screen>
  );
}
