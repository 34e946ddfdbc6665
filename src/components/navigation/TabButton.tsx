import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { colors } from '../../constants/theme';
import { useDatabaseQuery } from '../../store/useQuery';
import { AppText } from '../text/AppText';
import type { TabDefinition } from './types';

const MAX_BADGE_COUNT = 99;

const countNoItems = async (): Promise<number> => 0;

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress(): void;
}

export function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactNode {
  const { name, icon: Icon, countBadgeItems = countNoItems } = tab;
  const { t } = useTranslation();
  const count = useDatabaseQuery(countBadgeItems).data ?? 0;
  const color = isSelected ? 'ink' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={t(`terms.tab.${name}`)}
      aria-valuetext={count > 0 ? t('common.openItemCount', { count }) : undefined}
      aria-selected={isSelected}
      className="min-h-target flex-1 items-center gap-0.5 active:opacity-70"
      onPress={() => onPress()}
    >
      <View
        className={`h-9 w-16 items-center justify-center rounded-full ${isSelected ? 'bg-active' : 'bg-white'}`}
      >
        <Icon size={22} color={colors[color]} />
        {count > 0 && (
          <View className="absolute -top-1 right-1.5 h-5 min-w-5 items-center justify-center rounded-full bg-brand px-1.5">
            <AppText variant="captionStrong" color="white" allowFontScaling={false}>
              {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
            </AppText>
          </View>
        )}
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
}
