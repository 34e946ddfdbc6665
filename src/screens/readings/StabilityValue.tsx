import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/text/AppText';
import { colors } from '../../constants/theme';

interface StabilityValueProps {
  text: string | undefined;
  unit: string;
  isStable: boolean;
}

export function StabilityValue({ text, unit, isStable }: StabilityValueProps): ReactNode {
  const { t } = useTranslation();
  const Icon = isStable ? CircleCheck : Hourglass;
  return (
    <View className="flex-row items-center gap-3">
      <View className="min-w-12 items-end">
        <AppText variant="strong" maxFontSizeMultiplier={1.3}>
          {text ?? t('readings.missingValue')}
        </AppText>
        {unit ? (
          <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {unit}
          </AppText>
        ) : null}
      </View>
      <View
        accessible
        role="img"
        aria-label={t(`readings.purge.${isStable ? 'stable' : 'unstable'}`)}
      >
        <Icon size={20} color={colors[isStable ? 'success' : 'warning']} />
      </View>
    </View>
  );
}
