import { Header, Screen } from '../../components/ui';

export default function AddScreen() {
  return <Screen header={<Header title="Add" />} />;
}
