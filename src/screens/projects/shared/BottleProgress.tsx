import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '../../../components/cards/ProgressBar';
import { AppText } from '../../../components/text/AppText';
import type { PlanCounts } from '../../../domain/fieldwork/progress';

export function BottleProgress({ plannedCount, collectedCount }: PlanCounts): ReactNode {
  const { t } = useTranslation();
  if (plannedCount === 0) return null;
  const label = t('projects.progress', { collectedCount, count: plannedCount });
  return (
    <View className="gap-1.5">
      <View className="flex-row justify-between gap-3">
        <AppText variant="label">{label}</AppText>
        <AppText variant="detail" color="muted">
          {Math.floor((100 * collectedCount) / plannedCount)}%
        </AppText>
      </View>
      <ProgressBar label={label} value={collectedCount} total={plannedCount} />
    </View>
  );
}
