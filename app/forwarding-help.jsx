import { Header, Screen } from '../components/ui';

export default function ForwardingHelpScreen() {
  return <Screen header={<Header title="Forwarding help" backHref="/settings" />} />;
}
