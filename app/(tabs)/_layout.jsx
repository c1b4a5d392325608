import { Tabs } from 'expo-router/js-tabs';

import { usePhotoRecovery } from '../../components/add/photoRecovery';
import { TabBar } from '../../components/navigation/TabBar';
import { TabIcon } from '../../components/navigation/TabIcon';
import { HasTabBarContext } from '../../components/ui/Screen';

const TABS = [
  { name: 'index', title: 'Today', icon: 'wb-sunny' },
  { name: 'tasks', title: 'Tasks', icon: 'task-alt' },
  { name: 'add', title: 'Add', icon: 'add-circle' },
  { name: 'inbox', title: 'Inbox', icon: 'inbox' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
];

export default function TabsLayout() {
  usePhotoRecovery();

  return (
    <HasTabBarContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ name, title, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarIcon: ({ focused }) => <TabIcon name={icon} focused={focused} />,
            }}
          />
        ))}
      </Tabs>
    </HasTabBarContext>
  );
}
