import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TabButton } from './TabButton';
import type { TabDefinition } from './types';

export function TabBar({
  state,
  navigation,
  insets,
  tabs,
}: BottomTabBarProps & { tabs: TabDefinition[] }): ReactNode {
  return (
    <View
      className="rounded-t-tile border border-b-0 border-line bg-white px-3 pt-2.5"
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
    >
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {tabs.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}
