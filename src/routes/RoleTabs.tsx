import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '../components/navigation/TabBar';
import { useAccount } from '../store/hooks';
import { FLOWS } from './flows';

const Tab = createBottomTabNavigator();

const TABS = FLOWS.flatMap((flow) => flow.tabs ?? []);

export function RoleTabs(): ReactNode {
  const { role } = useAccount();
  const tabs = TABS.filter((tab) => tab.roles.includes(role));
  return (
    <Tab.Navigator
      key={role}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
