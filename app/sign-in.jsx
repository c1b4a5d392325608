import { Header, Screen } from '../components/ui';

export default function SignInScreen() {
  return <Screen header={<Header title="Sign in" />} />;
}
