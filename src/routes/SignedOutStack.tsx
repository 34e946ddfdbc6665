import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactNode } from 'react';

import { authFlow } from '../screens/auth/routes';

const Stack = createStackNavigator();

export function SignedOutStack(): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName="SignIn"
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
    >
      {Object.entries(authFlow.screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
