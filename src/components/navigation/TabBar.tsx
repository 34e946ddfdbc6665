import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { colors } from '../../constants/theme';
import { AppText } from '../text/AppText';
import type { TabDefinition } from './types';

export function TabBar({
  state,
  navigation,
  insets,
  tabs,
}: BottomTabBarProps & { tabs: TabDefinition[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      className="rounded-t-tile border border-b-0 border-line bg-white px-3 pt-2.5"
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
    >
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {tabs.map(({ name, icon: Icon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'ink' : 'muted';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={t(`terms.tab.${name}`)}
              aria-selected={isSelected}
              className="min-h-target flex-1 items-center gap-0.5 active:opacity-70"
              onPress={() => navigation.navigate(name)}
            >
              <View
                className={`h-9 w-16 items-center justify-center rounded-full ${isSelected ? 'bg-active' : 'bg-white'}`}
              >
                <Icon size={22} color={colors[color]} />
              </View>
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {t(`terms.tab.${name}`)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
