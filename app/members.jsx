import { Header, Screen } from '../components/ui';

export default function MembersScreen() {
  return <Screen header={<Header title="Family members" backHref="/settings" />} />;
}
