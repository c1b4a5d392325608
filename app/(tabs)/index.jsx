import { Header, Screen } from '../../components/ui';

export default function TodayScreen() {
  return <Screen header={<Header title="Today" />} />;
}
