import { AppProviders } from '../components/AppProviders';
import { PushNotificationHost } from '../components/briefs/PushNotificationHost';
import { RootStack } from '../components/navigation/RootStack';
import { TaskSyncHost } from '../components/tasks/TaskSyncHost';

export default function RootLayout() {
  return (
    <AppProviders>
      <RootStack />
      <TaskSyncHost />
      <PushNotificationHost />
    </AppProviders>
  );
}
