import { Header, Screen } from '../components/ui';

export default function AccountScreen() {
  return <Screen header={<Header title="Account" backHref="/settings" />} />;
}
