import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function SectionTitle({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactNode {
  return (
    <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText variant="heading" role="heading" className="shrink">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}
