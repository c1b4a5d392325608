import { Header, Screen } from '../../components/ui';

export default function ItemScreen() {
  return <Screen header={<Header title="Item" backHref="/" />} />;
}
