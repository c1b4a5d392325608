import { Header, Screen } from '../components/ui';

export default function ChildrenScreen() {
  return <Screen header={<Header title="Children" backHref="/" />} />;
}
