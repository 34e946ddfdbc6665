import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../store/hooks';
import { Avatar } from '../cards/Disc';
import { AppText } from '../text/AppText';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function TabHeader({ title, subtitle, action }: TabHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-gutter py-2">
      <Avatar name={useAccount().displayName} size={52} />
      <View className="flex-1">
        <AppText variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  );
}
