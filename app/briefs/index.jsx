import { Header, Screen } from '../../components/ui';

export default function BriefsScreen() {
  return <Screen header={<Header title="Briefs" backHref="/" />} />;
}
