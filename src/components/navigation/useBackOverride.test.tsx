import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { BackHandler } from 'react-native';

import { useBackOverride } from './useBackOverride';

const Stack = createStackNavigator();

function Navigator({ children }: { children: ReactNode }) {
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Step">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

test('Android’s back is consumed only while onBack is defined', () => {
  const listeners = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    const listener = handler as () => unknown;
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  const pressBack = () => [...listeners].some((listener) => listener());
  const onBack = jest.fn();
  const { rerender } = renderHook(useBackOverride, { initialProps: onBack, wrapper: Navigator });
  expect(pressBack()).toBe(true);
  rerender(undefined);
  expect(pressBack()).toBe(false);
  expect(onBack).toHaveBeenCalledTimes(1);
});
