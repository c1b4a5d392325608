import { Header, Screen } from '../../components/ui';

export default function InboxScreen() {
  return <Screen header={<Header title="Inbox" />} />;
}
