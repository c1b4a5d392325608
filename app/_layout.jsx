import { AppProviders } from '../components/AppProviders';
import { PushNotificationHost } from '../components/briefs/PushNotificationHost';
import { RootStack } from '../components/navigation/RootStack';

export default function RootLayout() {
  return (
    <AppProviders>
      <RootStack />
      <PushNotificationHost />
    </AppProviders>
  );
}
