import { Header, Screen } from '../../components/ui';

export default function SourceScreen() {
  return <Screen header={<Header title="Message" backHref="/inbox" />} />;
}
