import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../cards/Card';

const CARD_OPACITIES = [1, 0.8, 0.55, 0.3];

export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {CARD_OPACITIES.map((opacity) => (
        <View key={opacity} style={{ opacity }}>
          <Card className="flex-row items-center gap-3">
            <View className="h-11 w-11 rounded-full bg-quiet" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-1/2 rounded-full bg-quiet" />
              <View className="h-3 w-4/5 rounded-full bg-field" />
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}
