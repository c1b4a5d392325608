import { AppProviders } from '../components/AppProviders';
import { RootStack } from '../components/navigation/RootStack';

export default function RootLayout() {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
