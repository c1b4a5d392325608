import { Header, Screen } from '../../components/ui';

export default function BriefScreen() {
  return <Screen header={<Header title="Brief" backHref="/briefs" />} />;
}
