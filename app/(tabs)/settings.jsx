import { Header, Screen } from '../../components/ui';

export default function SettingsScreen() {
  return <Screen header={<Header title="Settings" />} />;
}
