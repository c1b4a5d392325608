import { Header, Screen } from '../../components/ui';

export default function TasksScreen() {
  return <Screen header={<Header title="Tasks" />} />;
}
