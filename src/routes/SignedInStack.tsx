import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactNode } from 'react';

import { FLOWS } from './flows';
import { RoleTabs } from './RoleTabs';

const Stack = createStackNavigator();

const SCREENS = FLOWS.flatMap((flow) => Object.entries(flow.screens) as [string, ComponentType][]);

export function SignedInStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
      <Stack.Screen name="Tabs" component={RoleTabs} />
      {SCREENS.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
