import { refreshQueries } from '../../api/queryClient';
import { SignOutButton } from '../../components/account/SignOutButton';
import { ForwardingAddressCard } from '../../components/forwarding/ForwardingAddressCard';
import { AccountGroup } from '../../components/settings/AccountGroup';
import { BriefsGroup } from '../../components/settings/BriefsGroup';
import { FamilyGroup } from '../../components/settings/FamilyGroup';
import { ForwardingGroup } from '../../components/settings/ForwardingGroup';
import { Header, Screen } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

export default function SettingsScreen() {
  const { family, query } = useAccount();
  useRefetchOnFocus(query);
  if (!family) return null;

  return (
    <Screen
      query={query}
      onRefresh={refreshQueries}
      header={<Header title="Settings" subtitle={family.name} />}
    >
      <ForwardingAddressCard address={family.forwardAddress} />
      <ForwardingGroup />
      <FamilyGroup family={family} />
      <BriefsGroup />
      <AccountGroup />
      <SignOutButton />
    </Screen>
  );
}
