import { Header, Screen } from '../components/ui';

export default function BriefSettingsScreen() {
  return <Screen header={<Header title="Brief settings" backHref="/settings" />} />;
}
